import type { ReactElement } from 'react';
import { waitForSheetDismissal } from '../../../components/sheets/modalQueue';
import { getLastPortion } from '../../../domain/nutrition/foodLibrary';
import type { SheetVisibility } from '../../../hooks/useSheet';
import { CustomFoodSheet } from '../forms/CustomFoodSheet';
import { QuickAddSheet } from '../forms/QuickAddSheet';
import { AddPortionSheet } from '../portion/AddPortionSheet';
import { SavedMealSheet } from './SavedMealSheet';
import type { AddFoodState } from './useAddFoodScreen';

type AddFoodSheetsProps = Pick<
  AddFoodState,
  'slot' | 'sheets' | 'library' | 'customFoods' | 'openItem' | 'goBack'
>;

export function AddFoodSheets({
  slot,
  sheets,
  library,
  customFoods,
  openItem,
  goBack,
}: AddFoodSheetsProps): ReactElement {
  const { portion, savedMeal, customFood, quickAdd } = sheets;

  async function returnToDay(sheet: SheetVisibility): Promise<void> {
    sheet.onClose();
    await waitForSheetDismissal();
    goBack();
  }

  function editCustomFood(id: string): void {
    const food = customFoods.find(candidate => candidate.id === id);
    if (food) {
      portion.props.onClose();
      customFood.open(food);
    }
  }

  return (
    <>
      {portion.value && (
        <AddPortionSheet
          key={portion.key}
          slot={slot}
          onLogged={() => returnToDay(portion.props)}
          onEditCustomFood={editCustomFood}
          {...portion.value}
          {...portion.props}
        />
      )}
      {savedMeal.value && (
        <SavedMealSheet
          key={savedMeal.key}
          savedMeal={savedMeal.value}
          slot={slot}
          onLogged={() => returnToDay(savedMeal.props)}
          {...savedMeal.props}
        />
      )}
      {customFood.value && (
        <CustomFoodSheet
          key={customFood.key}
          food={customFood.value}
          onSaved={food => openItem(getLastPortion(food, library?.recents ?? []), false)}
          {...customFood.props}
        />
      )}
      <QuickAddSheet
        key={quickAdd.key}
        slot={slot}
        onLogged={() => returnToDay(quickAdd.props)}
        {...quickAdd.props}
      />
    </>
  );
}
