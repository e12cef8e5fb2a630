import type { ReducersMapObject } from '@reduxjs/toolkit';
import { workoutSlice, type WorkoutState } from './workoutSlice';

export interface WorkoutSlices {
  workout: WorkoutState;
}

export function createWorkoutReducers(): ReducersMapObject<WorkoutSlices> {
  return { workout: workoutSlice.reducer };
}
