import { restoreSet } from '../companions/restoreSet';
import type { SessionHeader } from '../companions/sessionHeader';
import type { SessionExercise } from '../session/session';
import { findSet, type ActiveWorkout } from './activeWorkout';
import { getLastSetTime } from './finishWorkout';
import { logSet, undoSet, type SetEdit } from './logSet';

/** A set that another device logged or undid. It can arrive late, twice or out of order. */
export type SetEvent = {
  sessionId: string;
  sessionHeader: SessionHeader;
  setId: string;
  timestamp: number;
} & (
  { type: 'undo' } | { type: 'log'; values: SetEdit['values']; sessionExercise: SessionExercise }
);

/**
 * Returns `workout` itself when the set has changed since `event.timestamp`. A set that `workout`
 * lacks counts as unlogged.
 */
export function applySetEvent(workout: ActiveWorkout, event: SetEvent): ActiveWorkout {
  const { setId, timestamp } = event;
  if (timestamp <= (workout.setTimestamps[setId] ?? -Infinity)) {
    return workout;
  }
  const isLogged = findSet(workout.session, setId)?.set.done ?? false;
  if (isLogged === (event.type === 'log')) {
    // The timestamp is recorded because the opposite event that preceded this one can still arrive.
    return { ...workout, setTimestamps: { ...workout.setTimestamps, [setId]: timestamp } };
  }
  if (event.type === 'undo') {
    return undoSet(workout, setId, timestamp);
  }
  const result = logSet(restoreSet(workout, event), setId, timestamp, { values: event.values });
  const isLatestSet = timestamp >= (getLastSetTime(workout) ?? timestamp);
  return isLatestSet
    ? result
    : { ...result, rest: workout.rest, currentExerciseId: workout.currentExerciseId };
}
