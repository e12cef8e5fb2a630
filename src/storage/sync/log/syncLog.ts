import { catchMissingZone, isCloudError } from '../../../services/sync/CloudError';
import type { CloudStore } from '../../../services/sync/CloudStore';
import { FORMAT_VERSION } from '../../database/storageFormat';
import { verifyAccount } from '../syncAccount';
import type { SyncContext } from '../SyncContext';
import { logSyncStateDocument, updateDocument } from '../syncDocuments';
import { completeFirstMerge } from './firstMerge';
import { restartLogSync, setLogSyncEnabled } from './logQueue';
import { pullLog } from './pullLog';
import { pushLog } from './pushLog';

async function pullAndPush(context: SyncContext): Promise<void> {
  const { database } = context;
  const { hasMerged, outdatedFormatVersion } = await database.read(logSyncStateDocument);
  if ((outdatedFormatVersion ?? FORMAT_VERSION) < FORMAT_VERSION) {
    // Only a pull with a token detects a deleted zone. One without a token creates it.
    await pullLog(context);
    await database.transact(restartLogSync);
  }
  if (!(await pullLog(context))) {
    return;
  }
  if (!hasMerged) {
    await completeFirstMerge(context);
  }
  await pushLog(context);
  await database.transact(transaction =>
    updateDocument(transaction, logSyncStateDocument, { lastSyncedAt: transaction.now }),
  );
}

/** When the lifter has deleted the cloud log, sync turns off instead of uploading it again. */
export async function syncLog(context: SyncContext): Promise<void> {
  try {
    await pullAndPush(context);
  } catch (error) {
    if (!isCloudError(error, 'zoneNotFound')) {
      throw error;
    }
    await verifyAccount(context);
    await context.database.transact(async transaction => {
      await setLogSyncEnabled(transaction, false);
      await updateDocument(transaction, logSyncStateDocument, { wasZoneDeleted: true });
    });
  }
}

/** Resolves whether the account holds any log record. It writes nothing. */
export async function hasCloudLog(
  cloudStore: CloudStore,
  token: string | null = null,
): Promise<boolean> {
  const page = await catchMissingZone(cloudStore.fetchChanges('log', token));
  if (!page) {
    return false;
  }
  return page.records.length > 0 || (page.hasMore && hasCloudLog(cloudStore, page.token));
}
