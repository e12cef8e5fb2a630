import { memoize, uniq } from 'es-toolkit';
import { z } from 'zod';
import { weekdaySchema } from '../calendar/localDate';
import type { MovementLibrary } from '../movement/movementLibrary';
import { createExerciseSettingsSchema } from './exerciseValidation';
import type { OutlineDay, OutlineExercise, ProgramOutline } from './programOutline';

export const MAX_NAME_LENGTH = 80;

/** The name of a program, a day or a custom movement. */
export const nameSchema = z
  .string()
  .trim()
  .min(1, 'Enter a name.')
  .max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters.`);

const getSettingsSchema = memoize(createExerciseSettingsSchema);

function createOutlineExerciseSchema(library: MovementLibrary): z.ZodType<OutlineExercise> {
  return z.looseObject({ movementId: z.string() }).transform((exercise, context) => {
    const movement = library.get(exercise.movementId);
    if (!movement) {
      context.addIssue({
        code: 'custom',
        path: ['movementId'],
        message: 'Choose an exercise from the library.',
      });
      return z.NEVER;
    }
    const result = getSettingsSchema(movement.loadType).safeParse(exercise);
    if (!result.success) {
      result.error.issues.forEach(({ path, message }) =>
        context.addIssue({ code: 'custom', path, message }),
      );
      return z.NEVER;
    }
    return { movementId: movement.id, ...result.data };
  });
}

function hasValidPairs({ exercises, pairs }: OutlineDay): boolean {
  const indexes = pairs.flat();
  return uniq(indexes).length === indexes.length && indexes.every(index => index in exercises);
}

function checkWeekdays(days: OutlineDay[], context: z.RefinementCtx): void {
  days.forEach(({ weekday }, index) => {
    if (days.findIndex(day => day.weekday === weekday) < index) {
      context.addIssue({
        code: 'custom',
        path: [index, 'weekday'],
        message: 'That day already has a workout.',
      });
    }
  });
}

/** Creates the schema of a whole plan, whose movements must all be in `library`. */
export function createProgramOutlineSchema(library: MovementLibrary): z.ZodType<ProgramOutline> {
  const daySchema = z
    .object({
      name: nameSchema,
      weekday: weekdaySchema,
      exercises: z.array(createOutlineExerciseSchema(library)),
      pairs: z.array(z.tuple([z.int(), z.int()])),
    })
    .refine(hasValidPairs, {
      path: ['pairs'],
      error: 'Pair each exercise with one other from the same day.',
    });
  return z.object({ name: nameSchema, days: z.array(daySchema).superRefine(checkWeekdays) });
}
