import { channelStateSchema, type StoredChannelStatus } from '../../domain/sync/syncStatus';
import type { DocumentReader } from '../database/document';
import type { Transaction } from '../database/transaction';
import { photoSyncDocument } from '../photos/photoDocuments';
import { setLogSyncEnabled } from './log/logQueue';
import { pendingOperationsDocument } from './pendingOperations';
import {
  logSyncStateDocument,
  photoSyncStateDocument,
  syncAccountDocument,
  updateDocument,
} from './syncDocuments';

export interface StoredSyncState {
  log: StoredChannelStatus & { hasMerged: boolean; pulledRecordCount: number };
  photos: StoredChannelStatus & { showOnTV: boolean };
}

export async function readSyncState(reader: DocumentReader): Promise<StoredSyncState> {
  const [{ isLogPushEnabled, operations }, photoSync, log, photos] = await Promise.all([
    reader.read(pendingOperationsDocument),
    reader.read(photoSyncDocument),
    reader.read(logSyncStateDocument),
    reader.read(photoSyncStateDocument),
  ]);
  return {
    log: {
      ...channelStateSchema.parse(log),
      isEnabled: isLogPushEnabled,
      hasPendingChanges: operations.some(({ kind }) => kind === 'logPush'),
      hasMerged: log.hasMerged,
      pulledRecordCount: log.pulledRecordCount,
    },
    photos: {
      ...channelStateSchema.parse(photos),
      isEnabled: photoSync.isEnabled,
      hasPendingChanges:
        photos.isShowOnTVPending || operations.some(({ kind }) => kind !== 'logPush'),
      showOnTV: photos.showOnTV,
    },
  };
}

/** Increments `attempts` on every pending operation and returns the highest count. */
export async function recordFailedAttempt(transaction: Transaction): Promise<number> {
  const queue = await transaction.read(pendingOperationsDocument);
  const operations = queue.operations.map(operation => ({
    ...operation,
    attempts: operation.attempts + 1,
  }));
  transaction.write(pendingOperationsDocument, { ...queue, operations });
  return Math.max(0, ...operations.map(({ attempts }) => attempts));
}

/** Discards the previous account's tokens and operations. Photo sync turns off. */
export async function unbindAccount(transaction: Transaction): Promise<void> {
  const { log, photos } = await readSyncState(transaction);
  transaction.write(syncAccountDocument, null);
  transaction.write(pendingOperationsDocument, pendingOperationsDocument.defaultValue);
  transaction.write(photoSyncDocument, photoSyncDocument.defaultValue);
  transaction.write(photoSyncStateDocument, {
    ...photoSyncStateDocument.defaultValue,
    lastSentAt: photos.lastSentAt,
  });
  await updateDocument(transaction, logSyncStateDocument, { hasMerged: false, lastSyncedAt: null });
  await setLogSyncEnabled(transaction, log.isEnabled);
}
