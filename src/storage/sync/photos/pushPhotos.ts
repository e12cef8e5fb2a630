import { attemptAsync, isEqual, uniq } from 'es-toolkit';
import { catchMissingZone, isCloudError } from '../../../services/sync/CloudError';
import { requestInBatches } from '../../../services/sync/requestInBatches';
import { requestInZone } from '../../../services/sync/requestInZone';
import type { DocumentReader } from '../../database/document';
import { completePhotoUpload } from '../../photos/photoSyncQueue';
import { assertBulkTransferAllowed } from '../bulkTransfer';
import { pendingOperationsDocument, removeOperations } from '../pendingOperations';
import { verifyAccount } from '../syncAccount';
import type { SyncContext } from '../SyncContext';
import { photoSyncStateDocument, updateDocument } from '../syncDocuments';
import { encodePhotoRecord } from './photoRecords';
import { isPhotoSyncEnabled, restartPhotoSync } from './photoSyncSettings';

function saveTombstones(context: SyncContext, setIds: string[]): Promise<void> {
  const { cloudStore } = context.services;
  // CloudKit rejects a request that names a record twice.
  const tombstones = uniq(setIds).map(name => ({ name, payload: '{}' }));
  return requestInBatches(tombstones, async batch => {
    await verifyAccount(context);
    await requestInZone(cloudStore, 'photoTombstones', () =>
      cloudStore.saveRecords('photoTombstones', batch, 'overwrite'),
    );
  });
}

/**
 * Saves the tombstones first, because a device that finds the zone deleted stops pulling them. A
 * full iCloud accepts them only after the deletions have freed space.
 */
export async function pushPhotoDeletions(context: SyncContext): Promise<void> {
  const { database, services } = context;
  const { cloudStore } = services;
  const { operations } = await database.read(pendingOperationsDocument);
  const deletions = operations.filter(operation => operation.kind === 'photoDelete');
  if (deletions.length === 0) {
    return;
  }
  const tombstoneIds = deletions.flatMap(({ payload }) => payload.tombstoneIds);
  const [tombstoneError] = await attemptAsync(() => saveTombstones(context, tombstoneIds));
  if (tombstoneError && !isCloudError(tombstoneError, 'quotaExceeded')) {
    throw tombstoneError;
  }
  for (const { photoSetId } of deletions.map(({ payload }) => payload)) {
    await verifyAccount(context);
    await catchMissingZone(
      photoSetId ? cloudStore.deleteRecord('photos', photoSetId) : cloudStore.deleteZone('photos'),
    );
  }
  if (tombstoneError) {
    await saveTombstones(context, tombstoneIds);
  }
  await database.transact(async transaction => {
    await removeOperations(transaction, operation =>
      deletions.some(deletion => isEqual(operation, deletion)),
    );
    if (deletions.some(({ payload }) => payload.photoSetId === null)) {
      await restartPhotoSync(transaction, await isPhotoSyncEnabled(transaction));
    }
  });
}

async function isQueued(reader: DocumentReader, operationId: string): Promise<boolean> {
  return (await reader.read(pendingOperationsDocument)).operations.some(
    ({ id }) => id === operationId,
  );
}

/** Resolves whether the set has a cloud copy afterwards. */
async function uploadSet(
  context: SyncContext,
  setId: string,
  operationId: string,
): Promise<boolean> {
  const { cloudStore } = context.services;
  if ((await cloudStore.fetchRecords('photos', [setId])).length > 0) {
    return true;
  }
  assertBulkTransferAllowed(context);
  const set = await context.photoVault.exportSet(setId);
  await verifyAccount(context);
  if (!set || !(await isQueued(context.database, operationId))) {
    return false;
  }
  await context.database.transact(transaction =>
    updateDocument(transaction, photoSyncStateDocument, { lastSentAt: transaction.now }),
  );
  await cloudStore.saveRecords('photos', [encodePhotoRecord(set)], 'ifUnchanged');
  return true;
}

export async function pushPhotoUploads(context: SyncContext): Promise<void> {
  const { database } = context;
  const { operations } = await database.read(pendingOperationsDocument);
  for (const upload of operations.filter(operation => operation.kind === 'photoUpload')) {
    // Turning sync off drops the remaining uploads while this loop runs.
    if (await isQueued(database, upload.id)) {
      const { photoSetId } = upload.payload;
      const hasCloudCopy = await uploadSet(context, photoSetId, upload.id);
      await database.transact(transaction =>
        hasCloudCopy
          ? completePhotoUpload(transaction, photoSetId, photoSetId)
          : removeOperations(transaction, ({ id }) => id === upload.id),
      );
    }
  }
}
