import { z } from 'zod';
import { parsePayload } from '../../../domain/sync/parsePayload';
import { catchMissingZone } from '../../../services/sync/CloudError';
import type { TaggedRecord } from '../../../services/sync/CloudStore';
import { requestInZone } from '../../../services/sync/requestInZone';
import type { Transaction } from '../../database/transaction';
import { verifyAccount } from '../syncAccount';
import type { SyncContext } from '../SyncContext';
import { photoSyncStateDocument, updateDocument } from '../syncDocuments';
import { isPhotoSyncEnabled, restartPhotoSync } from './photoSyncSettings';

export const VAULT_RECORD_NAME = 'vault';

const vaultSchema = z.looseObject({ generation: z.string(), showOnTV: z.boolean() });

async function leaveDeletedZone(transaction: Transaction): Promise<void> {
  const wasZoneDeleted = await isPhotoSyncEnabled(transaction);
  await restartPhotoSync(transaction, false);
  await updateDocument(transaction, photoSyncStateDocument, {
    wasZoneDeleted,
    showOnTV: false,
    isShowOnTVPending: false,
  });
}

export async function fetchVaultRecord({
  services,
}: SyncContext): Promise<TaggedRecord | undefined> {
  return (
    await catchMissingZone(services.cloudStore.fetchRecords('photos', [VAULT_RECORD_NAME]))
  )?.[0];
}

/**
 * Syncs the zone's generation and Show on TV. If the zone that this device joined was deleted or
 * lost in a key reset, photo sync turns off, so no photo returns to iCloud unless the lifter asks.
 */
export async function syncVaultRecord(
  context: SyncContext,
  record: TaggedRecord | undefined,
): Promise<void> {
  const { database, services } = context;
  const { cloudStore, createId } = services;
  await verifyAccount(context);
  const remote = record && parsePayload(vaultSchema, record.payload);
  const state = await database.read(photoSyncStateDocument);
  const isZoneDeleted = state.generation !== null && state.generation !== remote?.generation;
  if (isZoneDeleted || (!remote && !(await isPhotoSyncEnabled(database)))) {
    await database.transact(leaveDeletedZone);
    return;
  }

  const generation = remote?.generation ?? createId();
  const showOnTV = remote && !state.isShowOnTVPending ? remote.showOnTV : state.showOnTV;
  if (showOnTV !== remote?.showOnTV) {
    const payload = JSON.stringify({ ...remote, generation, showOnTV });
    const save = { name: VAULT_RECORD_NAME, payload, changeTag: record?.changeTag };
    await requestInZone(cloudStore, 'photos', () =>
      cloudStore.saveRecords('photos', [save], 'ifUnchanged'),
    );
  }
  await database.transact(async transaction => {
    const isCurrent = (await transaction.read(photoSyncStateDocument)).showOnTV === state.showOnTV;
    await updateDocument(transaction, photoSyncStateDocument, {
      generation,
      ...(isCurrent && { showOnTV, isShowOnTVPending: false }),
    });
  });
}
