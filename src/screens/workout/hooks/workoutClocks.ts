import type { ActiveWorkout, Rest } from '../../../domain/workout/activeWorkout';
import { getIdleEndTime } from '../../../domain/workout/finishWorkout';
import { getElapsedSec, getRemainingRestSec } from '../../../domain/workout/timers';
import { useClockValue } from '../../../hooks/useClockValue';

const TICK_INTERVAL_MS = 200;
const IDLE_POLL_INTERVAL_MS = 60_000;

export function useElapsedSec(startedAt: number): number {
  return useClockValue(now => getElapsedSec(startedAt, now), TICK_INTERVAL_MS);
}

export function useIdleEndTime(workout: ActiveWorkout | null): number | null {
  return useClockValue(now => workout && getIdleEndTime(workout, now), IDLE_POLL_INTERVAL_MS);
}

export function useRemainingRestSec(rest: Rest): number {
  return useClockValue(now => getRemainingRestSec(rest, now), TICK_INTERVAL_MS);
}

/** Returns `rest` until it ends, and then null. */
export function useRunningRest(rest: Rest | null): Rest | null {
  return useClockValue(now => getRemainingRestSec(rest, now) > 0, TICK_INTERVAL_MS) ? rest : null;
}
