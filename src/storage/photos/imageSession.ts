import {
  getFileAssociatedData,
  getPhotoFileName,
  getScaledSize,
  type Bytes,
  type CapturedPhoto,
  type ImageSize,
  type PhotoFile,
} from '../../domain/photos/photoFile';
import type { Photo, PhotoSet, PhotoSetReference } from '../../domain/photos/photoSet';
import type { DecodedImage } from '../../services/photos/DecodedImage';
import { readDeviceKey, unwrapSetKey } from './photoKeys';
import { readPhotoSet } from './photoSetRepository';
import type { VaultContext } from './VaultContext';

export type ImageResult =
  | { status: 'ready'; image: DecodedImage; isMirrored: boolean; aspectRatio: number }
  /** `damaged`: missing or not authentic. `unavailable`: a read failed and may succeed later. */
  | { status: 'damaged' | 'unavailable' | 'locked' };

/** Owns every key and image that is decrypted between one unlock and the next lock. */
export interface ImageSession {
  loadImage(set: PhotoSetReference, file: PhotoFile): Promise<ImageResult>;
  decodeCapturedPhoto(photo: CapturedPhoto, size: ImageSize): Promise<ImageResult>;
  clearKeys(): void;
  close(): void;
}

type UnwrappedSet = { set: PhotoSet; setKey: Bytes } | null;

export function createImageSession({ services, database }: VaultContext): ImageSession {
  const openImages = new Set<DecodedImage>();
  const unwrappedSets = new Map<string, Promise<UnwrappedSet>>();
  let deviceKey: Promise<Bytes | null> | undefined;
  let isClosed = false;

  function clearKeys(): void {
    unwrappedSets.clear();
    deviceKey = undefined;
  }

  function disposeImage(image: DecodedImage): void {
    if (openImages.delete(image)) {
      image.dispose();
    }
  }

  async function unwrapSet(reference: PhotoSetReference): Promise<UnwrappedSet> {
    const set = await readPhotoSet(database, reference);
    if (!set) {
      return null;
    }
    deviceKey ??= readDeviceKey(services);
    const setKey = await unwrapSetKey(services, set, await deviceKey);
    return setKey && { set, setKey };
  }

  async function decodeImage(jpeg: Bytes, photo: Photo, size: ImageSize): Promise<ImageResult> {
    const decoded = await services.decodeImage(jpeg, getScaledSize(photo, size));
    if (isClosed) {
      decoded.dispose();
      return { status: 'locked' };
    }
    openImages.add(decoded);
    const image = { View: decoded.View, dispose: () => disposeImage(decoded) };
    const aspectRatio = photo.width / photo.height;
    return { status: 'ready', image, isMirrored: photo.isMirrored, aspectRatio };
  }

  async function decryptImage(reference: PhotoSetReference, file: PhotoFile): Promise<ImageResult> {
    if (!unwrappedSets.has(reference.id)) {
      unwrappedSets.set(reference.id, unwrapSet(reference));
    }
    const [unwrapped, sealedBox] = await Promise.all([
      unwrappedSets.get(reference.id),
      services.photoFileStore.readFile(reference.id, getPhotoFileName(file)),
    ]);
    if (isClosed || !unwrapped || !sealedBox) {
      return { status: isClosed ? 'locked' : 'damaged' };
    }
    const { set, setKey } = unwrapped;
    const jpeg = await services.cipher.decrypt(setKey, sealedBox, getFileAssociatedData(set, file));
    return jpeg ? decodeImage(jpeg, set.poses[file.pose], file.size) : { status: 'damaged' };
  }

  function handleFailure(): ImageResult {
    // A rejected read must not stay cached.
    clearKeys();
    return { status: 'unavailable' };
  }

  return {
    loadImage: (set, file) => decryptImage(set, file).catch(handleFailure),
    decodeCapturedPhoto: (photo, size) =>
      decodeImage(photo.images[size], photo, size).catch(handleFailure),
    clearKeys,
    close() {
      isClosed = true;
      clearKeys();
      openImages.forEach(disposeImage);
    },
  };
}
