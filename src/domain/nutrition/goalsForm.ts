import { z, type ZodType } from 'zod';
import { createOptionalAmountSchema, formatAmountInput } from './amountInput';
import type { NutritionGoals } from './nutrients';
import type { WaterUnit } from './water';

export type GoalsFormValues = Record<keyof NutritionGoals, string>;

const KCAL_PER_GRAM = { protein: 4, carbs: 4, fat: 9 };

const macroGoalSchema = createOptionalAmountSchema(1, 1500);
const macroGoalsSchema = z.object({
  protein: macroGoalSchema,
  carbs: macroGoalSchema,
  fat: macroGoalSchema,
});

/** The `waterMl` field is typed in `waterUnit`. */
export function createGoalsFormSchema(
  waterUnit: WaterUnit,
): ZodType<NutritionGoals, GoalsFormValues> {
  return macroGoalsSchema.extend({
    kcal: createOptionalAmountSchema(500, 15_000),
    waterMl: createOptionalAmountSchema(waterUnit.minGoal, waterUnit.maxGoal).transform(
      amount => amount && Math.round(amount * waterUnit.mlPerUnit),
    ),
  });
}

export function createGoalsFormValues(
  goals: NutritionGoals,
  waterUnit: WaterUnit,
): GoalsFormValues {
  return {
    kcal: formatAmountInput(goals.kcal),
    protein: formatAmountInput(goals.protein),
    carbs: formatAmountInput(goals.carbs),
    fat: formatAmountInput(goals.fat),
    waterMl: formatAmountInput(goals.waterMl && Math.round(goals.waterMl / waterUnit.mlPerUnit)),
  };
}

/** Returns the energy of the typed macro goals, or null unless all three are valid. */
export function calculateMacroKcal(values: Partial<GoalsFormValues>): number | null {
  const { protein, carbs, fat } = macroGoalsSchema.safeParse(values).data ?? {};
  if (!protein || !carbs || !fat) {
    return null;
  }
  return protein * KCAL_PER_GRAM.protein + carbs * KCAL_PER_GRAM.carbs + fat * KCAL_PER_GRAM.fat;
}
