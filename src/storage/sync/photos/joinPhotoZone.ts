import { canHaveMissedDeletions } from '../../../domain/sync/recoveryState';
import type { Transaction } from '../../database/transaction';
import { verifyAccount } from '../syncAccount';
import type { SyncContext } from '../SyncContext';
import { photoRecoveryDocument, photoSyncStateDocument, updateDocument } from '../syncDocuments';
import { recordDeletions } from './deviceRecords';
import { isPhotoSyncEnabled, restartPhotoSync } from './photoSyncSettings';
import { syncVaultRecord, type FetchedVault } from './vaultRecord';

async function leaveDeletedZone(transaction: Transaction): Promise<void> {
  const wasZoneDeleted = await isPhotoSyncEnabled(transaction);
  const { generation } = await transaction.read(photoSyncStateDocument);
  await recordDeletions(transaction, 'deletedGenerations', [generation]);
  await restartPhotoSync(transaction, false);
  await updateDocument(transaction, photoSyncStateDocument, {
    wasZoneDeleted,
    showOnTV: false,
    isShowOnTVPending: false,
  });
}

/** Turns sync off after a deletion and pauses it while one is possible. Resolves true otherwise. */
async function applyZoneStatus(
  transaction: Transaction,
  { remote, isKeyReset }: FetchedVault,
): Promise<boolean> {
  const isEnabled = await isPhotoSyncEnabled(transaction);
  const { generation } = await transaction.read(photoSyncStateDocument);
  const recovery = await transaction.read(photoRecoveryDocument);
  if (remote && (remote.generation === generation || !isEnabled)) {
    return true;
  }
  const wasReset = isKeyReset || remote?.isAfterKeyReset;
  const wasDeleted =
    generation !== null && (!wasReset || recovery.deletedGenerations.includes(generation));
  if (wasDeleted || !isEnabled) {
    await leaveDeletedZone(transaction);
    return false;
  }
  if (canHaveMissedDeletions(recovery)) {
    await updateDocument(transaction, photoSyncStateDocument, { isPaused: true });
    return false;
  }
  if (isKeyReset && recovery.deviceIds.length === 1) {
    // A kill while the zone is replaced leaves it missing. No other device can have deleted it.
    await restartPhotoSync(transaction, true);
  }
  return true;
}

/** Resolves whether sets may be transferred. No deleted photo returns unless the lifter asks. */
export async function joinPhotoZone(context: SyncContext, vault: FetchedVault): Promise<boolean> {
  await verifyAccount(context);
  if (!(await context.database.transact(transaction => applyZoneStatus(transaction, vault)))) {
    return false;
  }
  await syncVaultRecord(context, vault);
  return isPhotoSyncEnabled(context.database);
}
