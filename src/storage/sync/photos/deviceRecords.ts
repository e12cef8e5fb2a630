import { compact, union } from 'es-toolkit';
import { parsePayload } from '../../../domain/sync/parsePayload';
import {
  deviceRecordSchema,
  mergeDeviceRecord,
  startRecovery,
} from '../../../domain/sync/recoveryState';
import { catchMissingZone } from '../../../services/sync/CloudError';
import type { CloudRecord } from '../../../services/sync/CloudStore';
import { requestInZone } from '../../../services/sync/requestInZone';
import type { Transaction } from '../../database/transaction';
import { readPhotoIndex } from '../../photos/photoSetRepository';
import { verifyAccount } from '../syncAccount';
import type { SyncContext } from '../SyncContext';
import { photoRecoveryDocument, photoSyncStateDocument, updateDocument } from '../syncDocuments';

/** A device id is also the name of its record, and the prefix separates it from a tombstone. */
export const DEVICE_ID_PREFIX = 'device.';

const DEVICE_ID_SECRET_NAME = 'photoSyncDeviceId';

export async function recordDeletions(
  transaction: Transaction,
  field: 'deletedSetIds' | 'deletedGenerations',
  ids: Array<string | null>,
): Promise<void> {
  const state = await transaction.read(photoRecoveryDocument);
  transaction.write(photoRecoveryDocument, {
    ...state,
    [field]: union(state[field], compact(ids)),
  });
}

/** A backup copies `storedId` to another device but not the secret, so that device gets a new id. */
async function resolveDeviceId(
  { database, services }: SyncContext,
  storedId: string | null,
): Promise<string> {
  if (storedId && storedId === (await services.secureStore.getSecret(DEVICE_ID_SECRET_NAME))) {
    return storedId;
  }
  const deviceId = DEVICE_ID_PREFIX + services.createId();
  await services.secureStore.setSecret(DEVICE_ID_SECRET_NAME, deviceId);
  await database.transact(transaction =>
    updateDocument(transaction, photoRecoveryDocument, { deviceId }),
  );
  return deviceId;
}

async function recordTombstoneLoss(transaction: Transaction): Promise<void> {
  const recovery = await transaction.read(photoRecoveryDocument);
  const state = await transaction.read(photoSyncStateDocument);
  transaction.write(photoRecoveryDocument, startRecovery(recovery, state, transaction.now));
  transaction.write(photoSyncStateDocument, { ...state, tombstoneToken: null });
}

/**
 * Publishes this device's record unless the tombstone zone holds it. The app never deletes such a
 * record, so one that has disappeared means that the tombstones are lost too.
 */
export async function registerDevice(context: SyncContext, canCreateZone: boolean): Promise<void> {
  const { database, services } = context;
  const { cloudStore } = services;
  const { deviceId: storedId, registeredDeviceIds } = await database.read(photoRecoveryDocument);
  const records =
    storedId && (await catchMissingZone(cloudStore.fetchRecords('photoTombstones', [storedId])));
  await verifyAccount(context);
  if (!records?.length && registeredDeviceIds.length > 0) {
    await database.transact(recordTombstoneLoss);
  }
  const deviceId = await resolveDeviceId(context, storedId);
  if (records?.length && deviceId === storedId) {
    return;
  }
  const record = deviceRecordSchema.parse(await database.read(photoRecoveryDocument));
  const save = { name: deviceId, payload: JSON.stringify(record) };
  const saveRecord = (): Promise<void> =>
    cloudStore.saveRecords('photoTombstones', [save], 'overwrite');
  if (canCreateZone) {
    await requestInZone(cloudStore, 'photoTombstones', saveRecord);
  } else {
    await catchMissingZone(
      requestInZone(cloudStore, 'photoTombstones', saveRecord, ['encryptionKeyReset']),
    );
  }
}

export async function applyDeviceRecord(
  context: SyncContext,
  { name, payload }: CloudRecord,
): Promise<void> {
  const { database, photoVault, services } = context;
  const record = parsePayload(deviceRecordSchema, payload);
  if (!record) {
    return;
  }
  for (const { id } of await readPhotoIndex(database)) {
    if (record.deletedSetIds.includes(id)) {
      await verifyAccount(context);
      // A cloud copy exists if the lifter uploaded without waiting for this record.
      await catchMissingZone(services.cloudStore.deleteRecord('photos', id));
      await photoVault.deleteSet(id, 'cloud');
    }
  }
  await database.transact(async transaction => {
    const state = await transaction.read(photoRecoveryDocument);
    transaction.write(photoRecoveryDocument, mergeDeviceRecord(state, name, record));
  });
}
