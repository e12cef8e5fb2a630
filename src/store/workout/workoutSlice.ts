import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ActiveWorkout } from '../../domain/workout/activeWorkout';

export interface WorkoutState {
  /** Mirrors the committed value of `activeSession`. */
  active: ActiveWorkout | null;
}

const initialState: WorkoutState = { active: null };

export const workoutSlice = createSlice({
  name: 'workout',
  initialState,
  reducers: {
    activeWorkoutChanged(state, action: PayloadAction<ActiveWorkout | null>) {
      // Immer does not traverse a frozen value.
      state.active = Object.freeze(action.payload);
    },
  },
  selectors: {
    selectActiveWorkout: state => state.active,
  },
});

export const { activeWorkoutChanged } = workoutSlice.actions;
export const { selectActiveWorkout } = workoutSlice.selectors;
