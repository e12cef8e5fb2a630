import { z } from 'zod';
import { localDateSchema } from '../calendar/localDate';
import { idSchema, storedRecordSchema, timestampSchema } from '../record/storedRecord';
import { weightSchema, weightUnitSchema } from '../weight/weight';

const targetOverrideSchema = z.object({
  weight: weightSchema.nullable(),
  reps: z.int().positive(),
  /** The exercise's rep range at `createdAt`. A later change of the range clamps `reps`. */
  repRange: z.object({ repMin: z.int().positive(), repMax: z.int().positive() }),
  date: localDateSchema,
  createdAt: timestampSchema,
});

/** A target that the lifter set. It applies until a session starts after `createdAt`. */
export type TargetOverride = z.infer<typeof targetOverrideSchema>;

export const exerciseSchema = storedRecordSchema.extend({
  /** Never changes: swapping the movement creates another exercise. */
  movementId: idSchema,
  setCount: z.int().positive(),
  /** Seconds when the movement is timed, as is `repMax`. */
  repMin: z.int().positive(),
  repMax: z.int().positive(),
  startingWeight: weightSchema.nullable(),
  increment: weightSchema,
  /** Null follows the unit in the preferences. */
  unit: weightUnitSchema.nullable(),
  restSec: z.int().positive(),
  override: targetOverrideSchema.nullable(),
});

/** A plan entry. Days that list the same exercise share its progression state. */
export type Exercise = z.infer<typeof exerciseSchema>;

/** The fields of an exercise that the lifter edits in the plan. */
export type ExerciseSettings = Omit<Exercise, 'id' | 'updatedAt' | 'movementId' | 'override'>;
