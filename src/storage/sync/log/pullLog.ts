import { isCloudError } from '../../../services/sync/CloudError';
import type { ChangePage } from '../../../services/sync/CloudStore';
import { requestInZone } from '../../../services/sync/requestInZone';
import { FORMAT_VERSION } from '../../database/storageFormat';
import type { Transaction } from '../../database/transaction';
import { collections } from '../../records/collections';
import { assertRecordTransferAllowed } from '../bulkTransfer';
import { verifyAccount } from '../syncAccount';
import type { SyncContext } from '../SyncContext';
import { logSyncStateDocument } from '../syncDocuments';
import { isLogSyncEnabled, restartLogSync } from './logQueue';
import { decodeLogRecord } from './logRecords';
import { mergeVersions } from './mergeVersions';

async function fetchNextPage(context: SyncContext): Promise<ChangePage> {
  const { cloudStore } = context.services;
  const { token } = await context.database.read(logSyncStateDocument);
  await verifyAccount(context);
  if (token === null) {
    return requestInZone(cloudStore, 'log', () => cloudStore.fetchChanges('log', null));
  }
  try {
    return await cloudStore.fetchChanges('log', token);
  } catch (error) {
    if (!isCloudError(error, 'tokenExpired', 'encryptionKeyReset')) {
      throw error;
    }
    await context.database.transact(restartLogSync);
    return fetchNextPage(context);
  }
}

/** Stores the records with their token, so that a kill neither skips nor repeats a page. */
async function applyPage(transaction: Transaction, { records, token }: ChangePage): Promise<void> {
  const state = await transaction.read(logSyncStateDocument);
  const results = records.map(decodeLogRecord);
  const versions = results
    .flatMap(({ version }) => version ?? [])
    // `completeFirstMerge` combines the two preferences records.
    .filter(({ collection }) => state.hasMerged || collection !== collections.preferences);
  await mergeVersions(transaction, versions);
  const hasNewerFormat = results.some(({ status }) => status === 'newerFormat');
  transaction.write(logSyncStateDocument, {
    ...state,
    token,
    pulledRecordCount: (state.token === null ? 0 : state.pulledRecordCount) + records.length,
    outdatedFormatVersion: hasNewerFormat ? FORMAT_VERSION : state.outdatedFormatVersion,
  });
}

/** Applies every change since the stored token. Resolves false if sync was turned off meanwhile. */
export async function pullLog(context: SyncContext): Promise<boolean> {
  while (await isLogSyncEnabled(context.database)) {
    const page = await fetchNextPage(context);
    assertRecordTransferAllowed(context, page.records.length);
    // The account can change during the request.
    await verifyAccount(context);
    await context.database.transact(transaction => applyPage(transaction, page));
    if (!page.hasMore) {
      return true;
    }
  }
  return false;
}
