import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useContext, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import {
  borderWidths,
  colors,
  getTint,
  maxFontScales,
  radii,
  sizes,
  spacing,
  typography,
} from '../../theme';
import { IconButton } from '../buttons/IconButton';
import { OptionalPressable } from '../buttons/OptionalPressable';
import { useControlSurface } from '../cards/SurfaceContext';
import { useIsNarrowLayout } from '../layout/useIsNarrowLayout';
import { AppText } from '../text/AppText';
import { Figure } from '../text/Figure';
import { BaseTextInput } from './BaseTextInput';
import { FieldError } from './FieldError';
import { StepHapticContext } from './StepHapticContext';

interface StepperProps {
  /** `Weight` names the buttons `Decrease weight`, `Increase weight` and `Weight, 62.5 kg`. */
  label: string;
  caption?: string;
  value: string | number;
  unit?: string;
  error?: string | null;
  canDecrement?: boolean;
  canIncrement?: boolean;
  onDecrement: () => void;
  onIncrement: () => void;
  /** Requests the keypad. */
  onPressValue?: () => void;
  /** Makes the value a text input named `label`, instead of `onPressValue`. */
  onChangeText?: (text: string) => void;
}

export function Stepper({
  label,
  caption,
  value,
  unit,
  error,
  canDecrement = true,
  canIncrement = true,
  onDecrement,
  onIncrement,
  onPressValue,
  onChangeText,
}: StepperProps): ReactElement {
  const playHaptic = useContext(StepHapticContext);
  const surface = useControlSurface();
  const isStacked = useIsNarrowLayout();

  function applyStep(onStep: () => void): void {
    playHaptic();
    onStep();
  }

  return (
    <View style={[styles.stepper, surface]}>
      <View style={isStacked ? styles.stack : styles.row}>
        <View style={isStacked ? styles.stackedLabel : styles.label}>
          <AppText variant="overline">{label}</AppText>
          {caption ? <AppText variant="footnote">{caption}</AppText> : null}
        </View>
        <View style={styles.row}>
          <IconButton
            isLarge
            icon={Minus}
            label={`Decrease ${label.toLowerCase()}`}
            isDisabled={!canDecrement}
            onPress={() => applyStep(onDecrement)}
            style={styles.key}
          />
          <OptionalPressable
            aria-label={onPressValue && `${label}, ${value} ${unit ?? ''}`.trim()}
            onPress={onPressValue}
            style={[styles.value, isStacked && styles.stackedValue]}
          >
            <View>
              {onChangeText ? (
                <BaseTextInput
                  selectTextOnFocus
                  aria-label={label}
                  inputMode="decimal"
                  maxFontSizeMultiplier={maxFontScales.display}
                  value={String(value)}
                  onChangeText={onChangeText}
                  style={styles.input}
                />
              ) : (
                <Figure variant="stepperValue" aria-live="polite" value={value} unit={unit} />
              )}
              {(onPressValue || onChangeText) && (
                <View style={[styles.underline, onChangeText && styles.inputUnderline]}>
                  <Svg width="100%" height={borderWidths.thick}>
                    <Line
                      x2="100%"
                      y1={1}
                      y2={1}
                      stroke={colors.controlBorder}
                      strokeDasharray="3 2"
                    />
                  </Svg>
                </View>
              )}
            </View>
          </OptionalPressable>
          <IconButton
            isLarge
            icon={Plus}
            color={colors.action}
            label={`Increase ${label.toLowerCase()}`}
            isDisabled={!canIncrement}
            onPress={() => applyStep(onIncrement)}
            style={[styles.key, getTint(colors.action)]}
          />
        </View>
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { gap: spacing.sm, padding: spacing.md, borderRadius: radii.control },
  row: { flexDirection: 'row', alignItems: 'center' },
  stack: { gap: spacing.sm },
  label: { flex: 1, gap: spacing.xxs, paddingHorizontal: spacing.xxs },
  stackedLabel: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  key: { borderRadius: radii.control },
  value: {
    minWidth: sizes.stepperValue,
    minHeight: sizes.largeTouchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
  },
  stackedValue: { flex: 1 },
  input: { ...typography.stepperValue, width: sizes.stepperValue, textAlign: 'center' },
  inputUnderline: { left: spacing.xxl, right: spacing.xxl, bottom: spacing.none },
  underline: { position: 'absolute', left: 0, right: 0, bottom: -spacing.iconGap },
});
