import type { StoredRecord, Unsaved } from '../../domain/record/storedRecord';
import type { Transaction } from '../database/transaction';
import { queueLogPush } from '../sync/pendingOperations';
import type { Collection } from './collection';
import { findVersions, putVersions, type RecordVersion } from './recordVersions';

async function writeLocalChanges<T extends StoredRecord>(
  transaction: Transaction,
  collection: Collection<T>,
  records: Array<Unsaved<T>>,
  change: 'save' | 'delete',
): Promise<void> {
  const changes = records.map(record => ({
    id: record.id,
    month: collection.getMonth?.(record) ?? null,
    record,
  }));
  const storedVersions = await findVersions(transaction, collection, changes);
  const versions = changes.map(({ id, month, record }): RecordVersion<T> => {
    // A write must outrank the version it replaces even when the clock has moved back.
    const updatedAt = Math.max(transaction.now, (storedVersions.get(id)?.updatedAt ?? 0) + 1);
    // An invalid record would make its whole key unreadable, so it fails the transaction instead.
    const savedRecord =
      change === 'save' ? collection.schema.parse({ ...record, updatedAt }) : null;
    return { id, month, updatedAt, record: savedRecord };
  });
  await putVersions(transaction, collection, versions);
  await queueLogPush(transaction, collection, versions);
}

/** Inserts or replaces `records`, assigns their `updatedAt` and queues them for sync. */
export function saveRecords<T extends StoredRecord>(
  transaction: Transaction,
  collection: Collection<T>,
  records: Array<Unsaved<T>>,
): Promise<void> {
  return writeLocalChanges(transaction, collection, records, 'save');
}

/** Replaces `records` with tombstones and queues those for sync. Saving them again undoes it. */
export function deleteRecords<T extends StoredRecord>(
  transaction: Transaction,
  collection: Collection<T>,
  records: Array<Unsaved<T>>,
): Promise<void> {
  return writeLocalChanges(transaction, collection, records, 'delete');
}
