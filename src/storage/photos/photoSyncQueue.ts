import {
  createPhotoDelete,
  createPhotoUpload,
  type PhotoOperation,
} from '../../domain/photos/photoOperation';
import type { DocumentReader } from '../database/document';
import type { Transaction } from '../database/transaction';
import { pendingOperationsDocument } from '../sync/pendingOperations';
import { photoSyncDocument } from './photoDocuments';
import { findPhotoSet, readAllPhotoSets, writePhotoSet } from './photoSetRepository';

async function replaceOperations(
  transaction: Transaction,
  isObsolete: (operation: PhotoOperation) => boolean,
  additions: PhotoOperation[],
): Promise<void> {
  const queue = await transaction.read(pendingOperationsDocument);
  const remaining = queue.operations.filter(
    operation => operation.kind === 'logPush' || !isObsolete(operation),
  );
  transaction.write(pendingOperationsDocument, {
    ...queue,
    operations: [...remaining, ...additions],
  });
}

/** Enabling queues every set without a cloud copy. Disabling drops uploads and keeps deletions. */
export async function setPhotoSyncEnabled(
  transaction: Transaction,
  isEnabled: boolean,
): Promise<void> {
  const { wasEverEnabled } = await transaction.read(photoSyncDocument);
  transaction.write(photoSyncDocument, { isEnabled, wasEverEnabled: wasEverEnabled || isEnabled });
  const sets = isEnabled ? await readAllPhotoSets(transaction) : [];
  const uploads = sets.filter(set => !set.cloudRecordId).map(set => createPhotoUpload(set.id));
  await replaceOperations(transaction, ({ kind }) => kind === 'photoUpload', uploads);
}

export async function queuePhotoUpload(transaction: Transaction, setId: string): Promise<void> {
  if ((await transaction.read(photoSyncDocument)).isEnabled) {
    const upload = createPhotoUpload(setId);
    await replaceOperations(transaction, ({ id }) => id === upload.id, [upload]);
  }
}

/** Dequeues the upload and records the cloud copy, unless the set was deleted meanwhile. */
export async function completePhotoUpload(
  transaction: Transaction,
  setId: string,
  cloudRecordId: string,
): Promise<void> {
  await replaceOperations(transaction, ({ id }) => id === createPhotoUpload(setId).id, []);
  const set = await findPhotoSet(transaction, setId);
  if (set) {
    await writePhotoSet(transaction, { ...set, cloudRecordId });
  }
}

/** Replaces the operations on `setId`, or on every set when it is null, with one deletion. */
export async function queuePhotoDelete(
  transaction: Transaction,
  setId: string | null,
  tombstoneIds: string[],
): Promise<void> {
  if (!(await transaction.read(photoSyncDocument)).wasEverEnabled) {
    return;
  }
  const isReplaced = ({ payload }: PhotoOperation): boolean =>
    setId === null || payload.photoSetId === setId;
  const { operations } = await transaction.read(pendingOperationsDocument);
  const queuedIds = operations.flatMap(operation =>
    operation.kind === 'photoDelete' && isReplaced(operation) ? operation.payload.tombstoneIds : [],
  );
  await replaceOperations(transaction, isReplaced, [
    createPhotoDelete(setId, [...queuedIds, ...tombstoneIds]),
  ]);
}

/** Lists the `photoSetId` of each queued deletion. Null means every set. */
export async function listPendingPhotoDeletes(
  reader: DocumentReader,
): Promise<Array<string | null>> {
  const { operations } = await reader.read(pendingOperationsDocument);
  return operations.flatMap(({ kind, payload }) =>
    kind === 'photoDelete' ? [payload.photoSetId] : [],
  );
}
