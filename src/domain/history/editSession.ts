import { difference } from 'es-toolkit';
import type { Movement } from '../movement/movement';
import { DEFAULT_REST_SEC } from '../program/exerciseDefaults';
import type { Session, SessionExercise } from '../session/session';
import type { SetAmounts } from '../session/setInput';
import { findExercise, type WorkoutSet } from '../workout/activeWorkout';
import { insertSet } from '../workout/editSets';
import { removeUnloggedSets } from '../workout/finishWorkout';

function putById<T extends { id: string }>(items: readonly T[], item: T): T[] {
  return items.some(({ id }) => id === item.id)
    ? items.map(current => (current.id === item.id ? item : current))
    : [...items, item];
}

/**
 * Applies `getChanges` to the session's copy of `exercise`, which is appended when it is new. An
 * exercise that is left without sets is removed, together with its pairing.
 */
export function updateExercise(
  session: Session,
  exercise: SessionExercise,
  getChanges: (current: SessionExercise) => Partial<SessionExercise>,
): Session {
  const current = findExercise(session, exercise.id) ?? exercise;
  const exercises = putById(session.exercises, { ...current, ...getChanges(current) });
  return { ...session, exercises: removeUnloggedSets(exercises) };
}

/** Replaces or appends `set`. */
export function putSet(session: Session, { exercise, set }: WorkoutSet): Session {
  return updateExercise(session, exercise, ({ sets }) => ({ sets: putById(sets, set) }));
}

export function deleteSet(session: Session, { exercise, set }: WorkoutSet): Session {
  return updateExercise(session, exercise, ({ sets }) => ({
    sets: sets.filter(({ id }) => id !== set.id),
  }));
}

/** Creates an exercise without sets that progresses no plan entry. */
export function createEmptyExercise(movement: Movement, id: string): SessionExercise {
  return {
    id,
    exerciseId: null,
    movementId: movement.id,
    name: movement.name,
    loadType: movement.loadType,
    plan: null,
    restSec: DEFAULT_REST_SEC,
    pairId: null,
    isJustToday: false,
    note: '',
    sets: [],
  };
}

/** Returns a done set to follow those of `exercise`, and the exercise as it would be with it. */
export function createNextSet(
  exercise: SessionExercise,
  id: string,
  values?: SetAmounts,
): WorkoutSet {
  const [insertedSet] = difference(
    insertSet(exercise, { id, kind: 'added', values }),
    exercise.sets,
  );
  if (!insertedSet) {
    throw new Error(`insertSet must add the set "${id}"`);
  }
  const set = { ...insertedSet, done: true };
  return { exercise: { ...exercise, sets: [...exercise.sets, set] }, set };
}
