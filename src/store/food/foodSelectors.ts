import type { NutritionGoals } from '../../domain/nutrition/nutrients';
import { WATER_UNITS, type WaterUnit } from '../../domain/nutrition/water';
import { selectPreferences, selectUnits } from '../log/logSelectors';
import type { RootState } from '../types';

export function selectNutritionGoals(state: RootState): NutritionGoals {
  return selectPreferences(state).nutritionGoals;
}

export function selectWaterUnit(state: RootState): WaterUnit {
  return WATER_UNITS[selectUnits(state)];
}
