import { z } from 'zod';
import { localDateSchema } from '../calendar/localDate';
import { idSchema, storedRecordSchema, timestampSchema } from '../record/storedRecord';

/** Grams per serving. Null means unknown, which is not 0. */
const macroSchema = z.number().nonnegative().nullable();

export const quantityUnitSchema = z.enum(['g', 'ml']);
const quantitySchema = z.object({ amount: z.number().positive(), unit: quantityUnitSchema });

/** A mass or a volume. */
export type Quantity = z.infer<typeof quantitySchema>;

export const foodSchema = z.object({
  foodId: idSchema,
  name: z.string(),
  brand: z.string().nullable(),
  /** What one serving is, such as "1 bowl" or "100 g". */
  servingLabel: z.string(),
  servingQuantity: quantitySchema.nullable(),
  kcal: z.number().nonnegative(),
  protein: macroSchema,
  carbs: macroSchema,
  fat: macroSchema,
});

/** A food with its values for one serving. */
export type Food = z.infer<typeof foodSchema>;

export const portionSchema = foodSchema.extend({
  servings: z.number().positive(),
  /** How the amount was typed, and so how it is shown. `servings` holds it either way. */
  amountMode: z.enum(['servings', 'quantity']),
});
export type Portion = z.infer<typeof portionSchema>;

export const mealSchema = z.enum(['breakfast', 'lunch', 'dinner', 'snacks']);
export type Meal = z.infer<typeof mealSchema>;

export const foodEntrySchema = storedRecordSchema.extend({
  ...portionSchema.shape,
  date: localDateSchema,
  meal: mealSchema,
  loggedAt: timestampSchema,
});

/** A logged portion. It copies the per-serving values, so database changes never alter it. */
export type FoodEntry = z.infer<typeof foodEntrySchema>;

export const customFoodSchema = storedRecordSchema.extend(foodSchema.omit({ foodId: true }).shape);
export type CustomFood = z.infer<typeof customFoodSchema>;

export const savedMealSchema = storedRecordSchema.extend({
  name: z.string(),
  portions: z.array(portionSchema),
});
export type SavedMeal = z.infer<typeof savedMealSchema>;

export const waterEntrySchema = storedRecordSchema.extend({
  date: localDateSchema,
  amountMl: z.number().positive(),
  loggedAt: timestampSchema,
});
export type WaterEntry = z.infer<typeof waterEntrySchema>;
