import { toLocalDate } from '../../domain/calendar/localDate';
import { exportRawValues } from '../../storage/database/recovery';
import { StorageReadError } from '../../storage/database/storageErrors';
import { loadLog } from '../log/logThunks';
import type { AppThunk } from '../types';
import { loadActiveWorkout } from '../workout/loadActiveWorkout';
import { storageApi } from './storageApi';
import { appLaunched, readFailed, readFailureCleared, selectIsLaunched } from './storageSlice';

/** Loads what the first screen needs. An unreadable key leads to the recovery screen. */
export function launchApp(): AppThunk {
  return async (dispatch, _getState, { persistence }) => {
    try {
      await Promise.all([dispatch(loadLog()), dispatch(loadActiveWorkout())]);
      await persistence.start();
      dispatch(appLaunched());
    } catch (error) {
      if (!(error instanceof StorageReadError)) {
        throw error;
      }
      dispatch(readFailed(error.failure));
    }
  };
}

/** Repeats the launch if it failed, and otherwise the reads of the open screens. */
export function retryReads(): AppThunk {
  return async (dispatch, getState) => {
    if (selectIsLaunched(getState())) {
      dispatch(readFailureCleared());
      dispatch(storageApi.util.invalidateTags(['Key']));
    } else {
      await dispatch(launchApp());
    }
  };
}

export function quarantineKey(key: string): AppThunk {
  return async (dispatch, _getState, { database }) => {
    await database.quarantineKey(key);
    await dispatch(retryReads());
  };
}

export function shareRawValues(): AppThunk {
  return async (_dispatch, _getState, { services }) => {
    await services.fileSharing.shareTextFile({
      name: `ironsage-raw-${toLocalDate(services.clock.now())}.json`,
      mimeType: 'application/json',
      content: await exportRawValues(services.keyValueStore),
    });
  };
}

/** Saves the persisted slices now. `selectFailedSettingsSaveCount` reports a failure. */
export function flushSettings(): AppThunk {
  return (_dispatch, _getState, { persistence }) => persistence.flush();
}
