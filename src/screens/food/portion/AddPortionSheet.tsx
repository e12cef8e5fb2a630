import { isEqual } from 'es-toolkit';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { Button } from '../../../components/buttons/Button';
import { Banner } from '../../../components/states/Banner';
import type { Portion } from '../../../domain/nutrition/food';
import { getFoodKey } from '../../../domain/nutrition/foodId';
import type { MealSlot } from '../../../domain/nutrition/meals';
import {
  createPortion,
  formatServing,
  isServedByQuantity,
} from '../../../domain/nutrition/portion';
import type { SheetVisibility } from '../../../hooks/useSheet';
import { useLogItem } from '../hooks/useLogItem';
import { PortionSheet } from './PortionSheet';
import { usePackServing } from './usePackServing';
import { usePortionDraft } from './usePortionDraft';

export interface PortionSelection {
  portion: Portion;
  /** Only a search result is looked up again, so logging a recent food sends no request. */
  isSearchResult: boolean;
}

interface AddPortionSheetProps extends SheetVisibility, PortionSelection {
  slot: MealSlot;
  onLogged: () => void;
  onEditCustomFood: (id: string) => void;
}

export function AddPortionSheet({
  portion,
  isSearchResult,
  slot,
  onLogged,
  onEditCustomFood,
  ...sheetProps
}: AddPortionSheetProps): ReactElement {
  const draft = usePortionDraft(portion, slot);
  const { logItem, isSaving, errorMessage } = useLogItem('inline');
  const packFood = usePackServing(isSearchResult ? portion : null);
  const customFoodId = getFoodKey('custom', portion.foodId);

  return (
    <PortionSheet
      draft={draft}
      submitLabel={`Add to ${draft.slot.meal}`}
      isDirty={!isEqual(draft.portion, portion)}
      isSaving={isSaving}
      error={errorMessage}
      onSubmit={() => logItem(draft.portion, draft.slot, onLogged)}
      {...sheetProps}
    >
      {packFood && isServedByQuantity(draft.portion) && (
        <Banner
          message={`On the pack: ${formatServing(packFood)}`}
          action={{ label: 'Use it', onPress: () => draft.setPortion(createPortion(packFood)) }}
        />
      )}
      {customFoodId !== null && (
        <Button
          isCompact
          variant="secondary"
          icon={Pencil}
          label="Edit food"
          onPress={() => onEditCustomFood(customFoodId)}
        />
      )}
    </PortionSheet>
  );
}
