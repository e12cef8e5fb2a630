import { formatCount, formatNumber } from '../../utils/formatNumber';
import {
  foodSchema,
  portionSchema,
  type CustomFood,
  type Food,
  type Portion,
  type Quantity,
} from './food';
import { createFoodId } from './foodId';
import { sumNutrients } from './nutrients';

export const DEFAULT_SERVING_LABEL = '1 serving';

/** Whether the serving is only a quantity, such as 100 g, instead of a bowl or a slice. */
export function isServedByQuantity({ servingLabel, servingQuantity }: Food): boolean {
  return servingQuantity !== null && servingLabel === formatQuantity(servingQuantity);
}

/** Creates one serving of `food`. */
export function createPortion(food: Food): Portion {
  return { ...food, servings: 1, amountMode: isServedByQuantity(food) ? 'quantity' : 'servings' };
}

/** Drops the id, date and other record fields of `entry`. */
export function extractPortion(entry: Portion): Portion {
  return portionSchema.parse(entry);
}

export function convertCustomFood(customFood: Omit<CustomFood, 'updatedAt'>): Food {
  return foodSchema.parse({ ...customFood, foodId: createFoodId('custom', customFood.id) });
}

/** Returns as much of `food` as `previous` held, even when its serving has changed since. */
export function repeatAmount(food: Food, previous: Portion): Portion {
  const { servings, amountMode, servingLabel, servingQuantity } = previous;
  const isCounted = amountMode === 'servings' && servingLabel === food.servingLabel;
  if (isCounted || !servingQuantity || !food.servingQuantity) {
    return { ...food, servings, amountMode: 'servings' };
  }
  const servingRatio = servingQuantity.amount / food.servingQuantity.amount;
  return { ...food, servings: servings * servingRatio, amountMode: 'quantity' };
}

export function formatQuantity({ amount, unit }: Quantity, servings = 1): string {
  return `${formatNumber(amount * servings, 1)} ${unit}`;
}

export function formatKcal(kcal: number): string {
  return `${formatNumber(kcal)} kcal`;
}

/** Formats the count and energy of `portions`: `2 foods · 540 kcal`. */
export function formatPortionsSummary(portions: readonly Portion[]): string {
  return `${formatCount(portions.length, 'food')} · ${formatKcal(sumNutrients(portions).kcal)}`;
}

/** Formats the amount of `portion`: `1 bowl`, `3 × large egg`, `2 servings` or `150 g`. */
export function formatPortionAmount(portion: Portion): string {
  const { servings, servingLabel, servingQuantity, amountMode } = portion;
  if (servingQuantity && (amountMode === 'quantity' || isServedByQuantity(portion))) {
    return formatQuantity(servingQuantity, servings);
  }
  if (servingLabel === DEFAULT_SERVING_LABEL) {
    return formatCount(servings, 'serving');
  }
  return servings === 1
    ? servingLabel
    : `${formatNumber(servings, 2)} × ${servingLabel.replace(/^1 (?!\d)/, '')}`;
}

/** Describes one serving: `1 bowl · 250 g · 270 kcal`. */
export function formatServing(food: Food): string {
  const { servingLabel, servingQuantity, kcal } = food;
  const quantity = servingQuantity && !isServedByQuantity(food) && formatQuantity(servingQuantity);
  return [servingLabel, quantity, formatKcal(kcal)].filter(Boolean).join(' · ');
}
