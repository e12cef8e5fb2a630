import type { Food } from '../../domain/nutrition/food';
import { DAIRY_FOODS } from './dairyFoods';
import { DRINKS } from './drinks';
import { convertFoodRow } from './foodRow';
import { GRAIN_FOODS } from './grainFoods';
import { PANTRY_FOODS } from './pantryFoods';
import { PRODUCE_FOODS } from './produceFoods';
import { PROTEIN_FOODS } from './proteinFoods';

const SOLID_FOODS = [PROTEIN_FOODS, DAIRY_FOODS, GRAIN_FOODS, PRODUCE_FOODS, PANTRY_FOODS].flat();

/** Plain foods, which the nutrition database covers poorly. */
export const COMMON_FOODS: readonly Food[] = [
  ...SOLID_FOODS.map(row => convertFoodRow(row, 'g')),
  ...DRINKS.map(row => convertFoodRow(row, 'ml')),
];
