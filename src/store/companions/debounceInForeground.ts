import type { ListenerEffectAPI } from '@reduxjs/toolkit';
import { selectLifecycle } from '../device/deviceStatusSlice';
import type { AppDispatch, RootState } from '../types';

function selectIsInBackground(state: RootState): boolean {
  return selectLifecycle(state) === 'background';
}

/** Cancels the listener's earlier runs and waits. Timers stop in the background, so it ends there. */
export async function debounceInForeground(
  listener: ListenerEffectAPI<RootState, AppDispatch>,
  delayMs: number,
): Promise<void> {
  listener.cancelActiveListeners();
  if (!selectIsInBackground(listener.getState())) {
    await Promise.race([
      listener.delay(delayMs),
      listener.condition((_action, state) => selectIsInBackground(state)),
    ]);
  }
}
