import { mapValues, omit } from 'es-toolkit';
import { toLocalDate } from '../../domain/calendar/localDate';
import {
  getFileAssociatedData,
  getPhotoFileName,
  PHOTO_FILES,
  PHOTO_FORMAT_VERSION,
  type Bytes,
  type CapturedPhoto,
} from '../../domain/photos/photoFile';
import {
  photoSetEnvelopeSchema,
  type PhotoSetEnvelope,
  type PhotoSetMetadata,
  type PhotoSetReference,
  type Pose,
} from '../../domain/photos/photoSet';
import { StorageWriteError } from '../database/storageErrors';
import { runPendingCleanup } from './deletePhotos';
import { photoCleanupDocument } from './photoDocuments';
import { decodeHex, encodeHex, wrapSetKey } from './photoKeys';
import { writePhotoSet } from './photoSetRepository';
import { queuePhotoUpload } from './photoSyncQueue';
import type { VaultContext } from './VaultContext';

/** A set in its device-independent form. */
export interface EncryptedPhotoSet {
  envelope: PhotoSetEnvelope;
  /** Ciphertext by file name. A missing file shows as a damaged photo. */
  files: Partial<Record<string, Bytes>>;
}

/** Writes a new set's files and then its record, so that a failure leaves all of it or nothing. */
export async function storeEncryptedSet(
  context: VaultContext,
  { envelope, files }: EncryptedPhotoSet,
  cloudRecordId: string | null,
): Promise<void> {
  const { services, database } = context;
  const { key, ...metadata } = photoSetEnvelopeSchema.parse(envelope);
  const wrappedKey = await wrapSetKey(services, metadata, decodeHex(key));
  await database.transact(transaction =>
    transaction.write(photoCleanupDocument, { scope: 'set', setId: metadata.id }),
  );
  try {
    for (const fileName of PHOTO_FILES.map(getPhotoFileName)) {
      const bytes = files[fileName];
      if (bytes) {
        await services.photoFileStore
          .writeFile(metadata.id, fileName, bytes)
          .catch((error: unknown) => {
            throw new StorageWriteError([`${metadata.id}/${fileName}`], error);
          });
      }
    }
    await database.transact(async transaction => {
      await writePhotoSet(transaction, { ...metadata, wrappedKey, cloudRecordId });
      transaction.write(photoCleanupDocument, null);
      if (cloudRecordId === null) {
        await queuePhotoUpload(transaction, metadata.id);
      }
    });
  } catch (error) {
    await runPendingCleanup(context);
    throw error;
  }
}

export async function savePhotoSet(
  context: VaultContext,
  photos: Record<Pose, CapturedPhoto>,
  takenAt: number,
): Promise<PhotoSetReference> {
  const { cipher, createId } = context.services;
  const reference = { id: createId(), date: toLocalDate(takenAt) };
  const metadata: PhotoSetMetadata = {
    ...reference,
    formatVersion: PHOTO_FORMAT_VERSION,
    takenAt,
    poses: mapValues(photos, photo => omit(photo, ['images'])),
  };
  const setKey = cipher.generateKey();
  const files: EncryptedPhotoSet['files'] = {};
  for (const file of PHOTO_FILES) {
    const jpeg = photos[file.pose].images[file.size];
    const associatedData = getFileAssociatedData(metadata, file);
    files[getPhotoFileName(file)] = await cipher.encrypt(setKey, jpeg, associatedData);
  }
  const envelope = { ...metadata, key: encodeHex(setKey) };
  await storeEncryptedSet(context, { envelope, files }, null);
  return reference;
}
