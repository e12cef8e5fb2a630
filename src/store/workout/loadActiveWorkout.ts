import type { AppThunk } from '../types';

export function loadActiveWorkout(): AppThunk {
  return async () => {};
}
