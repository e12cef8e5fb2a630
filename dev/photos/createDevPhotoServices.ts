import { asyncNoop, identity } from 'es-toolkit';
import { createCipher } from '../../src/services/photos/cipher';
import type { PhotoFileStore } from '../../src/services/photos/PhotoFileStore';
import type { PhotoServices } from '../../src/services/photos/PhotoServices';
import type { DevContext } from '../DevContext';
import { createBrowserPhotoFileStore, decodeBrowserImage } from './browserPhotoServices';
import { createPhotoStandIns } from './createPhotoStandIns';

function truncateSidePhotos(fileStore: PhotoFileStore): PhotoFileStore {
  return {
    ...fileStore,
    async readFile(setId, fileName) {
      const bytes = await fileStore.readFile(setId, fileName);
      return bytes && fileName.startsWith('side') ? bytes.slice(0, -1) : bytes;
    },
  };
}

export function createDevPhotoServices({ parameters }: DevContext): PhotoServices {
  const fileStore = createBrowserPhotoFileStore(`${parameters.scenario ?? 'fresh-install'}-photos`);
  return {
    // Vite imports an asset as its URL.
    ...createPhotoStandIns(parameters, identity),
    cipher: createCipher<CryptoKey>(crypto),
    decodeImage: decodeBrowserImage,
    photoFileStore: parameters.photos === 'damaged' ? truncateSidePhotos(fileStore) : fileStore,
    privacyCover: { setEnabled: asyncNoop },
  };
}
