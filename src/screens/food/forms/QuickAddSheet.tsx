import { useState, type ReactElement } from 'react';
import type { FoodDetails } from '../../../domain/nutrition/foodForm';
import { createFoodId } from '../../../domain/nutrition/foodId';
import type { MealSlot } from '../../../domain/nutrition/meals';
import { createPortion } from '../../../domain/nutrition/portion';
import { useServices } from '../../../hooks/useServices';
import type { SheetVisibility } from '../../../hooks/useSheet';
import { MealPicker } from '../components/MealPicker';
import { useLogItem } from '../hooks/useLogItem';
import { FoodFormSheet } from './FoodFormSheet';

interface QuickAddSheetProps extends SheetVisibility {
  slot: MealSlot;
  onLogged: () => void;
}

export function QuickAddSheet({ slot, onLogged, ...sheetProps }: QuickAddSheetProps): ReactElement {
  const { createId } = useServices();
  const { logItem, isSaving, errorMessage } = useLogItem('inline');
  const [meal, setMeal] = useState(slot.meal);

  function logFood(details: FoodDetails): void {
    const portion = createPortion({ ...details, foodId: createFoodId('quick', createId()) });
    logItem(portion, { ...slot, meal }, onLogged);
  }

  return (
    <FoodFormSheet
      title="Quick add"
      caption="Only calories are needed."
      submitLabel={`Add to ${meal}`}
      initialFood={{ name: 'Quick add' }}
      isSaving={isSaving}
      error={errorMessage}
      onSubmit={logFood}
      {...sheetProps}
    >
      <MealPicker meal={meal} onChange={setMeal} />
    </FoodFormSheet>
  );
}
