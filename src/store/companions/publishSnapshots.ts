import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { toLocalDate } from '../../domain/calendar/localDate';
import { buildScheduleSnapshot } from '../../domain/companions/scheduleSnapshot';
import { serializeSnapshot } from '../../domain/companions/snapshots';
import {
  buildExerciseSnapshot,
  buildWorkoutSnapshot,
} from '../../domain/companions/workoutSnapshot';
import { selectMovementLibrary, selectTrainingContext, selectUnits } from '../log/logSelectors';
import { selectSchedule } from '../schedule/scheduleSelectors';
import type { AppThunk } from '../types';
import { selectActiveWorkout } from '../workout/workoutSlice';

// Logging a set changes one exercise, so only that one is formatted again.
const getExerciseSnapshot = weakMapMemoize(buildExerciseSnapshot);

export const selectWorkoutSnapshot = createSelector(
  [selectActiveWorkout, selectMovementLibrary, selectUnits],
  (workout, movements, units) =>
    workout &&
    buildWorkoutSnapshot(workout, exercise => getExerciseSnapshot(exercise, movements, units)),
);

export function publishWorkout(): AppThunk {
  return (_dispatch, getState, { services }) =>
    services.companionBridge.publishWorkout(serializeSnapshot(selectWorkoutSnapshot(getState())));
}

export function publishSchedule(): AppThunk {
  return (_dispatch, getState, { services: { companionBridge, clock } }) => {
    const state = getState();
    const today = toLocalDate(clock.now());
    const snapshot = buildScheduleSnapshot(
      selectSchedule(state),
      selectTrainingContext(state),
      today,
    );
    return companionBridge.publishSchedule(serializeSnapshot(snapshot));
  };
}
