import { z } from 'zod';
import type { StoredRecord } from '../../domain/record/storedRecord';
import { pendingOperationSchema, type PendingOperation } from '../../domain/sync/pendingOperation';
import { defineDocument } from '../database/document';
import type { Transaction } from '../database/transaction';
import type { Collection } from '../records/collection';
import type { RecordVersion } from '../records/recordVersions';

export const pendingOperationsDocument = defineDocument(
  'pendingOperations',
  z.object({
    /** False while log sync is off, so that the queue does not grow. Enabling it queues every key. */
    isLogPushEnabled: z.boolean(),
    operations: z.array(pendingOperationSchema),
  }),
  { isLogPushEnabled: false, operations: [] },
);

/** Adds or extends the `logPush` of each key that holds one of `versions`. */
export async function queueLogPush<T extends StoredRecord>(
  transaction: Transaction,
  collection: Collection<T>,
  versions: Array<Pick<RecordVersion<T>, 'month' | 'updatedAt'>>,
): Promise<void> {
  const queue = await transaction.read(pendingOperationsDocument);
  if (!queue.isLogPushEnabled || versions.length === 0) {
    return;
  }
  const operations = new Map(queue.operations.map(operation => [operation.id, operation]));
  for (const { month, updatedAt } of versions) {
    const id = collection.getDocument(month).key;
    const queued = operations.get(id);
    const previous = queued?.kind === 'logPush' ? queued.payload : undefined;
    const payload = {
      collection: collection.name,
      month,
      changedSince: Math.min(updatedAt, previous?.changedSince ?? Infinity),
    };
    operations.set(id, { id, kind: 'logPush', payload, attempts: queued?.attempts ?? 0 });
  }
  transaction.write(pendingOperationsDocument, { ...queue, operations: [...operations.values()] });
}

export async function removeOperations(
  transaction: Transaction,
  isCompleted: (operation: PendingOperation) => boolean,
): Promise<void> {
  const queue = await transaction.read(pendingOperationsDocument);
  const operations = queue.operations.filter(operation => !isCompleted(operation));
  transaction.write(pendingOperationsDocument, { ...queue, operations });
}
