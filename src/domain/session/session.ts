import { z } from 'zod';
import { localDateSchema } from '../calendar/localDate';
import { loadTypeSchema } from '../movement/movement';
import { exercisePlanSchema } from '../progression/progression';
import { idSchema, storedRecordSchema, timestampSchema } from '../record/storedRecord';
import { weightSchema } from '../weight/weight';

/** Only `working` sets, which the plan prescribed, are evaluated for progression. */
const setKindSchema = z.enum(['working', 'warmup', 'drop', 'added']);
export type SetKind = z.infer<typeof setKindSchema>;

export const setLogSchema = z.object({
  /** Unique within the session. */
  id: idSchema,
  kind: setKindSchema,
  /** Null when no weight was entered. */
  weight: weightSchema.nullable(),
  /** 0 for a timed set. */
  reps: z.int().nonnegative(),
  /** Null unless the set is timed. */
  seconds: z.int().nonnegative().nullable(),
  /** 6 to 10 in half steps. */
  rpe: z.literal([6, 6.5, 7, 7.5, 8, 8.5, 9, 9.5, 10] as number[]).nullable(),
  done: z.boolean(),
});
export type SetLog = z.infer<typeof setLogSchema>;

const sessionExerciseSchema = z.object({
  /** Unique within the session. */
  id: idSchema,
  /** The plan entry that this progresses; null for an unplanned or imported exercise. */
  exerciseId: idSchema.nullable(),
  movementId: idSchema,
  /** The movement's name and load type when the session started. */
  name: z.string(),
  loadType: loadTypeSchema,
  plan: exercisePlanSchema.nullable(),
  restSec: z.int(),
  /** The `id` of the superset partner in this session. */
  pairId: idSchema.nullable(),
  /** The lifter excluded this result from progression. */
  isJustToday: z.boolean(),
  note: z.string(),
  sets: z.array(setLogSchema),
});
export type SessionExercise = z.infer<typeof sessionExerciseSchema>;

export const sessionSchema = storedRecordSchema.extend({
  status: z.enum(['active', 'completed', 'skipped']),
  name: z.string(),
  /** The local date on which the session started. It does not follow the time zone. */
  date: localDateSchema,
  programDayId: idSchema.nullable(),
  /** The planned date that this session fulfils or skips. */
  scheduledFor: localDateSchema.nullable(),
  startedAt: timestampSchema,
  /** Null while active, and when the duration is unknown. */
  endedAt: timestampSchema.nullable(),
  /** The import that created the session; null when it was logged in Ironsage. */
  importId: idSchema.nullable(),
  note: z.string(),
  /** A completed session holds only done sets, and only exercises that have one. */
  exercises: z.array(sessionExerciseSchema),
});
export type Session = z.infer<typeof sessionSchema>;

/** Identifies a session and holds the fields that order it. */
export type SessionReference = Pick<Session, 'id' | 'date' | 'startedAt'>;

/** Orders sessions oldest first, identically on every device. */
export function compareSessions(a: SessionReference, b: SessionReference): number {
  if (a.date !== b.date) {
    return a.date < b.date ? -1 : 1;
  }
  if (a.startedAt !== b.startedAt) {
    return a.startedAt - b.startedAt;
  }
  return a.id < b.id ? -1 : Number(a.id > b.id);
}
