import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { WeightUnit } from '../../domain/weight/weight';
import { borderWidths, colors, radii, spacing, workoutSizes } from '../../theme';
import { AppText } from '../text/AppText';

interface BarbellSleeveProps {
  /** Heaviest first. */
  plates: readonly string[];
  unit: WeightUnit;
  side: 'left' | 'right';
}

const FULL_SIZE_PLATES: Record<WeightUnit, number> = { kg: 20, lb: 45 };
const MIN_LARGE_PLATE_RATIO = 0.2;
const MAX_LABELLED_PLATE_COUNT = 4;

/** One end of the drawn barbell: the collar, the plates and the free end of the sleeve. */
export function BarbellSleeve({ plates, unit, side }: BarbellSleeveProps): ReactElement {
  const { minPlateHeight, maxPlateHeight } = workoutSizes;
  return (
    <View aria-hidden style={[styles.sleeve, side === 'left' && styles.mirrored]}>
      <View style={styles.collar} />
      {plates.map((plate, index) => {
        const ratio = Math.min(Number(plate) / FULL_SIZE_PLATES[unit], 1);
        const isLarge = ratio >= MIN_LARGE_PLATE_RATIO;
        const height = minPlateHeight + (maxPlateHeight - minPlateHeight) * Math.sqrt(ratio);
        return (
          <View key={index} style={[styles.plate, isLarge && styles.largePlate, { height }]}>
            {isLarge && plates.length <= MAX_LABELLED_PLATE_COUNT && (
              <AppText
                variant="footnoteStrong"
                color={colors.textOnAction}
                numberOfLines={1}
                allowFontScaling={false}
              >
                {plate}
              </AppText>
            )}
          </View>
        );
      })}
      <View style={styles.end} />
    </View>
  );
}

const styles = StyleSheet.create({
  sleeve: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: borderWidths.thin },
  mirrored: { flexDirection: 'row-reverse' },
  collar: {
    width: workoutSizes.collarWidth,
    height: workoutSizes.collarHeight,
    borderRadius: radii.bar,
    backgroundColor: colors.textSecondary,
  },
  plate: {
    width: workoutSizes.smallPlateWidth,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.bar,
    backgroundColor: colors.textPrimary,
  },
  largePlate: { width: workoutSizes.largePlateWidth, backgroundColor: colors.textChart },
  end: {
    width: spacing.xxxl,
    minWidth: spacing.xs,
    flexShrink: 20,
    height: workoutSizes.sleeveHeight,
    borderRadius: radii.bar,
    backgroundColor: colors.textTertiary,
  },
});
