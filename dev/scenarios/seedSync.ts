import { photoSyncDocument } from '../../src/storage/photos/photoDocuments';
import { pendingOperationsDocument } from '../../src/storage/sync/pendingOperations';
import {
  logSyncStateDocument,
  photoSyncStateDocument,
  updateDocument,
} from '../../src/storage/sync/syncDocuments';
import { deviceSettingsChanged } from '../../src/store/device/deviceSettingsSlice';
import { loadSyncSettings } from '../../src/store/sync/syncSettingsThunks';
import type { SeedContext } from './SeedContext';

/** Marks the history as synced without uploading it. Only later changes reach the fake cloud. */
export async function seedSync({ database, dispatch }: SeedContext): Promise<void> {
  await database.transact(async transaction => {
    const times = { lastSyncedAt: transaction.now, lastSentAt: transaction.now };
    transaction.write(photoSyncDocument, { isEnabled: true, wasEverEnabled: true });
    await updateDocument(transaction, logSyncStateDocument, { ...times, hasMerged: true });
    await updateDocument(transaction, photoSyncStateDocument, times);
  });
  // A transaction that writes only the queue schedules no sync.
  await database.transact(transaction =>
    updateDocument(transaction, pendingOperationsDocument, { isLogPushEnabled: true }),
  );
  dispatch(deviceSettingsChanged({ healthSync: true }));
  await dispatch(loadSyncSettings());
}
