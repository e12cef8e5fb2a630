import { createElement } from 'react';
import type { Bytes } from '../../../src/domain/photos/photoFile';
import type { Pose } from '../../../src/domain/photos/photoSet';
import type { Acceleration } from '../../../src/domain/photos/shutter';
import { createCipher } from '../../../src/services/photos/cipher';
import type { DecodedImage } from '../../../src/services/photos/DecodedImage';
import { createEmitter } from '../../../src/utils/emitter';
import { createFakeBiometrics } from './fakeBiometrics';
import { createFakeCamera, createFakeCameraPermission, createFakePhoto } from './fakeCamera';
import { createFakePhotoFileStore } from './fakePhotoFileStore';

export function createFakePhotoServices() {
  const decodedImages: Array<{ jpeg: Bytes; isDisposed: boolean }> = [];
  const privacyCover = {
    isEnabled: false,
    async setEnabled(isEnabled: boolean) {
      privacyCover.isEnabled = isEnabled;
    },
  };

  return {
    ...createFakeCamera(),
    biometrics: createFakeBiometrics(),
    cameraPermission: createFakeCameraPermission(),
    cipher: createCipher<CryptoKey>(crypto),
    decodedImages,
    async decodeImage(jpeg: Bytes): Promise<DecodedImage> {
      const record = { jpeg, isDisposed: false };
      decodedImages.push(record);
      return {
        View: () => createElement('View'),
        dispose() {
          record.isDisposed = true;
        },
      };
    },
    loadSamplePhoto: async (pose: Pose) => createFakePhoto(pose),
    motionSensor: createEmitter<Acceleration>(),
    photoFileStore: createFakePhotoFileStore(),
    privacyCover,
  };
}
