import type { Nutrient } from '../../../domain/nutrition/nutrients';
import { colors, type Color } from '../../../theme';

export const NUTRIENT_COLORS: Record<Nutrient, Color> = {
  kcal: colors.textPrimary,
  protein: colors.protein,
  carbs: colors.carbs,
  fat: colors.fat,
};
