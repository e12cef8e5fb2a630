import type { TransactionBody } from '../../storage/database/database';
import { setLogSyncEnabled } from '../../storage/sync/log/logQueue';
import {
  isPhotoSyncEnabled,
  queueShowOnTV,
  restartPhotoSync,
  stopPhotoSync,
  type CloudCopiesAction,
} from '../../storage/sync/photos/photoSyncSettings';
import { photoSyncStateDocument, updateDocument } from '../../storage/sync/syncDocuments';
import { readSyncState, unbindAccount, type StoredSyncState } from '../../storage/sync/syncState';
import { deviceSettingsChanged } from '../device/deviceSettingsSlice';
import type { AppThunk } from '../types';
import { logSyncToggled, syncRequested } from './syncSlice';

/** The sync switches are stored with their queue. This copies them into the device settings. */
export function loadSyncSettings(): AppThunk<Promise<StoredSyncState>> {
  return async (dispatch, _getState, { database }) => {
    const { log, photos } = await database.transact(readSyncState);
    dispatch(
      deviceSettingsChanged({
        logSync: log.isEnabled,
        photoSync: photos.isEnabled,
        showOnTV: photos.showOnTV,
      }),
    );
    return { log, photos };
  };
}

function changeSyncSettings(change: TransactionBody<void>): AppThunk {
  return async (dispatch, _getState, { database }) => {
    await database.transact(change);
    await dispatch(loadSyncSettings());
    dispatch(syncRequested());
  };
}

export function setLogSync(isEnabled: boolean): AppThunk {
  return async dispatch => {
    await dispatch(changeSyncSettings(transaction => setLogSyncEnabled(transaction, isEnabled)));
    dispatch(logSyncToggled(isEnabled));
  };
}

export function enablePhotoSync(): AppThunk {
  return changeSyncSettings(transaction => restartPhotoSync(transaction, true));
}

export function dismissPhotoZoneDeletion(): AppThunk {
  return changeSyncSettings(transaction =>
    updateDocument(transaction, photoSyncStateDocument, { wasZoneDeleted: false }),
  );
}

export function disablePhotoSync(cloudCopiesAction: CloudCopiesAction): AppThunk {
  return changeSyncSettings(transaction => stopPhotoSync(transaction, cloudCopiesAction));
}

export function setShowOnTV(isEnabled: boolean): AppThunk {
  return changeSyncSettings(async transaction =>
    queueShowOnTV(transaction, isEnabled && (await isPhotoSyncEnabled(transaction))),
  );
}

export function switchToCurrentAccount(): AppThunk {
  return changeSyncSettings(unbindAccount);
}
