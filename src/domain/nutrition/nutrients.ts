import { sumBy } from 'es-toolkit';
import type { Preferences } from '../preferences/preferences';
import type { Portion } from './food';

export const MACROS = ['protein', 'carbs', 'fat'] as const;
export const NUTRIENTS = ['kcal', ...MACROS] as const;
export type Nutrient = (typeof NUTRIENTS)[number];
export type NutrientTotals = Record<Nutrient, number>;
export type NutritionGoals = Preferences['nutritionGoals'];

export const NUTRIENT_LABELS: Record<Nutrient, string> = {
  kcal: 'Calories',
  protein: 'Protein',
  carbs: 'Carbs',
  fat: 'Fat',
};

export function getNutrientUnit(nutrient: Nutrient): string {
  return nutrient === 'kcal' ? 'kcal' : 'g';
}

/** Returns how much of `nutrient` is in `portion`, or null when the food does not list it. */
export function getNutrientAmount(portion: Portion, nutrient: Nutrient): number | null {
  const amountPerServing = portion[nutrient];
  return amountPerServing === null ? null : amountPerServing * portion.servings;
}

/** Sums the listed values. `hasUnknownMacros` tells whether any are missing. */
export function sumNutrients(portions: readonly Portion[]): NutrientTotals {
  const sumNutrient = (nutrient: Nutrient): number =>
    sumBy(portions, portion => getNutrientAmount(portion, nutrient) ?? 0);
  return {
    kcal: sumNutrient('kcal'),
    protein: sumNutrient('protein'),
    carbs: sumNutrient('carbs'),
    fat: sumNutrient('fat'),
  };
}

export function hasUnknownMacros(portions: readonly Portion[]): boolean {
  return portions.some(portion => MACROS.some(macro => portion[macro] === null));
}

/** Returns the share of `goal` that `amount` covers; 0 without a goal. */
export function getGoalProgress(amount: number, goal: number | null): number {
  return goal === null ? 0 : amount / goal;
}

/** Compares whole units, so that the shown total and remainder add up to `goal`. */
export function getGoalRemainder(
  amount: number,
  goal: number,
): { amount: number; direction: 'left' | 'over' } {
  const remainder = Math.round(goal) - Math.round(amount);
  return { amount: Math.abs(remainder), direction: remainder < 0 ? 'over' : 'left' };
}
