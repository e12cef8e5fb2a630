import { VisionCamera, type PermissionStatus } from 'react-native-vision-camera';
import type { CameraPermission, CameraPermissionStatus } from '../../services/photos/Camera';

const STATUSES: Record<PermissionStatus, CameraPermissionStatus> = {
  authorized: 'granted',
  denied: 'denied',
  restricted: 'denied',
  'not-determined': 'undetermined',
};

export const deviceCameraPermission: CameraPermission = {
  getStatus: () => STATUSES[VisionCamera.cameraPermissionStatus],
  request: () => VisionCamera.requestCameraPermission(),
};
