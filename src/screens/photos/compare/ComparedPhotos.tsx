import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  COMPARISON_SIDES,
  type Comparison,
  type ComparisonSide,
} from '../../../domain/photos/comparison';
import { describePhoto } from '../../../domain/photos/photoLabels';
import type { Pose } from '../../../domain/photos/photoSet';
import { colors, PHOTO_ASPECT_RATIO, photoSizes, radii, spacing } from '../../../theme';
import { PhotoImage } from '../components/PhotoImage';
import { useStoredImage } from '../components/useStoredImage';
import { DateButton } from './DateButton';
import { DividerSlider } from './DividerSlider';

interface ComparedPhotosProps {
  comparison: Comparison;
  pose: Pose;
  isSideBySide: boolean;
  onPressDate: (side: ComparisonSide) => void;
}

export function ComparedPhotos({
  comparison,
  pose,
  isSideBySide,
  onPressDate,
}: ComparedPhotosProps): ReactElement {
  const beforeResult = useStoredImage(comparison.before, pose, 'full').result;
  const afterResult = useStoredImage(comparison.after, pose, 'full').result;
  const before = (
    <PhotoImage
      result={beforeResult}
      label={describePhoto(comparison.before, pose)}
      isMirrored={afterResult?.status === 'ready' ? afterResult.isMirrored : undefined}
    />
  );
  const after = <PhotoImage result={afterResult} label={describePhoto(comparison.after, pose)} />;

  return (
    <View>
      <View style={[styles.dates, isSideBySide ? styles.datesAbove : styles.datesOverlaid]}>
        {COMPARISON_SIDES.map(side => (
          <DateButton
            key={side}
            side={side}
            date={comparison[side].date}
            onPress={() => onPressDate(side)}
          />
        ))}
      </View>
      <View style={[styles.frame, isSideBySide && styles.squareFrame]}>
        {isSideBySide ? (
          <>
            <View style={styles.half}>{before}</View>
            <View style={styles.half}>{after}</View>
          </>
        ) : (
          <DividerSlider before={before} after={after} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    gap: photoSizes.dividerLine,
    aspectRatio: PHOTO_ASPECT_RATIO,
    overflow: 'hidden',
    borderRadius: radii.hero,
    backgroundColor: colors.cardRaised,
  },
  // Each half then shows two thirds of its photo's width, which includes the arms.
  squareFrame: { aspectRatio: 1 },
  half: { flex: 1 },
  dates: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  datesAbove: { paddingBottom: spacing.xs },
  datesOverlaid: { position: 'absolute', zIndex: 1, width: '100%', padding: spacing.cardGap },
});
