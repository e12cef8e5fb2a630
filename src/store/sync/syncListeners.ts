import { isAnyOf, type UnknownAction } from '@reduxjs/toolkit';
import { pendingOperationsDocument } from '../../storage/sync/pendingOperations';
import { connectivityChanged, lifecycleChanged } from '../device/deviceStatusSlice';
import { appLaunched, selectIsLaunched, storageKeysWritten } from '../persistence/storageSlice';
import type { StartListening } from '../types';
import { runSync } from './runSync';
import { selectSync, syncRequested, syncSettled } from './syncSlice';

const EDIT_DEBOUNCE_MS = 3000;

/** An edit writes the queue with its record. Sync's own bookkeeping writes the queue alone. */
function isQueuedEdit(action: UnknownAction): boolean {
  return (
    storageKeysWritten.match(action) &&
    action.payload.length > 1 &&
    action.payload.includes(pendingOperationsDocument.key)
  );
}

function isSyncTrigger(action: UnknownAction): boolean {
  return (
    isQueuedEdit(action) ||
    (connectivityChanged.match(action) && action.payload) ||
    (lifecycleChanged.match(action) && action.payload !== 'inactive') ||
    isAnyOf(appLaunched, syncRequested)(action)
  );
}

export function registerSyncListeners(startListening: StartListening): void {
  startListening({
    actionCreator: appLaunched,
    effect: (_action, { dispatch, extra }) => {
      extra.services.cloudStore.subscribeToAccountChanges(() => dispatch(syncRequested()));
    },
  });

  // Each trigger replaces the timer of the previous one. A sync in flight runs to its end.
  startListening({
    predicate: (action, state) => isSyncTrigger(action) && selectIsLaunched(state),
    effect: async (
      action,
      { cancelActiveListeners, condition, delay, dispatch, getState, pause },
    ) => {
      cancelActiveListeners();
      if (isQueuedEdit(action)) {
        await delay(EDIT_DEBOUNCE_MS);
      }
      if (selectSync(getState()).isSyncing) {
        await condition(syncSettled.match);
      }
      let delayMs = await pause(dispatch(runSync()));
      while (delayMs !== null) {
        await delay(delayMs);
        delayMs = await pause(dispatch(runSync()));
      }
    },
  });
}
