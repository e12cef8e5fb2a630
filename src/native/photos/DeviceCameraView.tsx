import { useImperativeHandle, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Camera, CommonResolutions, usePhotoOutput } from 'react-native-vision-camera';
import type { CameraViewProps } from '../../services/photos/Camera';
import { capturePhoto } from './capturePhoto';

export function DeviceCameraView({ ref, lens, pose, onError }: CameraViewProps): ReactElement {
  const output = usePhotoOutput({
    targetResolution: CommonResolutions.QHD_4_3,
    containerFormat: 'jpeg',
  });
  useImperativeHandle(ref, () => ({ capturePhoto: () => capturePhoto(output, lens) }));

  return (
    <View accessible role="img" aria-label={`Camera, ${pose} pose`} style={StyleSheet.absoluteFill}>
      <Camera
        isActive
        device={lens}
        outputs={[output]}
        mirrorMode="auto"
        orientationSource="interface"
        resizeMode="cover"
        onError={onError}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
