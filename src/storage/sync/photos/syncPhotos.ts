import type { SyncContext } from '../SyncContext';
import { photoSyncStateDocument, updateDocument } from '../syncDocuments';
import { isPhotoSyncEnabled } from './photoSyncSettings';
import { pullPhotoDeletions, pullPhotoSets } from './pullPhotos';
import { pushPhotoUploads } from './pushPhotos';
import { syncVaultRecord } from './vaultRecord';

/** Pulls deletions before it uploads, so that a deleted set is never sent again. */
export async function syncPhotos(context: SyncContext): Promise<void> {
  const { database } = context;
  if (!(await isPhotoSyncEnabled(database))) {
    if ((await database.read(photoSyncStateDocument)).isShowOnTVPending) {
      await syncVaultRecord(context);
    }
    return;
  }
  await pullPhotoDeletions(context);
  await syncVaultRecord(context);
  if (await isPhotoSyncEnabled(database)) {
    await pullPhotoSets(context);
    await pushPhotoUploads(context);
    await database.transact(transaction =>
      updateDocument(transaction, photoSyncStateDocument, { lastSyncedAt: transaction.now }),
    );
  }
}
