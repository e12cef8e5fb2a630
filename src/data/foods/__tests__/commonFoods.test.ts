import { foodSchema } from '../../../domain/nutrition/food';
import { COMMON_FOODS } from '../commonFoods';
import { STAPLE_FOOD_NAMES } from '../stapleFoods';

const ALCOHOLIC_DRINKS = ['Beer', 'Wine'];

test('lists at least 150 valid foods with distinct ids', () => {
  const foodIds = COMMON_FOODS.map(food => foodSchema.parse(food).foodId);
  expect(new Set(foodIds).size).toBe(COMMON_FOODS.length);
  expect(foodIds.length).toBeGreaterThanOrEqual(150);
});

// Carbs include fibre, which yields less than 4 kcal a gram.
test('gives each food the energy of its macros, within 15% or 15 kcal per 100 g', () => {
  const outliers = COMMON_FOODS.filter(({ kcal, protein, carbs, fat, servingQuantity }) => {
    const tolerance = Math.max(kcal * 0.15, servingQuantity.amount * 0.15);
    return Math.abs(4 * protein + 4 * carbs + 9 * fat - kcal) > tolerance;
  });
  expect(outliers.map(food => food.name)).toEqual(ALCOHOLIC_DRINKS);
});

test('lists every staple among the common foods', () => {
  const stapleNames = Object.values(STAPLE_FOOD_NAMES).flat();
  expect(COMMON_FOODS.map(food => food.name)).toEqual(expect.arrayContaining(stapleNames));
});
