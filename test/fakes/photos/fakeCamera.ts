import { createElement, useImperativeHandle } from 'react';
import type { Bytes, CapturedPhoto } from '../../../src/domain/photos/photoFile';
import { isLensMirrored, type Lens, type Pose } from '../../../src/domain/photos/photoSet';
import type { CameraPermissionStatus, CameraViewProps } from '../../../src/services/photos/Camera';

/** Repeats through every fake image, so that a scan finds any fragment of plaintext. */
export const PLAINTEXT_MARKER = 'JFIF-plain-pixels';

function createFakeJpeg(name: string): Bytes {
  return new Uint8Array(new TextEncoder().encode(`${PLAINTEXT_MARKER} ${name};`.repeat(8)));
}

export function createFakePhoto(pose: Pose, lens: Lens = 'front'): CapturedPhoto {
  const images = {
    full: createFakeJpeg(`${pose} full`),
    thumbnail: createFakeJpeg(`${pose} thumbnail`),
  };
  return { lens, isMirrored: isLensMirrored(lens), width: 1536, height: 2048, images };
}

export function createFakePhotos(lens?: Lens): Record<Pose, CapturedPhoto> {
  return {
    front: createFakePhoto('front', lens),
    side: createFakePhoto('side', lens),
    back: createFakePhoto('back', lens),
  };
}

export function createFakeCameraPermission(answer: CameraPermissionStatus = 'granted') {
  const permission = {
    status: 'undetermined' as CameraPermissionStatus,
    /** The status after a request. */
    answer,
    getStatus: (): CameraPermissionStatus => permission.status,
    async request(): Promise<boolean> {
      permission.status = permission.answer;
      return permission.status === 'granted';
    },
  };
  return permission;
}

export function createFakeCamera() {
  const camera = { capturedPoses: [] as Pose[], isFailing: false };

  function FakeCameraView({ ref, lens, pose }: CameraViewProps) {
    useImperativeHandle(ref, () => ({
      async capturePhoto() {
        if (camera.isFailing) {
          throw new Error(`Simulated capture failure for pose "${pose}"`);
        }
        camera.capturedPoses.push(pose);
        return createFakePhoto(pose, lens);
      },
    }));
    return createElement('View', { 'aria-label': `Camera, ${pose} pose, ${lens} lens` });
  }
  return { camera, CameraView: FakeCameraView };
}
