import { millisecondsInHour } from 'date-fns/constants';
import { toLocalDate } from '../calendar/localDate';
import type { Session, SessionExercise } from '../session/session';
import { hasDoneSet } from '../statistics/movementHistory';
import { listSets, updateSession, type ActiveWorkout } from './activeWorkout';

const IDLE_TIMEOUT_MS = 2 * millisecondsInHour;

/** Returns when the latest set was logged, or null when none is. */
export function getLastSetTime({ session, setTimestamps }: ActiveWorkout): number | null {
  const timestamps = listSets(session)
    .filter(({ set }) => set.done)
    .flatMap(({ set }) => setTimestamps[set.id] ?? []);
  return timestamps.length > 0 ? Math.max(...timestamps) : null;
}

/** Returns the time of the last set if the workout has been idle for hours since; otherwise null. */
export function getIdleEndTime(workout: ActiveWorkout, now: number): number | null {
  const lastSetTime = getLastSetTime(workout);
  return lastSetTime !== null && now - lastSetTime >= IDLE_TIMEOUT_MS ? lastSetTime : null;
}

/** Moves the start of a workout to `now` if it has been open for hours without a set. */
export function restartIdleWorkout(workout: ActiveWorkout, now: number): ActiveWorkout {
  const { status, startedAt } = workout.session;
  const isIdle = now - startedAt >= IDLE_TIMEOUT_MS && getLastSetTime(workout) === null;
  return isIdle && status === 'active'
    ? updateSession(workout, { startedAt: now, date: toLocalDate(now) })
    : workout;
}

/** Drops the unlogged sets, the exercises that leaves empty, and pairings with those. */
export function removeUnloggedSets(exercises: SessionExercise[]): SessionExercise[] {
  const performedExercises = exercises.filter(hasDoneSet);
  return performedExercises.map(exercise => ({
    ...exercise,
    pairId: performedExercises.some(({ id }) => id === exercise.pairId) ? exercise.pairId : null,
    sets: exercise.sets.filter(set => set.done),
  }));
}

/** Marks the session completed. It keeps its unlogged sets. */
export function endSession(session: Session, endedAt: number): Session {
  return { ...session, status: 'completed', endedAt: Math.max(session.startedAt, endedAt) };
}
