import type { SyncContext } from '../SyncContext';
import { photoSyncStateDocument, updateDocument } from '../syncDocuments';
import { isPhotoSyncEnabled } from './photoSyncSettings';
import { pullPhotoDeletions, pullPhotoSets } from './pullPhotos';
import { pushPhotoUploads } from './pushPhotos';
import { fetchVaultRecord, syncVaultRecord } from './vaultRecord';

/** Pulls deletions before it uploads, so that a deleted set is never sent again. */
export async function syncPhotos(context: SyncContext): Promise<void> {
  const { database } = context;
  if (!(await isPhotoSyncEnabled(database))) {
    if ((await database.read(photoSyncStateDocument)).isShowOnTVPending) {
      await syncVaultRecord(context, await fetchVaultRecord(context));
    }
    return;
  }
  // Fetched first, so that the tombstones of an erase are pulled before its deleted zone stops sync.
  const vaultRecord = await fetchVaultRecord(context);
  await pullPhotoDeletions(context);
  await syncVaultRecord(context, vaultRecord);
  if (await isPhotoSyncEnabled(database)) {
    await pullPhotoSets(context);
    await pushPhotoUploads(context);
    await database.transact(transaction =>
      updateDocument(transaction, photoSyncStateDocument, { lastSyncedAt: transaction.now }),
    );
  }
}
