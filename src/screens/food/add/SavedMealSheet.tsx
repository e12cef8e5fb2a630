import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/buttons/Button';
import { FormSheet } from '../../../components/sheets/FormSheet';
import type { SavedMeal } from '../../../domain/nutrition/food';
import type { MealSlot } from '../../../domain/nutrition/meals';
import type { SheetVisibility } from '../../../hooks/useSheet';
import { deleteSavedMeal } from '../../../store/food/foodThunks';
import { colors } from '../../../theme';
import { MealPicker } from '../components/MealPicker';
import { PortionList } from '../components/PortionList';
import { useLogItem } from '../hooks/useLogItem';
import { useUndoableAction } from '../hooks/useUndoableAction';

interface SavedMealSheetProps extends SheetVisibility {
  savedMeal: SavedMeal;
  slot: MealSlot;
  onLogged: () => void;
}

export function SavedMealSheet({
  savedMeal,
  slot,
  onLogged,
  ...sheetProps
}: SavedMealSheetProps): ReactElement {
  const logAction = useLogItem('inline');
  const deleteAction = useUndoableAction('inline');
  const [meal, setMeal] = useState(slot.meal);

  function deleteMeal(): void {
    void deleteAction.runThunk(
      deleteSavedMeal(savedMeal),
      `Deleted ${savedMeal.name}`,
      sheetProps.onClose,
    );
  }

  return (
    <FormSheet
      overline="Saved meal"
      title={savedMeal.name}
      submitLabel={`Add to ${meal}`}
      isDirty={false}
      isSaving={logAction.isSaving}
      error={logAction.errorMessage ?? deleteAction.errorMessage}
      onSubmit={() => logAction.logItem(savedMeal, { ...slot, meal }, onLogged)}
      {...sheetProps}
    >
      <PortionList portions={savedMeal.portions} />
      <MealPicker meal={meal} onChange={setMeal} />
      <Button
        isCompact
        variant="tertiary"
        color={colors.textDanger}
        icon={Trash}
        label="Delete saved meal"
        onPress={deleteMeal}
      />
    </FormSheet>
  );
}
