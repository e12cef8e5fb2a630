import type { Meal } from '../../domain/nutrition/food';

/** The names of the common foods that are suggested for each meal. */
export const STAPLE_FOOD_NAMES: Record<Meal, string[]> = {
  breakfast: [
    'Egg',
    'Whey protein powder',
    'Greek yogurt, 2%',
    'Oats (oatmeal), dry',
    'Bread, whole wheat',
    'Banana',
    'Blueberries',
    'Peanut butter',
    'Milk, whole',
  ],
  lunch: [
    'Chicken breast, cooked',
    'Turkey, deli',
    'Tuna, canned in water, drained',
    'Cheddar cheese',
    'Rice, white, cooked',
    'Bread, whole wheat',
    'Tortilla wrap',
    'Apple',
    'Avocado',
  ],
  dinner: [
    'Chicken breast, cooked',
    'Steak, beef sirloin, grilled',
    'Salmon, cooked',
    'Tofu, firm',
    'Rice, white, cooked',
    'Pasta, cooked',
    'Potato, baked',
    'Broccoli',
    'Olive oil',
  ],
  snacks: [
    'Egg, boiled',
    'Whey protein powder',
    'Protein bar',
    'Skyr',
    'Cottage cheese',
    'Rice cake',
    'Banana',
    'Apple',
    'Almonds',
  ],
};
