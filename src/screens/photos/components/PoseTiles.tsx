import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppPressable } from '../../../components/buttons/AppPressable';
import { useIsNarrowLayout } from '../../../components/layout/useIsNarrowLayout';
import { POSE_LABELS } from '../../../domain/photos/photoLabels';
import { POSES, type Pose } from '../../../domain/photos/photoSet';
import { borderWidths, colors, PHOTO_ASPECT_RATIO, radii, spacing } from '../../../theme';
import { PhotoLabel } from './PhotoLabel';

interface PoseTilesProps {
  selectedPose?: Pose;
  renderPhoto: (pose: Pose) => ReactNode;
  onPress: (pose: Pose) => void;
}

export function PoseTiles({ selectedPose, renderPhoto, onPress }: PoseTilesProps): ReactElement {
  // On a small tile, a label at the top would cover the head.
  const labelCorner = useIsNarrowLayout() || selectedPose ? 'bottomLeft' : 'topLeft';
  return (
    <View style={styles.row}>
      {POSES.map(pose => (
        <AppPressable
          key={pose}
          role={selectedPose ? 'radio' : 'button'}
          aria-checked={selectedPose && pose === selectedPose}
          onPress={() => onPress(pose)}
          style={styles.tile}
        >
          {renderPhoto(pose)}
          <PhotoLabel text={POSE_LABELS[pose]} corner={labelCorner} />
          {pose === selectedPose && <View style={[StyleSheet.absoluteFill, styles.selection]} />}
        </AppPressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  tile: {
    flex: 1,
    aspectRatio: PHOTO_ASPECT_RATIO,
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.cardRaised,
  },
  selection: {
    borderRadius: radii.control,
    borderWidth: borderWidths.thick,
    borderColor: colors.action,
  },
});
