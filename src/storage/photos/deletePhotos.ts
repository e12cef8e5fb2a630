import { photoCleanupDocument } from './photoDocuments';
import { deleteDeviceKey } from './photoKeys';
import { readPhotoIndex, removeAllPhotoSets, removePhotoSet } from './photoSetRepository';
import { queuePhotoDelete } from './photoSyncQueue';
import type { VaultContext } from './VaultContext';

/** `cloud`: another device already deleted the cloud copy. */
export type DeletionOrigin = 'local' | 'cloud';

/** Deletes what `photoCleanupDocument` names, then clears it. */
export async function runPendingCleanup({ services, database }: VaultContext): Promise<void> {
  const cleanup = await database.transact(transaction => transaction.read(photoCleanupDocument));
  if (!cleanup) {
    return;
  }
  if (cleanup.scope === 'all') {
    await deleteDeviceKey(services).finally(() => services.photoFileStore.deleteAll());
  } else {
    await services.photoFileStore.deleteSet(cleanup.setId);
  }
  await database.transact(transaction => transaction.write(photoCleanupDocument, null));
}

export async function deletePhotoSet(
  context: VaultContext,
  setId: string,
  origin: DeletionOrigin,
): Promise<void> {
  await context.database.transact(async transaction => {
    const reference = (await readPhotoIndex(transaction)).find(({ id }) => id === setId);
    if (!reference) {
      return;
    }
    await removePhotoSet(transaction, reference);
    transaction.write(photoCleanupDocument, { scope: 'set', setId });
    if (origin === 'local') {
      await queuePhotoDelete(transaction, setId, [setId]);
    }
  });
  await runPendingCleanup(context);
}

export async function eraseAllPhotos(context: VaultContext): Promise<void> {
  await context.database.transact(async transaction => {
    const setIds = (await readPhotoIndex(transaction)).map(({ id }) => id);
    await removeAllPhotoSets(transaction);
    await queuePhotoDelete(transaction, null, setIds);
    transaction.write(photoCleanupDocument, { scope: 'all' });
  });
  await runPendingCleanup(context);
}
