import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppPressable } from '../../../components/buttons/AppPressable';
import { AppText } from '../../../components/text/AppText';
import {
  TIME_RANGE_LABELS,
  TIME_RANGES,
  type TimeRange,
} from '../../../domain/statistics/timeRange';
import { colors, maxFontScales, radii, sizes, spacing } from '../../../theme';

interface TimeRangePickerProps {
  value: TimeRange;
  onChange: (range: TimeRange) => void;
}

function UnmemoizedTimeRangePicker({ value, onChange }: TimeRangePickerProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Time range" style={styles.row}>
      {TIME_RANGES.map(range => (
        <AppPressable
          key={range}
          role="radio"
          aria-label={TIME_RANGE_LABELS[range]}
          aria-checked={range === value}
          onPress={() => onChange(range)}
          style={styles.target}
        >
          <View style={[styles.pill, range === value && styles.selected]}>
            <AppText
              variant="captionStrong"
              color={range === value ? colors.textOnAction : colors.textSecondary}
              maxFontSizeMultiplier={maxFontScales.display}
            >
              {range}
            </AppText>
          </View>
        </AppPressable>
      ))}
    </View>
  );
}

/** Its card renders again at every step of a scrub. */
export const TimeRangePicker = memo(UnmemoizedTimeRangePicker);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingVertical: spacing.xs },
  target: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  pill: {
    minWidth: sizes.thumbnail,
    alignItems: 'center',
    paddingVertical: spacing.iconGap,
    borderRadius: radii.pill,
  },
  selected: { backgroundColor: colors.action },
});
