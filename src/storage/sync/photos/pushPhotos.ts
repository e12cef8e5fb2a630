import { isEqual } from 'es-toolkit';
import { catchMissingZone } from '../../../services/sync/CloudError';
import type { CloudStore } from '../../../services/sync/CloudStore';
import { requestInBatches } from '../../../services/sync/requestInBatches';
import { requestInZone } from '../../../services/sync/requestInZone';
import type { DocumentReader } from '../../database/document';
import { completePhotoUpload } from '../../photos/photoSyncQueue';
import { pendingOperationsDocument, removeOperations } from '../pendingOperations';
import { verifyAccount } from '../syncAccount';
import type { SyncContext } from '../SyncContext';
import { photoSyncStateDocument, updateDocument } from '../syncDocuments';
import { encodePhotoRecord } from './photoRecords';
import { isPhotoSyncEnabled, restartPhotoSync } from './photoSyncSettings';

function saveTombstones(cloudStore: CloudStore, setIds: string[]): Promise<void> {
  const tombstones = setIds.map(name => ({ name, payload: '{}' }));
  return requestInBatches(tombstones, batch =>
    requestInZone(cloudStore, 'photoTombstones', () =>
      cloudStore.saveRecords('photoTombstones', batch, 'overwrite'),
    ),
  );
}

/** Deletes before it saves tombstones, because a full iCloud accepts no new record. */
export async function pushPhotoDeletions(context: SyncContext): Promise<void> {
  const { database, services } = context;
  const { cloudStore } = services;
  const { operations } = await database.read(pendingOperationsDocument);
  for (const deletion of operations.filter(operation => operation.kind === 'photoDelete')) {
    const { photoSetId, tombstoneIds } = deletion.payload;
    await verifyAccount(context);
    await catchMissingZone(
      photoSetId ? cloudStore.deleteRecord('photos', photoSetId) : cloudStore.deleteZone('photos'),
    );
    await saveTombstones(cloudStore, tombstoneIds);
    await database.transact(async transaction => {
      await removeOperations(transaction, operation => isEqual(operation, deletion));
      if (photoSetId === null) {
        await restartPhotoSync(transaction, await isPhotoSyncEnabled(transaction));
      }
    });
  }
}

/** Resolves false when the set has no cloud copy and this device cannot open it. */
async function uploadSet(context: SyncContext, setId: string): Promise<boolean> {
  const { cloudStore } = context.services;
  const [cloudCopy] = await cloudStore.fetchRecords('photos', [setId]);
  const set = cloudCopy ? null : await context.photoVault.exportSet(setId);
  if (set) {
    await verifyAccount(context);
    await context.database.transact(transaction =>
      updateDocument(transaction, photoSyncStateDocument, { lastSentAt: transaction.now }),
    );
    await cloudStore.saveRecords('photos', [encodePhotoRecord(set)], 'ifUnchanged');
  }
  return Boolean(cloudCopy ?? set);
}

async function isQueued(reader: DocumentReader, operationId: string): Promise<boolean> {
  return (await reader.read(pendingOperationsDocument)).operations.some(
    ({ id }) => id === operationId,
  );
}

export async function pushPhotoUploads(context: SyncContext): Promise<void> {
  const { database } = context;
  const { operations } = await database.read(pendingOperationsDocument);
  for (const upload of operations.filter(operation => operation.kind === 'photoUpload')) {
    // Turning sync off drops the remaining uploads while this loop runs.
    if (await isQueued(database, upload.id)) {
      const { photoSetId } = upload.payload;
      const hasCloudCopy = await uploadSet(context, photoSetId);
      await database.transact(transaction =>
        hasCloudCopy
          ? completePhotoUpload(transaction, photoSetId, photoSetId)
          : removeOperations(transaction, ({ id }) => id === upload.id),
      );
    }
  }
}
