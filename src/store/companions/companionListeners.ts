import { createAction, isAnyOf } from '@reduxjs/toolkit';
import { StorageWriteError } from '../../storage/database/storageErrors';
import { lifecycleChanged } from '../device/deviceStatusSlice';
import { selectTrainingContext } from '../log/logSelectors';
import { appLaunched, selectIsLaunched } from '../persistence/storageSlice';
import { selectSchedule } from '../schedule/scheduleSelectors';
import type { StartListening } from '../types';
import { activeWorkoutChanged } from '../workout/workoutSlice';
import { debounceInForeground } from './debounceInForeground';
import { registerLiveSessionListener } from './liveSessionListener';
import { processInbox } from './processInbox';
import { publishSchedule, publishWorkout, selectWorkoutSnapshot } from './publishSnapshots';

/** Lets Today or the Summary render before two weeks of targets are computed. */
const SCHEDULE_DEBOUNCE_MS = 300;
const INBOX_RETRY_DELAY_MS = 10_000;

const inboxChanged = createAction('companions/inboxChanged');
const isInboxTrigger = isAnyOf(appLaunched, lifecycleChanged, inboxChanged);
const isScheduleTrigger = isAnyOf(appLaunched, lifecycleChanged);

function registerSnapshotListeners(startListening: StartListening): void {
  startListening({
    predicate: (action, state, previousState) =>
      selectIsLaunched(state) &&
      (appLaunched.match(action) ||
        selectWorkoutSnapshot(previousState) !== selectWorkoutSnapshot(state)),
    effect: (_action, { dispatch }) => dispatch(publishWorkout()),
  });

  startListening({
    predicate: (action, state, previousState) =>
      selectIsLaunched(state) &&
      (isScheduleTrigger(action) ||
        selectSchedule(previousState) !== selectSchedule(state) ||
        selectTrainingContext(previousState) !== selectTrainingContext(state)),
    effect: async (_action, listener) => {
      await debounceInForeground(listener, SCHEDULE_DEBOUNCE_MS);
      await listener.dispatch(publishSchedule());
    },
  });
}

function registerInboxListeners(startListening: StartListening): void {
  startListening({
    actionCreator: appLaunched,
    effect: (_action, { dispatch, extra }) =>
      extra.services.companionBridge.subscribeToInbox(() => dispatch(inboxChanged())),
  });

  startListening({
    predicate: (action, state) =>
      selectIsLaunched(state) &&
      // The end of a workout releases the events that were deferred behind it.
      ((activeWorkoutChanged.match(action) && action.payload === null) || isInboxTrigger(action)),
    effect: async (_action, { cancelActiveListeners, delay, dispatch }) => {
      cancelActiveListeners();
      try {
        await dispatch(processInbox());
      } catch (error) {
        if (!(error instanceof StorageWriteError)) {
          throw error;
        }
        await delay(INBOX_RETRY_DELAY_MS);
        dispatch(inboxChanged());
      }
    },
  });
}

export function registerCompanionListeners(startListening: StartListening): void {
  registerSnapshotListeners(startListening);
  registerInboxListeners(startListening);
  registerLiveSessionListener(startListening);
}
