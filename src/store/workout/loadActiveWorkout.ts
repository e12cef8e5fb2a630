import { activeSessionDocument } from '../../storage/workout/workoutDocuments';
import type { AppThunk } from '../types';
import { activeWorkoutChanged } from './workoutSlice';

export function loadActiveWorkout(): AppThunk {
  return async (dispatch, _getState, { database }) => {
    dispatch(activeWorkoutChanged(await database.read(activeSessionDocument)));
  };
}
