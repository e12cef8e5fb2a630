import { useEffect, useEffectEvent, useState } from 'react';
import { getCountdownSeconds, hasMoved, type Acceleration } from '../../../domain/photos/shutter';
import { useClockValue } from '../../../hooks/useClockValue';
import { useServices } from '../../../hooks/useServices';

type ShutterState = { phase: 'idle' | 'firing' } | { phase: 'waiting'; steadySince: number };

export interface HandsFreeShutter {
  isArmed: boolean;
  /** Null until the device is steady, and 0 while the shot is taken. */
  countdownSeconds: number | null;
  armShutter(): void;
  disarmShutter(): void;
}

const POLL_INTERVAL_MS = 100;
const IDLE: ShutterState = { phase: 'idle' };

/** While armed, calls `takeShot` after each steady countdown. */
export function useHandsFreeShutter(takeShot: () => Promise<void>): HandsFreeShutter {
  const { clock, lifecycle, motionSensor, sounds, wakeLock } = useServices();
  const [state, setState] = useState(IDLE);
  const isArmed = state.phase !== 'idle';
  const seconds = useClockValue(
    now => (state.phase === 'waiting' ? getCountdownSeconds(now - state.steadySince) : null),
    POLL_INTERVAL_MS,
  );

  function startWaiting(requiredPhase: ShutterState['phase']): void {
    const steadySince = clock.now();
    setState(current =>
      current.phase === requiredPhase ? { phase: 'waiting', steadySince } : current,
    );
  }

  const handleMovement = useEffectEvent(() => {
    if (seconds !== null) {
      sounds.play('cancel');
    }
    startWaiting('waiting');
  });

  const fireShutter = useEffectEvent(async () => {
    setState({ phase: 'firing' });
    await takeShot();
    startWaiting('firing');
  });

  useEffect(() => {
    if (seconds === 0) {
      void fireShutter();
    } else if (seconds !== null) {
      sounds.play('tick');
    }
  }, [seconds, sounds]);

  useEffect(() => {
    if (!isArmed) {
      return undefined;
    }
    let reference: Acceleration | undefined;
    const unsubscribeMotion = motionSensor.subscribe(sample => {
      reference ??= sample;
      if (hasMoved(reference, sample)) {
        reference = sample;
        handleMovement();
      }
    });
    const unsubscribeLifecycle = lifecycle.subscribe(next => next !== 'active' && setState(IDLE));
    wakeLock.acquire();
    return () => {
      unsubscribeMotion();
      unsubscribeLifecycle();
      wakeLock.release();
    };
  }, [isArmed, lifecycle, motionSensor, wakeLock]);

  return {
    isArmed,
    countdownSeconds: state.phase === 'firing' ? 0 : seconds,
    armShutter: () => startWaiting('idle'),
    disarmShutter: () => setState(IDLE),
  };
}
