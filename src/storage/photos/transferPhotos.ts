import { omit } from 'es-toolkit';
import { getPhotoFileName, PHOTO_FILES } from '../../domain/photos/photoFile';
import { deletePhotoSet } from './deletePhotos';
import { encodeHex, readDeviceKey, unwrapSetKey } from './photoKeys';
import { findPhotoSet } from './photoSetRepository';
import { listPendingPhotoDeletes } from './photoSyncQueue';
import { storeEncryptedSet, type EncryptedPhotoSet } from './savePhotos';
import type { VaultContext } from './VaultContext';

/** False after a device backup restored the set's record without its files or without its key. */
export async function hasLocalCopy(
  { services, database }: VaultContext,
  setId: string,
): Promise<boolean> {
  const set = await findPhotoSet(database, setId);
  if (!set || !(await unwrapSetKey(services, set, await readDeviceKey(services)))) {
    return false;
  }
  for (const file of PHOTO_FILES.filter(({ size }) => size === 'thumbnail')) {
    if (await services.photoFileStore.readFile(setId, getPhotoFileName(file))) {
      return true;
    }
  }
  return false;
}

export async function exportPhotoSet(
  { services, database }: VaultContext,
  setId: string,
): Promise<EncryptedPhotoSet | null> {
  const set = await findPhotoSet(database, setId);
  const setKey = set && (await unwrapSetKey(services, set, await readDeviceKey(services)));
  if (!set || !setKey) {
    return null;
  }
  const files: EncryptedPhotoSet['files'] = {};
  for (const fileName of PHOTO_FILES.map(getPhotoFileName)) {
    const bytes = await services.photoFileStore.readFile(setId, fileName);
    if (bytes) {
      files[fileName] = bytes;
    }
  }
  if (Object.keys(files).length === 0) {
    return null;
  }
  const metadata = omit(set, ['wrappedKey', 'cloudRecordId']);
  return { envelope: { ...metadata, key: encodeHex(setKey) }, files };
}

export async function restorePhotoSet(
  context: VaultContext,
  set: EncryptedPhotoSet,
  cloudRecordId: string,
): Promise<void> {
  const deletedSetIds = await listPendingPhotoDeletes(context.database);
  if (!deletedSetIds.includes(null) && !deletedSetIds.includes(set.envelope.id)) {
    // An interrupted write over an existing record would leave partial files that look complete.
    await deletePhotoSet(context, set.envelope.id, 'cloud');
    await storeEncryptedSet(context, set, cloudRecordId);
  }
}
