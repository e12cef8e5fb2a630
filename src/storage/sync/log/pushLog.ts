import { isEqual, keyBy } from 'es-toolkit';
import { isNewerVersion } from '../../../domain/sync/isNewerVersion';
import { CLOUD_BATCH_SIZE, type RecordSave } from '../../../services/sync/CloudStore';
import { requestInBatches } from '../../../services/sync/requestInBatches';
import type { Transaction } from '../../database/transaction';
import { assertRecordTransferAllowed } from '../bulkTransfer';
import { removeOperations } from '../pendingOperations';
import { verifyAccount } from '../syncAccount';
import type { SyncContext } from '../SyncContext';
import { logSyncStateDocument, updateDocument } from '../syncDocuments';
import { isLogSyncEnabled, listLogPushes, readQueuedVersions } from './logQueue';
import { decodeLogRecord, encodeLogRecord, getRecordName, type LogVersion } from './logRecords';

/** The versions to push, by operation id. */
type PushBatch = Map<string, LogVersion[]>;

async function readNextBatch(context: SyncContext, transaction: Transaction): Promise<PushBatch> {
  const batch: PushBatch = new Map();
  let versionCount = 0;
  for (const operation of await listLogPushes(transaction)) {
    const versions = await readQueuedVersions(transaction, operation);
    versionCount += versions.length;
    assertRecordTransferAllowed(context, versionCount);
    if (batch.size > 0 && versionCount > CLOUD_BATCH_SIZE) {
      break;
    }
    batch.set(operation.id, versions);
  }
  return batch;
}

/** Saves the versions that outrank their cloud copies. A pull replaces the others. */
async function pushVersions(context: SyncContext, versions: LogVersion[]): Promise<void> {
  const { cloudStore } = context.services;
  const remoteRecords = keyBy(
    await cloudStore.fetchRecords('log', versions.map(getRecordName)),
    ({ name }) => name,
  );
  const saves = versions.flatMap((version): RecordSave[] => {
    const record = encodeLogRecord(version);
    const remoteRecord = remoteRecords[record.name];
    const remote = remoteRecord && decodeLogRecord(remoteRecord);
    const shouldSave = remote?.status !== 'newerFormat' && isNewerVersion(version, remote?.version);
    return shouldSave ? [{ ...record, changeTag: remoteRecord?.changeTag }] : [];
  });
  await verifyAccount(context);
  if (saves.length > 0 && (await isLogSyncEnabled(context.database))) {
    await context.database.transact(transaction =>
      updateDocument(transaction, logSyncStateDocument, { lastSentAt: transaction.now }),
    );
    await cloudStore.saveRecords('log', saves, 'ifUnchanged');
  }
}

/** Dequeues the operations of `batch` whose records did not change during the push. */
async function completeBatch(transaction: Transaction, batch: PushBatch): Promise<void> {
  const completedIds = new Set<string>();
  for (const operation of await listLogPushes(transaction)) {
    const pushedVersions = batch.get(operation.id);
    if (
      pushedVersions &&
      isEqual(pushedVersions, await readQueuedVersions(transaction, operation))
    ) {
      completedIds.add(operation.id);
    }
  }
  await removeOperations(transaction, ({ id }) => completedIds.has(id));
}

export async function pushLog(context: SyncContext): Promise<void> {
  const { database } = context;
  const readBatch = (): Promise<PushBatch> =>
    database.transact(transaction => readNextBatch(context, transaction));
  let batch = await readBatch();
  while (batch.size > 0) {
    await requestInBatches([...batch.values()].flat(), versions => pushVersions(context, versions));
    await database.transact(transaction => completeBatch(transaction, batch));
    batch = await readBatch();
  }
}
