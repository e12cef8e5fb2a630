import { attemptAsync } from 'es-toolkit';
import { isCloudError } from '../../../services/sync/CloudError';
import type { SyncContext } from '../SyncContext';
import { photoRecoveryDocument, photoSyncStateDocument, updateDocument } from '../syncDocuments';
import { registerDevice } from './deviceRecords';
import { joinPhotoZone } from './joinPhotoZone';
import { isPhotoSyncEnabled } from './photoSyncSettings';
import { pullPhotoDeletions, pullPhotoSets } from './pullPhotos';
import { pushPhotoUploads } from './pushPhotos';
import { fetchVaultRecord } from './vaultRecord';

async function syncWhileDisabled(context: SyncContext): Promise<void> {
  const { database } = context;
  if ((await database.read(photoSyncStateDocument)).isShowOnTVPending) {
    await joinPhotoZone(context, await fetchVaultRecord(context));
  }
  // After a key reset, the other devices wait for this one's deletions.
  if ((await database.read(photoRecoveryDocument)).deviceIds.length > 0) {
    await registerDevice(context, false);
  }
}

/** Pulls deletions before it uploads, so that a deleted set is never sent again. */
export async function syncPhotos(context: SyncContext): Promise<void> {
  const { database } = context;
  if (!(await isPhotoSyncEnabled(database))) {
    await syncWhileDisabled(context);
    return;
  }
  // Fetched first, so that the tombstones of an erase are pulled before its deleted zone stops sync.
  const vault = await fetchVaultRecord(context);
  const { generation } = await database.read(photoSyncStateDocument);
  const isZoneMissing = generation !== null && !vault.remote && !vault.isKeyReset;
  const [registrationError] = await attemptAsync(() => registerDevice(context, !isZoneMissing));
  // A full iCloud must not block a restore.
  if (registrationError && !isCloudError(registrationError, 'quotaExceeded')) {
    throw registrationError;
  }
  await pullPhotoDeletions(context);
  const hasJoined = await joinPhotoZone(context, vault);
  if (hasJoined) {
    await pullPhotoSets(context);
  }
  if (registrationError) {
    throw registrationError;
  }
  if (hasJoined) {
    await pushPhotoUploads(context);
    await database.transact(transaction =>
      updateDocument(transaction, photoSyncStateDocument, { lastSyncedAt: transaction.now }),
    );
  }
}
