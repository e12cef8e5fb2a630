import { sortBy, unionBy } from 'es-toolkit';
import type { Session } from '../session/session';
import { findExercise, findSet, type ActiveWorkout } from './activeWorkout';
import { getLastSetTime, removeUnloggedSets } from './finishWorkout';
import { logSet, undoSet, type SetEdit } from './logSet';

/** A set that another device logged or undid. It can arrive late, twice or out of order. */
export interface SetEvent extends Pick<SetEdit, 'values'> {
  type: 'log' | 'undo';
  sessionId: string;
  setId: string;
  timestamp: number;
}

/** Returns `workout` itself when the set is unknown or has changed since `event.timestamp`. */
export function applySetEvent(workout: ActiveWorkout, event: SetEvent): ActiveWorkout {
  const { type, setId, timestamp, values } = event;
  const set = findSet(workout.session, setId)?.set;
  if (!set || timestamp <= (workout.setTimestamps[setId] ?? -Infinity)) {
    return workout;
  }
  if (set.done === (type === 'log')) {
    // The timestamp is recorded because the opposite event that preceded this one can still arrive.
    return { ...workout, setTimestamps: { ...workout.setTimestamps, [setId]: timestamp } };
  }
  if (type === 'undo') {
    return undoSet(workout, setId, timestamp);
  }
  const result = logSet(workout, setId, timestamp, { values });
  const isLatestSet = timestamp >= (getLastSetTime(workout) ?? timestamp);
  return isLatestSet || result === workout
    ? result
    : { ...result, rest: workout.rest, currentExerciseId: workout.currentExerciseId };
}

/** Inserts or replaces `item`, ordered as in `order`. Items that `order` lacks come last. */
function upsertInOrder<T extends { id: string }>(items: T[], item: T, order: T[]): T[] {
  const indexes = new Map(order.map(({ id }, index) => [id, index]));
  return sortBy(
    unionBy([item], items, ({ id }) => id),
    [({ id }) => indexes.get(id) ?? order.length],
  );
}

/** Copies the state of one set from `source` into `saved`, and keeps other edits of `saved`. */
export function mergeSet(saved: Session, source: Session, setId: string): Session {
  const entry = findSet(source, setId);
  if (!entry) {
    return saved;
  }
  const { exercise, set } = entry;
  const savedExercise = findExercise(saved, exercise.id) ?? { ...exercise, sets: [] };
  const sets = upsertInOrder(savedExercise.sets, set, exercise.sets);
  const exercises = upsertInOrder(
    saved.exercises,
    { ...savedExercise, sets },
    source.exercises,
  ).map(other => (other.id === exercise.pairId ? { ...other, pairId: exercise.id } : other));
  return { ...saved, exercises: removeUnloggedSets(exercises) };
}
