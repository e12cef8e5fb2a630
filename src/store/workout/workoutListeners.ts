import { createSelector } from '@reduxjs/toolkit';
import { isEqual } from 'es-toolkit';
import type { ActiveWorkout } from '../../domain/workout/activeWorkout';
import { describeNextSet } from '../../domain/workout/describeWorkout';
import type { RestNotification } from '../../services/device/Notifications';
import { activeSessionDocument } from '../../storage/workout/workoutDocuments';
import { selectDeviceSettings } from '../device/deviceSettingsSlice';
import { selectUnits } from '../log/logSelectors';
import { appLaunched, selectIsLaunched } from '../persistence/storageSlice';
import type { StartListening } from '../types';
import { activeWorkoutChanged, selectActiveWorkout } from './workoutSlice';

const selectRestNotification = createSelector(
  [selectIsLaunched, selectActiveWorkout, selectUnits, selectDeviceSettings],
  (isLaunched, workout, units, { sound }): RestNotification | null =>
    isLaunched && workout?.rest
      ? { endsAt: workout.rest.endsAt, body: describeNextSet(workout, units), hasSound: sound }
      : null,
);

export function registerWorkoutListeners(startListening: StartListening): void {
  startListening({
    actionCreator: appLaunched,
    effect: (_action, { dispatch, extra }) => {
      // This runs before the next transaction starts, so a transaction can read the slice.
      extra.database.subscribeToWrites(values => {
        const workout = values.get(activeSessionDocument.key) as ActiveWorkout | null | undefined;
        if (workout !== undefined) {
          dispatch(activeWorkoutChanged(workout));
        }
      });
    },
  });

  startListening({
    predicate: (_action, state, previousState) =>
      !isEqual(selectRestNotification(previousState), selectRestNotification(state)),
    effect: async (_action, { getState, extra }) => {
      const { notifications, clock } = extra.services;
      const notification = selectRestNotification(getState());
      await (notification && notification.endsAt > clock.now()
        ? notifications.showRestTimer(notification)
        : notifications.cancelRestTimer());
    },
  });
}
