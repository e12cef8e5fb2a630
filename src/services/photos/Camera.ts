import type { Ref } from 'react';
import type { CapturedPhoto } from '../../domain/photos/photoFile';
import type { Lens, Pose } from '../../domain/photos/photoSet';

export type CameraPermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface CameraPermission {
  getStatus(): CameraPermissionStatus;
  /** Resolves whether access was granted. */
  request(): Promise<boolean>;
}

export interface CameraHandle {
  /** Captures to memory and writes no file. */
  capturePhoto(): Promise<CapturedPhoto>;
}

/** The preview covers its parent, and the camera runs while it is mounted. */
export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  lens: Lens;
  pose: Pose;
  onError(): void;
}
