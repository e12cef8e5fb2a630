import { z } from 'zod';
import { localDateSchema } from '../calendar/localDate';
import { loadTypeSchema } from '../movement/movement';
import { decimalStringSchema, weightSchema, weightUnitSchema } from '../weight/weight';
import { reasonSchema } from './reason';

const prescriptionSchema = z.object({
  loadType: loadTypeSchema,
  setCount: z.int(),
  repMin: z.int(),
  repMax: z.int(),
  /** The unit of `increment`, `minWeight` and the target. */
  unit: weightUnitSchema,
  increment: decimalStringSchema,
  minWeight: decimalStringSchema,
});

/** The parameters that the engine applies to an exercise. Timed movements count seconds as reps. */
export type Prescription = z.infer<typeof prescriptionSchema>;

export type RepRange = Pick<Prescription, 'repMin' | 'repMax'>;

const exerciseStateSchema = z.object({
  workingWeight: weightSchema.nullable(),
  targetReps: z.int(),
  failStreak: z.int(),
  lastDone: localDateSchema.nullable(),
  /** The comeback ramp step that the next session uses; null outside a ramp. */
  rampStep: z.literal([1, 2]).nullable(),
  reason: reasonSchema,
});
export type ExerciseState = z.infer<typeof exerciseStateSchema>;

const targetSchema = z.object({
  /** Null until the lifter enters a first weight. */
  weight: weightSchema.nullable(),
  reps: z.int(),
  reason: reasonSchema,
});
export type Target = z.infer<typeof targetSchema>;

export const exercisePlanSchema = z.object({
  prescription: prescriptionSchema,
  state: exerciseStateSchema,
  target: targetSchema,
});

/** What an exercise starts a session with. A session stores it, so plan edits never change it. */
export type ExercisePlan = z.infer<typeof exercisePlanSchema>;
