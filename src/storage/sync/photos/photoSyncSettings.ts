import type { DocumentReader } from '../../database/document';
import type { Transaction } from '../../database/transaction';
import { photoSyncDocument } from '../../photos/photoDocuments';
import { readAllPhotoSets, writePhotoSet } from '../../photos/photoSetRepository';
import { queuePhotoDelete, setPhotoSyncEnabled } from '../../photos/photoSyncQueue';
import { photoSyncStateDocument, updateDocument } from '../syncDocuments';

export type CloudCopiesAction = 'keep' | 'delete';

export async function isPhotoSyncEnabled(reader: DocumentReader): Promise<boolean> {
  return (await reader.read(photoSyncDocument)).isEnabled;
}

/** Discards what this device knows about the zone. With `isEnabled`, it queues every set. */
export async function restartPhotoSync(
  transaction: Transaction,
  isEnabled: boolean,
): Promise<void> {
  for (const set of await readAllPhotoSets(transaction)) {
    if (set.cloudRecordId) {
      await writePhotoSet(transaction, { ...set, cloudRecordId: null });
    }
  }
  await updateDocument(transaction, photoSyncStateDocument, {
    token: null,
    generation: null,
    outdatedFormatVersion: null,
    wasZoneDeleted: false,
  });
  await setPhotoSyncEnabled(transaction, isEnabled);
}

export function queueShowOnTV(transaction: Transaction, showOnTV: boolean): Promise<void> {
  return updateDocument(transaction, photoSyncStateDocument, { showOnTV, isShowOnTVPending: true });
}

/** Also turns off Show on TV. The photos on every device are kept. */
export async function stopPhotoSync(
  transaction: Transaction,
  cloudCopiesAction: CloudCopiesAction,
): Promise<void> {
  await setPhotoSyncEnabled(transaction, false);
  if ((await transaction.read(photoSyncStateDocument)).showOnTV) {
    await queueShowOnTV(transaction, false);
  }
  if (cloudCopiesAction === 'delete') {
    await queuePhotoDelete(transaction, null, []);
  }
}
