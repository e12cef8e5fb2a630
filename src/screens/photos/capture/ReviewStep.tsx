import Lock from 'lucide-react-native/icons/lock';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { PushedScreen } from '../../../components/layout/PushedScreen';
import { Banner } from '../../../components/states/Banner';
import type { CapturedPhoto } from '../../../domain/photos/photoFile';
import type { Pose } from '../../../domain/photos/photoSet';
import { useSaveAction } from '../../../hooks/useSaveAction';
import { spacing } from '../../../theme';
import { PoseTiles } from '../components/PoseTiles';
import { PortraitFrame } from './PortraitFrame';
import { UnsavedPhoto } from './UnsavedPhoto';

interface ReviewStepProps {
  photos: Record<Pose, CapturedPhoto>;
  pose: Pose;
  onSelectPose: (pose: Pose) => void;
  onRetake: () => void;
  onSave: (photos: Record<Pose, CapturedPhoto>) => Promise<void>;
  onBack: () => void;
}

export function ReviewStep({
  photos,
  pose,
  onSelectPose,
  onRetake,
  onSave,
  onBack,
}: ReviewStepProps): ReactElement {
  const { runSave, isSaving, errorMessage } = useSaveAction('inline');
  const footer = (
    <>
      {errorMessage && <Banner tone="error" message={errorMessage} />}
      <View style={styles.actions}>
        <Button
          variant="secondary"
          icon={RotateCcw}
          label="Retake"
          aria-label={`Retake ${pose}`}
          isDisabled={isSaving}
          onPress={onRetake}
          style={styles.action}
        />
        <Button
          icon={Lock}
          label="Save set"
          isBusy={isSaving}
          onPress={() => runSave(() => onSave(photos))}
          style={styles.action}
        />
      </View>
    </>
  );
  return (
    <PushedScreen title="Review" isScrollable={false} onBack={onBack} footer={footer}>
      <PortraitFrame>
        <UnsavedPhoto photo={photos[pose]} pose={pose} size="full" />
      </PortraitFrame>
      <View style={styles.tiles}>
        <PoseTiles
          selectedPose={pose}
          renderPhoto={tilePose => (
            <UnsavedPhoto photo={photos[tilePose]} pose={tilePose} size="thumbnail" />
          )}
          onPress={onSelectPose}
        />
      </View>
    </PushedScreen>
  );
}

const styles = StyleSheet.create({
  tiles: { width: '75%', alignSelf: 'center' },
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: { flex: 1 },
});
