import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { borderWidths, colors, maxFontScales, radii, sizes, spacing } from '../../theme';
import { formatCount } from '../../utils/formatNumber';
import { AppPressable } from '../buttons/AppPressable';
import { useIsNarrowLayout } from '../layout/useIsNarrowLayout';
import { AppText } from '../text/AppText';

interface EffortPickerProps {
  rpe: number | null;
  /** Pressing the selected key passes null. */
  onChange: (rpe: number | null) => void;
}

const MAX_RPE = 10;
const RPE_KEYS = [6, 7, 8, 9, MAX_RPE];
const HALF_STEP = 0.5;

function describeEffort(rpe: number): string {
  const repsInReserve = MAX_RPE - rpe;
  if (!Number.isInteger(repsInReserve)) {
    return `${Math.floor(repsInReserve)}–${Math.ceil(repsInReserve)} reps left`;
  }
  return repsInReserve === 0 ? 'Nothing left' : `About ${formatCount(repsInReserve, 'rep')} left`;
}

export function EffortPicker({ rpe, onChange }: EffortPickerProps): ReactElement {
  const isNarrow = useIsNarrowLayout();
  const wholeRpe = rpe === null ? null : Math.floor(rpe);
  const hasHalfStep = rpe !== wholeRpe;
  return (
    <View style={styles.picker}>
      <View style={styles.header}>
        <AppText variant="overline">Effort · optional</AppText>
        <AppText variant="footnoteStrong" color={colors.action} aria-live="polite">
          {rpe === null ? '' : describeEffort(rpe)}
        </AppText>
      </View>
      <View style={[styles.keys, isNarrow && styles.narrowKeys]}>
        {RPE_KEYS.map(value => (
          <AppPressable
            key={value}
            role="radio"
            aria-label={`RPE ${value}`}
            aria-checked={value === wholeRpe}
            onPress={() => onChange(value === rpe ? null : value)}
            style={[styles.key, value === wholeRpe && styles.selectedKey]}
          >
            <AppText
              variant="setValue"
              color={value === wholeRpe ? colors.textOnAction : colors.textPrimary}
              maxFontSizeMultiplier={maxFontScales.display}
            >
              {value}
            </AppText>
          </AppPressable>
        ))}
        <AppPressable
          role="checkbox"
          aria-label="+0.5 RPE"
          aria-checked={hasHalfStep}
          isDisabled={wholeRpe === null || wholeRpe === MAX_RPE}
          onPress={() => onChange(hasHalfStep ? wholeRpe : wholeRpe && wholeRpe + HALF_STEP)}
          style={[styles.key, styles.halfKey, hasHalfStep && styles.selectedKey]}
        >
          <AppText
            variant="captionStrong"
            color={hasHalfStep ? colors.textOnAction : colors.textPrimary}
            maxFontSizeMultiplier={maxFontScales.fixed}
          >
            +0.5
          </AppText>
        </AppPressable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.sm,
  },
  keys: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  narrowKeys: { columnGap: spacing.none },
  key: {
    flex: 1,
    minHeight: sizes.largeTouchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: borderWidths.thin,
    borderColor: colors.divider,
    backgroundColor: colors.fillSubtle,
  },
  halfKey: { borderColor: colors.controlBorder, backgroundColor: colors.transparent },
  selectedKey: { borderColor: colors.action, backgroundColor: colors.action },
});
