import { asyncNoop, identity } from 'es-toolkit';
import { createCipher } from '../../src/services/photos/cipher';
import type { PhotoFileStore } from '../../src/services/photos/PhotoFileStore';
import type { PhotoServices } from '../../src/services/photos/PhotoServices';
import type { DevContext } from '../DevContext';
import { createBrowserPhotoFileStore, decodeBrowserImage } from './browserPhotoServices';
import { createPhotoStandIns } from './createPhotoStandIns';

/** `fault` is `damaged` to truncate each side photo, or `unreadable` to fail its read. */
function injectReadFault(fileStore: PhotoFileStore, fault: string): PhotoFileStore {
  return {
    ...fileStore,
    async readFile(setId, fileName) {
      const bytes = await fileStore.readFile(setId, fileName);
      if (!bytes || !fileName.startsWith('side')) {
        return bytes;
      }
      if (fault === 'unreadable') {
        throw new Error(`Simulated read failure for file "${fileName}"`);
      }
      return bytes.slice(0, -1);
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
    photoFileStore: parameters.photos ? injectReadFault(fileStore, parameters.photos) : fileStore,
    privacyCover: { setEnabled: asyncNoop },
  };
}
