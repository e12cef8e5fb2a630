import { photoSetEnvelopeSchema } from '../../../domain/photos/photoSet';
import { PHOTO_FORMAT_VERSION } from '../../../domain/photos/photoFile';
import { parsePayload } from '../../../domain/sync/parsePayload';
import { catchMissingZone, isCloudError } from '../../../services/sync/CloudError';
import type { CloudRecord } from '../../../services/sync/CloudStore';
import { readPhotoIndex } from '../../photos/photoSetRepository';
import { hasLocalCopy } from '../../photos/transferPhotos';
import { assertBulkTransferAllowed } from '../bulkTransfer';
import { verifyAccount } from '../syncAccount';
import type { SyncContext } from '../SyncContext';
import { photoSyncStateDocument, updateDocument } from '../syncDocuments';
import { decodePhotoAssets } from './photoRecords';
import { isPhotoSyncEnabled } from './photoSyncSettings';
import { VAULT_RECORD_NAME } from './vaultRecord';

const TOKEN_FIELDS = { photos: 'token', photoTombstones: 'tombstoneToken' } as const;

const formatSchema = photoSetEnvelopeSchema.pick({ formatVersion: true });

/** `applyRecord` must be idempotent, because the token is saved only after its whole page. */
async function pullZone(
  context: SyncContext,
  zone: keyof typeof TOKEN_FIELDS,
  applyRecord: (record: CloudRecord) => Promise<void>,
): Promise<void> {
  const { database, services } = context;
  const token = (await database.read(photoSyncStateDocument))[TOKEN_FIELDS[zone]];
  await verifyAccount(context);
  const page = await services.cloudStore.fetchChanges(zone, token).catch((error: unknown) => {
    if (!isCloudError(error, 'tokenExpired')) {
      throw error;
    }
    return services.cloudStore.fetchChanges(zone, null);
  });
  for (const record of page.records) {
    if (!(await isPhotoSyncEnabled(database))) {
      return;
    }
    await applyRecord(record);
  }
  await database.transact(transaction =>
    updateDocument(transaction, photoSyncStateDocument, { [TOKEN_FIELDS[zone]]: page.token }),
  );
  if (page.hasMore) {
    await pullZone(context, zone, applyRecord);
  }
}

async function downloadSet(context: SyncContext, { name, payload }: CloudRecord): Promise<void> {
  const { cloudStore } = context.services;
  if (name === VAULT_RECORD_NAME || (await hasLocalCopy(context, name))) {
    return;
  }
  if ((await catchMissingZone(cloudStore.fetchRecords('photoTombstones', [name])))?.length) {
    // Its upload raced its deletion.
    await cloudStore.deleteRecord('photos', name);
    return;
  }
  if ((parsePayload(formatSchema, payload)?.formatVersion ?? 0) > PHOTO_FORMAT_VERSION) {
    await context.database.transact(transaction =>
      updateDocument(transaction, photoSyncStateDocument, {
        outdatedFormatVersion: PHOTO_FORMAT_VERSION,
      }),
    );
    return;
  }
  assertBulkTransferAllowed(context);
  const envelope = parsePayload(photoSetEnvelopeSchema, payload);
  const assets = envelope?.id === name && (await cloudStore.fetchAssets('photos', name));
  if (envelope && assets) {
    await context.photoVault.restoreSet({ envelope, files: decodePhotoAssets(assets) }, name);
  }
}

/**
 * True after an app update that reads a newer format, and on a phone restored from a device
 * backup, which holds the token and the sets but not their files.
 */
async function needsFullPull(context: SyncContext): Promise<boolean> {
  const { outdatedFormatVersion } = await context.database.read(photoSyncStateDocument);
  const oldestSet = (await readPhotoIndex(context.database)).at(-1);
  return (
    (outdatedFormatVersion ?? PHOTO_FORMAT_VERSION) < PHOTO_FORMAT_VERSION ||
    (oldestSet !== undefined && !(await hasLocalCopy(context, oldestSet.id)))
  );
}

export async function pullPhotoSets(context: SyncContext): Promise<void> {
  if (await needsFullPull(context)) {
    await context.database.transact(transaction =>
      updateDocument(transaction, photoSyncStateDocument, {
        token: null,
        outdatedFormatVersion: null,
      }),
    );
  }
  await pullZone(context, 'photos', record => downloadSet(context, record));
}

export async function pullPhotoDeletions(context: SyncContext): Promise<void> {
  await catchMissingZone(
    pullZone(context, 'photoTombstones', ({ name }) => context.photoVault.deleteSet(name, 'cloud')),
  );
}
