import { getPhotoFileName, PHOTO_FILES, type PhotoFile } from '../../../domain/photos/photoFile';
import type { CloudAssets, RecordSave } from '../../../services/sync/CloudStore';
import type { EncryptedPhotoSet } from '../../photos/savePhotos';

/** A CloudKit field name allows no hyphen or dot. */
function getAssetField({ pose, size }: PhotoFile): string {
  return `${pose}_${size}`;
}

export function encodePhotoRecord({ envelope, files }: EncryptedPhotoSet): RecordSave {
  const assets = PHOTO_FILES.flatMap(file => {
    const bytes = files[getPhotoFileName(file)];
    return bytes ? [[getAssetField(file), bytes]] : [];
  });
  return {
    name: envelope.id,
    payload: JSON.stringify(envelope),
    assets: Object.fromEntries(assets),
  };
}

export function decodePhotoAssets(assets: CloudAssets): EncryptedPhotoSet['files'] {
  return Object.fromEntries(
    PHOTO_FILES.map(file => [getPhotoFileName(file), assets[getAssetField(file)]]),
  );
}
