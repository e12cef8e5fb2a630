import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { borderWidths, colors, maxFontScales, radii, spacing } from '../../theme';
import { AppPressable } from '../buttons/AppPressable';
import { useControlSurface } from '../cards/SurfaceContext';
import { AppText } from '../text/AppText';

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. Each segment is a `radio`. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const surface = useControlSurface();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.tray, surface, style]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <AppPressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText
                variant="captionStrong"
                align="center"
                color={isSelected ? colors.textPrimary : colors.textSecondary}
                maxFontSizeMultiplier={maxFontScales.display}
              >
                {option.label}
              </AppText>
            </View>
          </AppPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tray: { flexDirection: 'row', paddingHorizontal: spacing.xs, borderRadius: radii.card },
  target: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.xs },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.field,
    borderWidth: borderWidths.thin,
    borderColor: colors.transparent,
  },
  selected: { borderColor: colors.borderStrong, backgroundColor: colors.cardRaised },
});
