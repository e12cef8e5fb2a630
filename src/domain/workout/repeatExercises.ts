import type { LocalDate } from '../calendar/localDate';
import { createSessionExercise } from '../session/createSession';
import { planExercise, type TrainingContext } from '../session/plannedExercise';
import type { SessionExercise } from '../session/session';
import type { ExerciseResult } from '../statistics/trainingSummary';
import { mapExercises } from './activeWorkout';
import { createUnplannedExercise } from './unplannedExercise';

interface RepeatOptions {
  date: LocalDate;
  /** Each movement as it was last performed, by movement id. */
  lastResults: Map<string, ExerciseResult | null>;
  createId(): string;
}

function repeatExercise(
  context: TrainingContext,
  performed: SessionExercise,
  { date, lastResults, createId }: RepeatOptions,
): SessionExercise {
  const { exerciseId, movementId } = performed;
  const isPlanned = exerciseId !== null && exerciseId in context.summary.exerciseResults;
  const exercise = isPlanned ? context.exercises.get(exerciseId) : undefined;
  const planned = exercise && planExercise(context, exercise, date);
  if (planned) {
    return createSessionExercise(planned, createId);
  }
  const sets = performed.sets.map(set => ({ ...set, id: createId(), rpe: null, done: false }));
  const copy = { ...performed, exerciseId: null, plan: null, isJustToday: false, note: '', sets };
  const movement = context.movements.get(movementId);
  if (!movement) {
    return { ...copy, id: createId() };
  }
  return createUnplannedExercise(context, movement, {
    date,
    lastResult: lastResults.get(movementId) ?? null,
    // Only a plan entry has a rep range that the lifter chose.
    replacedExercise: { ...copy, plan: exerciseId === null ? null : performed.plan },
    createId,
  });
}

/**
 * Prepares `exercises` for another workout on `date`. One that is in the active program gets the
 * target of its plan entry; any other gets a target from its movement's history.
 */
export function repeatExercises(
  context: TrainingContext,
  exercises: SessionExercise[],
  options: RepeatOptions,
): SessionExercise[] {
  return mapExercises(exercises, performed => repeatExercise(context, performed, options));
}
