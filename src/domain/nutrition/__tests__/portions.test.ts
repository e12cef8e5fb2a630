import { buildFood, buildFoodEntry, buildPortion } from '../../../../test/builders/foodBuilders';
import { toTimestamp } from '../../calendar/localDate';
import { suggestMeal } from '../meals';
import { getGoalRemainder, sumNutrients } from '../nutrients';
import { calculateDailyAverage, getTrendPeriod, listDailyTotals } from '../nutritionTrend';
import { formatPortionAmount, repeatAmount } from '../portion';
import { getAmountScale, stepAmount } from '../portionAmount';

test('sums per-serving values times servings and skips unknown macros', () => {
  const portions = [buildPortion({ servings: 2 }), buildPortion({ servings: 0.5, fat: null })];
  expect(sumNutrients(portions)).toEqual({ kcal: 675, protein: 52.5, carbs: 60, fat: 20 });
});

test.each([
  [1657.5, { amount: 942, direction: 'left' }],
  [2600.4, { amount: 0, direction: 'left' }],
  [2750, { amount: 150, direction: 'over' }],
])('%p of a goal of 2,600 leaves %p', (amount, expected) => {
  expect(getGoalRemainder(amount, 2600)).toEqual(expected);
});

test.each([
  [{}, '1 bowl'],
  [{ servings: 1.5 }, '1.5 × bowl'],
  [{ servings: 2, servingLabel: '1 1/2 cups' }, '2 × 1 1/2 cups'],
  [{ servings: 2, servingLabel: '1 serving' }, '2 servings'],
  [{ servings: 2, servingLabel: '250 g' }, '500 g'],
  [{ servings: 0.6, amountMode: 'quantity' }, '150 g'],
])('formats the amount of %p as %p', (overrides, expected) => {
  expect(formatPortionAmount(buildPortion(overrides))).toBe(expected);
});

test.each([
  [1, 1, 2],
  [1.3, 1, 2],
  [1.3, -1, 1],
  [1, -1, 0.5],
  [0.25, -1, 0.25],
  [50, 1, 50],
])('steps %p servings in direction %p to %p', (amount, direction, expected) => {
  expect(stepAmount(amount, direction, getAmountScale(buildPortion()))).toBe(expected);
});

test('repeats the same mass of a food whose serving has changed', () => {
  const food = buildFood({ servingLabel: '100 g', servingQuantity: { amount: 100, unit: 'g' } });
  expect(formatPortionAmount(repeatAmount(food, buildPortion({ servings: 2 })))).toBe('500 g');
});

test.each([
  ['07:00', 'breakfast'],
  ['12:30', 'lunch'],
  ['16:00', 'snacks'],
  ['19:00', 'dinner'],
  ['01:00', 'snacks'],
])('suggests the meal at %s to be %s', (time, expected) => {
  expect(suggestMeal(toTimestamp('2027-01-11', time))).toBe(expected);
});

describe('the daily average', () => {
  const today = '2027-01-11';
  const period = getTrendPeriod('week', today);

  test('leaves out today and days without entries', () => {
    const entries = [
      buildFoodEntry({ date: '2027-01-05', kcal: 2000 }),
      buildFoodEntry({ date: '2027-01-09', kcal: 3000 }),
      buildFoodEntry({ date: today, kcal: 400 }),
    ];
    expect(calculateDailyAverage(listDailyTotals(entries, period), 'kcal', today)).toBe(2500);
  });

  test('uses today when no other day has entries', () => {
    const days = listDailyTotals([buildFoodEntry({ date: today, kcal: 400 })], period);
    expect(calculateDailyAverage(days, 'kcal', today)).toBe(400);
  });
});
