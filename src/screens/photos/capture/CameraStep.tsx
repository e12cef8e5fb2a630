import CameraOff from 'lucide-react-native/icons/camera-off';
import { useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Screen } from '../../../components/layout/Screen';
import { StateMessage } from '../../../components/states/StateMessage';
import type { CapturedPhoto } from '../../../domain/photos/photoFile';
import type { Lens, Pose } from '../../../domain/photos/photoSet';
import { useServices } from '../../../hooks/useServices';
import type { CameraHandle } from '../../../services/photos/Camera';
import { useGetLatestPhotoSetQuery } from '../../../store/photos/photoApi';
import { colors } from '../../../theme';
import { AlignmentOverlay } from './overlay/AlignmentOverlay';
import { CameraHeader } from './CameraHeader';
import { PortraitFrame } from './PortraitFrame';
import { ShutterPanel } from './ShutterPanel';
import { useCameraPermission } from './useCameraPermission';
import { useHandsFreeShutter } from './useHandsFreeShutter';

interface CameraStepProps {
  pose: Pose;
  /** Null selects the lens of the latest set. */
  selectedLens: Lens | null;
  onSelectLens: (lens: Lens) => void;
  onCapture: (photo: CapturedPhoto) => void;
  onClose: () => void;
}

export function CameraStep({
  pose,
  selectedLens,
  onSelectLens,
  onCapture,
  onClose,
}: CameraStepProps): ReactElement {
  const { CameraView, systemLinks } = useServices();
  const camera = useRef<CameraHandle>(null);
  const permission = useCameraPermission();
  const { data: latestSet = null, isLoading } = useGetLatestPhotoSetQuery();
  const [hasFailed, setHasFailed] = useState(false);
  const lens = selectedLens ?? latestSet?.poses.front.lens ?? 'front';
  const isCameraReady = permission === 'granted' && !hasFailed && !isLoading;

  const shutter = useHandsFreeShutter(async () => {
    await camera.current?.capturePhoto().then(onCapture, handleFailure);
  });

  function handleFailure(): void {
    shutter.disarmShutter();
    setHasFailed(true);
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <CameraHeader
          pose={pose}
          canSwitchLens={permission === 'granted' && !shutter.isArmed}
          onSwitchLens={() => {
            setHasFailed(false);
            onSelectLens(lens === 'front' ? 'back' : 'front');
          }}
          onClose={() => {
            shutter.disarmShutter();
            onClose();
          }}
        />
      }
      footer={<ShutterPanel pose={pose} shutter={shutter} isDisabled={!isCameraReady} />}
    >
      {isCameraReady ? (
        <PortraitFrame isFullBleed>
          <CameraView ref={camera} lens={lens} pose={pose} onError={handleFailure} />
          <AlignmentOverlay pose={pose} lens={lens} latestSet={latestSet} />
        </PortraitFrame>
      ) : (
        <ScrollView contentContainerStyle={styles.message}>
          {permission === 'denied' && (
            <StateMessage
              icon={CameraOff}
              title="Camera access is off"
              message="Ironsage needs the camera to take your progress photos. They are encrypted before they are saved."
              action={{ label: 'Open Settings', onPress: () => systemLinks.openSettings() }}
            />
          )}
          {hasFailed && (
            <StateMessage
              icon={CameraOff}
              iconColor={colors.textDanger}
              title="The camera stopped"
              message="The poses you’ve taken are kept. Close any other app that uses the camera."
              action={{ label: 'Retry', onPress: () => setHasFailed(false) }}
            />
          )}
        </ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  message: { flexGrow: 1 },
});
