import type { Food } from '../../domain/nutrition/food';
import { DAIRY_FOODS } from './dairyFoods';
import { DRINKS } from './drinks';
import { convertFoodRow, type FoodRow } from './foodRow';
import { GRAIN_FOODS } from './grainFoods';
import { PANTRY_FOODS } from './pantryFoods';
import { PRODUCE_FOODS } from './produceFoods';
import { PROTEIN_FOODS } from './proteinFoods';

function convertSolidFoods(rows: FoodRow[]): Food[] {
  return rows.map(row => convertFoodRow(row, 'g'));
}

export const COMMON_FOOD_GROUPS = [
  { title: 'Protein', foods: convertSolidFoods(PROTEIN_FOODS) },
  { title: 'Dairy', foods: convertSolidFoods(DAIRY_FOODS) },
  { title: 'Grains', foods: convertSolidFoods(GRAIN_FOODS) },
  { title: 'Fruit and vegetables', foods: convertSolidFoods(PRODUCE_FOODS) },
  { title: 'Pantry and snacks', foods: convertSolidFoods(PANTRY_FOODS) },
  { title: 'Drinks', foods: DRINKS.map(row => convertFoodRow(row, 'ml')) },
];

/** Plain foods, which the nutrition database covers poorly. */
export const COMMON_FOODS: readonly Food[] = COMMON_FOOD_GROUPS.flatMap(group => group.foods);
