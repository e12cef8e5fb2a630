import Decimal from 'decimal.js';
import { z } from 'zod';
import type { LoadType } from '../movement/movement';
import { weightUnitSchema } from '../weight/weight';
import { parseWeightInput } from '../weight/weightInput';
import type { ExerciseSettings } from './exercise';

interface Limits {
  min: number;
  max: number;
}

export const EXERCISE_LIMITS = {
  setCount: { min: 1, max: 20 },
  reps: { min: 1, max: 50 },
  seconds: { min: 1, max: 600 },
  restSec: { min: 15, max: 600 },
} satisfies Record<string, Limits>;

function createCountSchema({ min, max }: Limits, noun: string): z.ZodType<number, number> {
  const message = `Enter ${min} to ${max} ${noun}.`;
  return z
    .number(message)
    .min(min, message)
    .max(max, message)
    .refine(Number.isInteger, 'Enter a whole number.');
}

const typedWeightSchema = z
  .object({ value: z.string(), unit: weightUnitSchema })
  .transform(({ value, unit }, context) => {
    const input = parseWeightInput(value, unit);
    if (input.status !== 'valid') {
      context.addIssue(input.message);
      return z.NEVER;
    }
    return input.weight;
  });

/**
 * Creates the schema of an exercise's settings. Each issue's path is the field's name, and its
 * message is written for the lifter. A weight's `value` may be typed text, such as `62,5`.
 */
export function createExerciseSettingsSchema(
  loadType: LoadType,
): z.ZodType<ExerciseSettings, ExerciseSettings> {
  const repNoun = loadType === 'timed' ? 'seconds' : 'reps';
  const repSchema = createCountSchema(EXERCISE_LIMITS[repNoun], repNoun);
  return z
    .object({
      setCount: createCountSchema(EXERCISE_LIMITS.setCount, 'sets'),
      repMin: repSchema,
      repMax: repSchema,
      startingWeight: typedWeightSchema.nullable(),
      increment: typedWeightSchema.refine(
        ({ value }) => new Decimal(value).greaterThan(0),
        'Enter an increment above 0.',
      ),
      unit: weightUnitSchema.nullable(),
      restSec: createCountSchema(EXERCISE_LIMITS.restSec, 'seconds'),
    })
    .refine(({ repMin, repMax }) => repMin <= repMax, {
      path: ['repMin'],
      error: 'The minimum can’t be above the maximum.',
    });
}
