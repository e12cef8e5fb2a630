import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import type { ActiveWorkout, Rest } from '../../../domain/workout/activeWorkout';
import { getIdleEndTime } from '../../../domain/workout/finishWorkout';
import { getElapsedSec, getRemainingRestSec } from '../../../domain/workout/timers';
import { useClockValue } from '../../../hooks/useClockValue';
import { useServices } from '../../../hooks/useServices';

const TICK_INTERVAL_MS = 200;
const IDLE_POLL_INTERVAL_MS = 60_000;

export function useElapsedSec(startedAt: number): number {
  return useClockValue(now => getElapsedSec(startedAt, now), TICK_INTERVAL_MS);
}

export function useIdleEndTime(workout: ActiveWorkout | null): number | null {
  return useClockValue(now => workout && getIdleEndTime(workout, now), IDLE_POLL_INTERVAL_MS);
}

/** Returns the remaining seconds of `rest`, and plays a haptic when it ends on the focused screen. */
export function useRestCountdown(rest: Rest | null): number {
  const { haptics, clock } = useServices();
  const remainingSec = useClockValue(now => getRemainingRestSec(rest, now), TICK_INTERVAL_MS);
  const isFocused = useIsFocused();
  const endedAt = isFocused && remainingSec === 0 ? rest?.endsAt : undefined;

  useEffect(() => {
    // A rest that ended in the background has already alerted through its notification.
    if (endedAt !== undefined && getElapsedSec(endedAt, clock.now()) === 0) {
      haptics.play('success');
    }
  }, [endedAt, clock, haptics]);

  return remainingSec;
}
