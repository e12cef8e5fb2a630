import { z } from 'zod';
import { idSchema, timestampSchema } from '../record/storedRecord';
import { sessionSchema, type Session, type SessionExercise, type SetLog } from '../session/session';

const restSchema = z.object({
  /** The set that started this rest. */
  setId: idSchema,
  startedAt: timestampSchema,
  endsAt: timestampSchema,
});
export type Rest = z.infer<typeof restSchema>;

export const activeWorkoutSchema = z.object({
  session: sessionSchema,
  /** The `id` of the session exercise on screen; null when the session has none. */
  currentExerciseId: idSchema.nullable(),
  skippedExerciseIds: z.array(idSchema),
  /** When each set was last logged or undone, by set id. A removed set keeps its entry. */
  setTimestamps: z.record(idSchema, timestampSchema),
  /** Not cleared when `endsAt` passes. */
  rest: restSchema.nullable(),
  stopwatch: z.object({ setId: idSchema, startedAt: timestampSchema }).nullable(),
});

/** The workout in progress: everything that a relaunch restores. */
export type ActiveWorkout = z.infer<typeof activeWorkoutSchema>;

export interface WorkoutSet {
  exercise: SessionExercise;
  set: SetLog;
}

export function createActiveWorkout(session: Session): ActiveWorkout {
  return {
    session,
    currentExerciseId: session.exercises[0]?.id ?? null,
    skippedExerciseIds: [],
    setTimestamps: {},
    rest: null,
    stopwatch: null,
  };
}

export function listSets({ exercises }: Pick<Session, 'exercises'>): WorkoutSet[] {
  return exercises.flatMap(exercise => exercise.sets.map(set => ({ exercise, set })));
}

export function findSet(session: Session, setId: string | null): WorkoutSet | undefined {
  return listSets(session).find(({ set }) => set.id === setId);
}

export function findExercise(session: Session, id: string | null): SessionExercise | undefined {
  return session.exercises.find(exercise => exercise.id === id);
}

export function updateSession(workout: ActiveWorkout, changes: Partial<Session>): ActiveWorkout {
  return { ...workout, session: { ...workout.session, ...changes } };
}

/** Replaces the sets of the exercise `id`. Every other exercise keeps its identity. */
export function updateSets(
  workout: ActiveWorkout,
  id: string,
  getSets: (exercise: SessionExercise) => SetLog[],
): ActiveWorkout {
  const exercises = workout.session.exercises.map(exercise =>
    exercise.id === id ? { ...exercise, sets: getSets(exercise) } : exercise,
  );
  return updateSession(workout, { exercises });
}

/** Maps `exercises` with a function that can change their ids, and keeps their pairings. */
export function mapExercises(
  exercises: SessionExercise[],
  mapExercise: (exercise: SessionExercise) => SessionExercise,
): SessionExercise[] {
  const entries = exercises.map(source => ({ source, result: mapExercise(source) }));
  return entries.map(({ source, result }) => ({
    ...result,
    pairId: entries.find(partner => partner.source.id === source.pairId)?.result.id ?? null,
  }));
}
