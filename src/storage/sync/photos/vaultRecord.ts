import { z } from 'zod';
import { parsePayload } from '../../../domain/sync/parsePayload';
import { isCloudError } from '../../../services/sync/CloudError';
import { requestInZone } from '../../../services/sync/requestInZone';
import type { SyncContext } from '../SyncContext';
import { photoRecoveryDocument, photoSyncStateDocument, updateDocument } from '../syncDocuments';
import { isPhotoSyncEnabled, restartPhotoSync } from './photoSyncSettings';

export const VAULT_RECORD_NAME = 'vault';

const vaultSchema = z.looseObject({
  generation: z.string(),
  showOnTV: z.boolean(),
  /** True when this zone replaced one that a key reset made unreadable. */
  isAfterKeyReset: z.boolean().optional(),
});

export interface FetchedVault {
  remote?: z.infer<typeof vaultSchema> | null;
  changeTag?: string;
  isKeyReset: boolean;
}

export async function fetchVaultRecord({ services }: SyncContext): Promise<FetchedVault> {
  try {
    const [record] = await services.cloudStore.fetchRecords('photos', [VAULT_RECORD_NAME]);
    const remote = record && parsePayload(vaultSchema, record.payload);
    return { remote, changeTag: record?.changeTag, isKeyReset: false };
  } catch (error) {
    if (!isCloudError(error, 'zoneNotFound', 'encryptionKeyReset')) {
      throw error;
    }
    return { isKeyReset: isCloudError(error, 'encryptionKeyReset') };
  }
}

/** Creates or joins the zone, and syncs Show on TV. A replaced zone receives every set again. */
export async function syncVaultRecord(
  { database, services }: SyncContext,
  { remote, changeTag, isKeyReset }: FetchedVault,
): Promise<void> {
  const { cloudStore, createId } = services;
  const state = await database.read(photoSyncStateDocument);
  const account = isKeyReset ? await database.read(photoRecoveryDocument) : remote;
  const generation = remote?.generation ?? createId();
  const showOnTV = account && !state.isShowOnTVPending ? account.showOnTV : state.showOnTV;
  if (showOnTV !== remote?.showOnTV) {
    const payload = JSON.stringify({
      isAfterKeyReset: isKeyReset,
      ...remote,
      generation,
      showOnTV,
    });
    const save = { name: VAULT_RECORD_NAME, payload, changeTag };
    await requestInZone(
      cloudStore,
      'photos',
      () => cloudStore.saveRecords('photos', [save], 'ifUnchanged'),
      // The other code means a deletion or a key reset since the fetch, which the retry handles.
      [isKeyReset ? 'encryptionKeyReset' : 'zoneNotFound'],
    );
  }
  await database.transact(async transaction => {
    const current = await transaction.read(photoSyncStateDocument);
    if (current.generation !== null && current.generation !== generation) {
      await restartPhotoSync(transaction, await isPhotoSyncEnabled(transaction));
    }
    await updateDocument(transaction, photoSyncStateDocument, {
      generation,
      isPaused: false,
      ...(current.showOnTV === state.showOnTV && { showOnTV, isShowOnTVPending: false }),
    });
  });
}
