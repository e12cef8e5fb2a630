import { omit } from 'es-toolkit';
import { getPhotoFileName, PHOTO_FILES } from '../../domain/photos/photoFile';
import { encodeHex, readDeviceKey, unwrapSetKey } from './photoKeys';
import { findPhotoSet } from './photoSetRepository';
import { listPendingPhotoDeletes } from './photoSyncQueue';
import { storeEncryptedSet, type EncryptedPhotoSet } from './savePhotos';
import type { VaultContext } from './VaultContext';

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
    await storeEncryptedSet(context, set, cloudRecordId);
  }
}
