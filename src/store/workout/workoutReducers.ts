import type { ReducersMapObject } from '@reduxjs/toolkit';
import type { PersistSlice } from '../persistence/slicePersistence';
import { workoutSlice, type WorkoutState } from './workoutSlice';

export interface WorkoutSlices {
  workout: WorkoutState;
}

export function createWorkoutReducers(
  _persistSlice: PersistSlice,
): ReducersMapObject<WorkoutSlices> {
  return { workout: workoutSlice.reducer };
}
