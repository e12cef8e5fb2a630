import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/buttons/IconButton';
import { AppText } from '../../../components/text/AppText';
import { POSE_LABELS } from '../../../domain/photos/photoLabels';
import { POSES, type Pose } from '../../../domain/photos/photoSet';
import { colors, maxFontScales, radii, spacing } from '../../../theme';

interface CameraHeaderProps {
  pose: Pose;
  canSwitchLens: boolean;
  onSwitchLens: () => void;
  onClose: () => void;
}

export function CameraHeader({
  pose,
  canSwitchLens,
  onSwitchLens,
  onClose,
}: CameraHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <IconButton icon={X} label="Close camera" onPress={onClose} />
      <View
        accessible
        role="img"
        aria-label={`${POSE_LABELS[pose]}, pose ${POSES.indexOf(pose) + 1} of ${POSES.length}`}
        style={styles.steps}
      >
        {POSES.map((step, index) => (
          <View key={step} style={[styles.step, step === pose && styles.currentStep]}>
            <AppText
              variant="captionStrong"
              color={step === pose ? colors.textOnAction : colors.textData}
              maxFontSizeMultiplier={maxFontScales.fixed}
            >
              {`${index + 1} ${POSE_LABELS[step]}`}
            </AppText>
          </View>
        ))}
      </View>
      <IconButton
        icon={SwitchCamera}
        label="Switch camera"
        isDisabled={!canSwitchLens}
        onPress={onSwitchLens}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
  },
  steps: {
    flex: 1,
    flexDirection: 'row',
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.cardRaised,
  },
  step: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  currentStep: { backgroundColor: colors.action },
});
