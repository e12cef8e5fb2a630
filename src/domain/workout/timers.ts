import { millisecondsInSecond } from 'date-fns/constants';
import { clamp } from 'es-toolkit';
import { MAX_SET_SECONDS } from '../session/setInput';
import type { ActiveWorkout, Rest } from './activeWorkout';

export const REST_STEP_SEC = 15;

export function createRest(setId: string, startedAt: number, restSec: number): Rest | null {
  return restSec > 0
    ? { setId, startedAt, endsAt: startedAt + restSec * millisecondsInSecond }
    : null;
}

/** Rounds up, so that the result is 0 only once the rest has ended. */
export function getRemainingRestSec(rest: Rest | null, now: number): number {
  return rest ? Math.max(0, Math.ceil((rest.endsAt - now) / millisecondsInSecond)) : 0;
}

export function getElapsedSec(startedAt: number, now: number): number {
  return Math.max(0, Math.floor((now - startedAt) / millisecondsInSecond));
}

export function skipRest(workout: ActiveWorkout): ActiveWorkout {
  return { ...workout, rest: null };
}

/** Moves the end of a running rest by `deltaSec`. Moving it into the past skips the rest. */
export function adjustRest(workout: ActiveWorkout, deltaSec: number, now: number): ActiveWorkout {
  const { rest } = workout;
  if (!rest || rest.endsAt <= now) {
    return workout;
  }
  const endsAt = rest.endsAt + deltaSec * millisecondsInSecond;
  return endsAt > now ? { ...workout, rest: { ...rest, endsAt } } : skipRest(workout);
}

/** Starts timing `setId`, which ends the rest before it. */
export function startStopwatch(workout: ActiveWorkout, setId: string, now: number): ActiveWorkout {
  return { ...skipRest(workout), stopwatch: { setId, startedAt: now } };
}

export function cancelStopwatch(workout: ActiveWorkout): ActiveWorkout {
  return { ...workout, stopwatch: null };
}

/** Returns the seconds on the stopwatch of `setId`, or null when that set is not being timed. */
export function readStopwatch(
  { stopwatch }: ActiveWorkout,
  setId: string,
  now: number,
): number | null {
  return stopwatch?.setId === setId
    ? clamp(getElapsedSec(stopwatch.startedAt, now), 1, MAX_SET_SECONDS)
    : null;
}

/** Stops the rest and the stopwatch that belong to `setId`, and no others. */
export function cancelSetTimers(workout: ActiveWorkout, setId: string): ActiveWorkout {
  const { rest, stopwatch } = workout;
  return {
    ...workout,
    rest: rest?.setId === setId ? null : rest,
    stopwatch: stopwatch?.setId === setId ? null : stopwatch,
  };
}
