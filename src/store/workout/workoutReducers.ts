import type { ReducersMapObject } from '@reduxjs/toolkit';
import type { PersistSlice } from '../persistence/slicePersistence';

export interface WorkoutSlices {}

export function createWorkoutReducers(
  _persistSlice: PersistSlice,
): ReducersMapObject<WorkoutSlices> {
  return {};
}
