import type { ComponentType } from 'react';
import type { Biometrics } from './Biometrics';
import type { CameraPermission, CameraViewProps } from './Camera';
import type { Cipher } from './cipher';
import type { DecodeImage } from './DecodedImage';
import type { MotionSensor } from './MotionSensor';
import type { PhotoFileStore } from './PhotoFileStore';
import type { PrivacyCover } from './PrivacyCover';

export interface PhotoServices {
  biometrics: Biometrics;
  cameraPermission: CameraPermission;
  CameraView: ComponentType<CameraViewProps>;
  cipher: Cipher;
  decodeImage: DecodeImage;
  motionSensor: MotionSensor;
  photoFileStore: PhotoFileStore;
  privacyCover: PrivacyCover;
}
