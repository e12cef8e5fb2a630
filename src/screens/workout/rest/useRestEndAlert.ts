import { useEffect, useEffectEvent } from 'react';
import type { Rest } from '../../../domain/workout/activeWorkout';
import { getElapsedSec } from '../../../domain/workout/timers';
import { useAppSelector } from '../../../hooks/storeHooks';
import { useServices } from '../../../hooks/useServices';
import { selectDeviceSettings } from '../../../store/device/deviceSettingsSlice';
import { useRunningRest } from '../hooks/workoutClocks';

/** Plays a haptic when `rest` ends in the open app, and a sound if no notification can. */
export function useRestEndAlert(rest: Rest | null): void {
  const { clock, haptics, notifications, sounds } = useServices();
  const { sound: isSoundOn } = useAppSelector(selectDeviceSettings);
  const endedAt = useRunningRest(rest) ? undefined : rest?.endsAt;

  const playAlert = useEffectEvent(async () => {
    haptics.play('success');
    if (isSoundOn && (await notifications.getPermission()) !== 'granted') {
      sounds.playAlert();
    }
  });
  useEffect(() => {
    // A rest that ended in the background does not alert when the app resumes.
    if (endedAt !== undefined && getElapsedSec(endedAt, clock.now()) === 0) {
      void playAlert();
    }
  }, [endedAt, clock]);
}
