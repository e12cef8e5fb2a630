import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { Button } from '../../../components/buttons/Button';
import type { CustomFood, Food } from '../../../domain/nutrition/food';
import type { FoodDetails } from '../../../domain/nutrition/foodForm';
import { convertCustomFood } from '../../../domain/nutrition/portion';
import { useAppDispatch } from '../../../hooks/storeHooks';
import { useSaveAction } from '../../../hooks/useSaveAction';
import { useServices } from '../../../hooks/useServices';
import type { SheetVisibility } from '../../../hooks/useSheet';
import { deleteCustomFood, saveCustomFood } from '../../../store/food/foodThunks';
import { colors } from '../../../theme';
import { useUndoableAction } from '../hooks/useUndoableAction';
import { FoodFormSheet } from './FoodFormSheet';

interface CustomFoodSheetProps extends SheetVisibility {
  /** A stored food to edit, or the name of a new one. */
  food: CustomFood | { name: string };
  onSaved: (food: Food) => void;
}

export function CustomFoodSheet({
  food,
  onSaved,
  ...sheetProps
}: CustomFoodSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const { createId } = useServices();
  const saveAction = useSaveAction('inline');
  const deleteAction = useUndoableAction('inline');
  const isStored = 'id' in food;

  async function submitFood(details: FoodDetails): Promise<void> {
    const customFood = { ...details, id: isStored ? food.id : createId() };
    if (await saveAction.runSave(() => dispatch(saveCustomFood(customFood)))) {
      sheetProps.onClose();
      onSaved(convertCustomFood(customFood));
    }
  }

  return (
    <FoodFormSheet
      hasServingFields
      title={isStored ? 'Edit food' : 'New food'}
      caption={isStored ? 'Days you have already logged stay as they are.' : undefined}
      submitLabel="Save food"
      initialFood={food}
      isSaving={saveAction.isSaving}
      error={saveAction.errorMessage ?? deleteAction.errorMessage}
      onSubmit={submitFood}
      {...sheetProps}
    >
      {isStored && (
        <Button
          isCompact
          variant="tertiary"
          color={colors.textDanger}
          icon={Trash}
          label="Delete food"
          onPress={() =>
            deleteAction.runThunk(
              deleteCustomFood(food),
              `Deleted ${food.name}`,
              sheetProps.onClose,
            )
          }
        />
      )}
    </FoodFormSheet>
  );
}
