import { getRandomValues, subtle } from 'react-native-quick-crypto';
import { createCipher } from '../../services/photos/cipher';
import type { PhotoServices } from '../../services/photos/PhotoServices';
import NativePrivacyCover from '../specs/NativePrivacyCover';
import { deviceBiometrics } from './biometrics';
import { deviceCameraPermission } from './cameraPermission';
import { decodeDeviceImage } from './decodeDeviceImage';
import { DeviceCameraView } from './DeviceCameraView';
import { deviceMotionSensor } from './motionSensor';
import { devicePhotoFileStore } from './photoFileStore';

export function createPhotoServices(): PhotoServices {
  return {
    biometrics: deviceBiometrics,
    cameraPermission: deviceCameraPermission,
    CameraView: DeviceCameraView,
    cipher: createCipher({ getRandomValues, subtle }),
    decodeImage: decodeDeviceImage,
    motionSensor: deviceMotionSensor,
    photoFileStore: devicePhotoFileStore,
    privacyCover: NativePrivacyCover,
  };
}
