import { sortBy } from 'es-toolkit';
import type { LogPush } from '../../../domain/sync/pendingOperation';
import { filterKeySuffixes, type DocumentReader } from '../../database/document';
import type { Transaction } from '../../database/transaction';
import { readVersions } from '../../records/recordVersions';
import { pendingOperationsDocument, queueLogPush } from '../pendingOperations';
import { logSyncStateDocument, updateDocument } from '../syncDocuments';
import { LOG_COLLECTIONS, type LogVersion } from './logRecords';

export async function isLogSyncEnabled(reader: DocumentReader): Promise<boolean> {
  return (await reader.read(pendingOperationsDocument)).isLogPushEnabled;
}

/** Drops the token and queues every key, so that the next sync compares every record. */
export async function restartLogSync(transaction: Transaction): Promise<void> {
  await updateDocument(transaction, logSyncStateDocument, {
    token: null,
    outdatedFormatVersion: null,
    wasZoneDeleted: false,
  });
  const keys = await transaction.listKeys();
  for (const collection of LOG_COLLECTIONS) {
    const months = keys.includes(collection.name)
      ? [null]
      : filterKeySuffixes(keys, collection.name);
    await queueLogPush(
      transaction,
      collection,
      months.map(month => ({ month, updatedAt: 0 })),
    );
  }
}

export async function setLogSyncEnabled(
  transaction: Transaction,
  isEnabled: boolean,
): Promise<void> {
  const { operations } = await transaction.read(pendingOperationsDocument);
  transaction.write(pendingOperationsDocument, {
    isLogPushEnabled: isEnabled,
    operations: operations.filter(({ kind }) => kind !== 'logPush'),
  });
  await restartLogSync(transaction);
}

/** Lists the queued pushes in the order of `LOG_COLLECTIONS`. */
export async function listLogPushes(reader: DocumentReader): Promise<LogPush[]> {
  const { operations } = await reader.read(pendingOperationsDocument);
  return sortBy(
    operations.filter(operation => operation.kind === 'logPush'),
    [({ payload }) => LOG_COLLECTIONS.findIndex(({ name }) => name === payload.collection)],
  );
}

export async function readQueuedVersions(
  reader: DocumentReader,
  { payload }: LogPush,
): Promise<LogVersion[]> {
  const collection = LOG_COLLECTIONS.find(({ name }) => name === payload.collection);
  if (!collection) {
    throw new Error(`payload.collection must name a collection; received "${payload.collection}"`);
  }
  return (await readVersions(reader, collection, payload.month))
    .filter(({ updatedAt }) => updatedAt >= payload.changedSince)
    .map(version => ({ ...version, collection }));
}
