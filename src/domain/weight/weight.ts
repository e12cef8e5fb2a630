import { z } from 'zod';

export const weightUnitSchema = z.enum(['kg', 'lb']);
export type WeightUnit = z.infer<typeof weightUnitSchema>;

/** A non-negative decimal with at most three fraction digits, such as `62.5`. */
export const decimalStringSchema = z.string().regex(/^\d+(\.\d{1,3})?$/);

export const weightSchema = z.object({ value: decimalStringSchema, unit: weightUnitSchema });

/** A weight in the unit it was entered in. Arithmetic on `value` uses decimal.js. */
export type Weight = z.infer<typeof weightSchema>;

/** The heaviest weight that can be entered or prescribed: 1000 kg, rounded down in pounds. */
export const MAX_WEIGHT: Record<WeightUnit, number> = { kg: 1000, lb: 2204.6 };
