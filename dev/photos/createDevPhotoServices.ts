import { asyncNoop, identity, noop } from 'es-toolkit';
import { createCipher } from '../../src/services/photos/cipher';
import type { PhotoServices } from '../../src/services/photos/PhotoServices';
import type { DevContext } from '../DevContext';
import { createBrowserPhotoFileStore, decodeBrowserImage } from './browserPhotoServices';
import { createPhotoStandIns } from './createPhotoStandIns';

export function createDevPhotoServices({ parameters }: DevContext): PhotoServices {
  return {
    // Vite imports an asset as its URL.
    ...createPhotoStandIns(parameters, identity),
    cipher: createCipher<CryptoKey>(crypto),
    decodeImage: decodeBrowserImage,
    photoFileStore: createBrowserPhotoFileStore(`${parameters.scenario ?? 'fresh-install'}-photos`),
    privacyCover: { setEnabled: asyncNoop },
    sounds: { play: noop },
  };
}
