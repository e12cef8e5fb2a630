import { round } from 'es-toolkit';
import type { Food, Quantity } from '../../domain/nutrition/food';
import { createFoodId } from '../../domain/nutrition/foodId';
import { formatQuantity } from '../../domain/nutrition/portion';
import { normalizeWords } from '../../utils/words';

/** Typical values per 100 g or 100 ml. They are model-written, not measured. */
export type FoodRow = [
  name: string,
  /** Null for a food that is weighed instead of counted. */
  servingLabel: string | null,
  servingAmount: number,
  kcal: number,
  protein: number,
  carbs: number,
  fat: number,
];

export function convertFoodRow(row: FoodRow, unit: Quantity['unit']): Food {
  const [name, servingLabel, amount, kcal, protein, carbs, fat] = row;
  const scaleToServing = (value: number): number => round((value * amount) / 100, 3);
  return {
    foodId: createFoodId('common', normalizeWords(name).join('-')),
    name,
    brand: null,
    servingLabel: servingLabel ?? formatQuantity({ amount, unit }),
    servingQuantity: { amount, unit },
    kcal: scaleToServing(kcal),
    protein: scaleToServing(protein),
    carbs: scaleToServing(carbs),
    fat: scaleToServing(fat),
  };
}
