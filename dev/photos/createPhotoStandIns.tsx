import { useImperativeHandle, type ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import type { CapturedPhoto } from '../../src/domain/photos/photoFile';
import { isLensMirrored, type Lens, type Pose } from '../../src/domain/photos/photoSet';
import type { AuthenticationResult } from '../../src/services/photos/Biometrics';
import type { CameraViewProps } from '../../src/services/photos/Camera';
import type { MotionSensor } from '../../src/services/photos/MotionSensor';
import type { PhotoServices } from '../../src/services/photos/PhotoServices';
import { createFakeBiometrics } from '../../test/fakes/photos/fakeBiometrics';
import { createFakeCameraPermission } from '../../test/fakes/photos/fakeCamera';
import type { DevContext } from '../DevContext';
import { SAMPLE_FRAMES } from './sampleFrames';
import type { FrameIndex, SamplePhotoSource } from './SamplePhotoSource';

type PhotoStandIns = SamplePhotoSource &
  Pick<PhotoServices, 'biometrics' | 'cameraPermission' | 'CameraView' | 'motionSensor'>;

const LIVE_FRAME_INDEX = 2;
const SAMPLE_INTERVAL_MS = 100;

const AUTHENTICATION_RESULTS: Partial<Record<string, AuthenticationResult>> = {
  cancel: 'cancelled',
  fail: 'failed',
  'no-passcode': 'unavailable',
};

function createMotionSensor(isShaking: boolean): MotionSensor {
  return {
    subscribe(listener) {
      const timer = setInterval(
        () => listener({ x: isShaking ? Math.random() : 0, y: -1, z: 0 }),
        SAMPLE_INTERVAL_MS,
      );
      return () => clearInterval(timer);
    },
  };
}

/** Replaces the hardware that a browser and a simulator both lack. */
export function createPhotoStandIns(
  { biometrics = '', camera }: DevContext['parameters'],
  resolveAssetUri: (asset: string) => string,
): PhotoStandIns {
  async function loadSamplePhoto(
    pose: Pose,
    frameIndex: FrameIndex,
    lens: Lens = 'front',
  ): Promise<CapturedPhoto> {
    const response = await fetch(resolveAssetUri(SAMPLE_FRAMES[pose][frameIndex]));
    const jpeg = new Uint8Array(await response.arrayBuffer());
    const images = { full: jpeg, thumbnail: jpeg };
    return { lens, isMirrored: isLensMirrored(lens), width: 900, height: 1200, images };
  }

  function SampleCameraView({ ref, lens, pose }: CameraViewProps): ReactElement {
    useImperativeHandle(ref, () => ({
      capturePhoto: () =>
        camera === 'error'
          ? Promise.reject(new Error(`Simulated capture failure for pose "${pose}"`))
          : loadSamplePhoto(pose, LIVE_FRAME_INDEX, lens),
    }));
    const uri = resolveAssetUri(SAMPLE_FRAMES[pose][LIVE_FRAME_INDEX]);
    return <Image source={{ uri }} style={[StyleSheet.absoluteFill, styles.preview]} />;
  }

  return {
    biometrics: createFakeBiometrics(AUTHENTICATION_RESULTS[biometrics]),
    cameraPermission: createFakeCameraPermission(camera === 'denied' ? 'denied' : 'granted'),
    CameraView: SampleCameraView,
    loadSamplePhoto,
    motionSensor: createMotionSensor(camera === 'shaking'),
  };
}

const styles = StyleSheet.create({
  // Off centre, so that the ghost is distinct from the preview.
  preview: { left: '-5%' },
});
