import { mealSchema, type FoodEntry, type Meal } from './food';

/** One meal of one day. */
export type MealSlot = Pick<FoodEntry, 'date' | 'meal'>;

export const MEALS = mealSchema.options;

export const MEAL_LABELS: Record<Meal, string> = {
  breakfast: 'Breakfast',
  lunch: 'Lunch',
  dinner: 'Dinner',
  snacks: 'Snacks',
};

const MEAL_HOURS: Array<{ meal: Meal; startHour: number; endHour: number }> = [
  { meal: 'breakfast', startHour: 4, endHour: 11 },
  { meal: 'lunch', startHour: 11, endHour: 15 },
  { meal: 'dinner', startHour: 17, endHour: 22 },
];

/** Returns the meal that is usually eaten at the local time of `timestamp`. */
export function suggestMeal(timestamp: number): Meal {
  const hour = new Date(timestamp).getHours();
  const hours = MEAL_HOURS.find(({ startHour, endHour }) => hour >= startHour && hour < endHour);
  return hours?.meal ?? 'snacks';
}
