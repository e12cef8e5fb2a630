import Delete from 'lucide-react-native/icons/delete';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { borderWidths, colors, iconSizes, radii, sizes, spacing } from '../../theme';
import { AppPressable } from '../buttons/AppPressable';
import { useControlSurface } from '../cards/SurfaceContext';
import { AppText } from '../text/AppText';
import { FieldError } from './FieldError';
import { applyKey, DECIMAL_KEY, DELETE_KEY } from './keypadInput';

export interface KeypadProps {
  /** The first digit after mounting replaces `value`; later ones append to it. */
  value: string;
  unit?: string;
  error?: string | null;
  allowsDecimal?: boolean;
  onChange: (text: string) => void;
}

const KEY_ROWS = [
  ['7', '8', '9'],
  ['4', '5', '6'],
  ['1', '2', '3'],
  [DECIMAL_KEY, '0', DELETE_KEY],
];
const KEY_LABELS: Record<string, string> = {
  [DECIMAL_KEY]: 'Decimal point',
  [DELETE_KEY]: 'Backspace',
};

export function Keypad({
  value,
  unit,
  error,
  allowsDecimal = true,
  onChange,
}: KeypadProps): ReactElement {
  const [isDirty, setIsDirty] = useState(false);
  const surface = useControlSurface();

  function pressKey(key: string): void {
    setIsDirty(true);
    onChange(applyKey(isDirty || key === DELETE_KEY ? value : '', key));
  }

  return (
    <View style={styles.keypad}>
      <View
        accessible
        aria-live="polite"
        style={[styles.display, surface, Boolean(error) && styles.invalid]}
      >
        <AppText variant="keypadValue" color={value ? colors.textPrimary : colors.textTertiary}>
          {value || '–'}
        </AppText>
        {unit ? <AppText variant="caption">{unit}</AppText> : null}
      </View>
      <FieldError message={error} />
      {KEY_ROWS.map((keys, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {keys.map(key => (
            <AppPressable
              key={key}
              aria-label={KEY_LABELS[key] ?? key}
              isDisabled={key === DECIMAL_KEY && !allowsDecimal}
              onPress={() => pressKey(key)}
              style={styles.key}
            >
              {key === DELETE_KEY ? (
                <Delete size={iconSizes.tab} color={colors.textPrimary} />
              ) : (
                <AppText variant="stepperValue">{key}</AppText>
              )}
            </AppPressable>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { gap: spacing.sm },
  display: { alignItems: 'center', padding: spacing.md, borderRadius: radii.card },
  invalid: { borderColor: colors.textDanger },
  row: { flexDirection: 'row', gap: spacing.sm },
  key: {
    flex: 1,
    minHeight: sizes.largeTouchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    borderWidth: borderWidths.thin,
    borderColor: colors.divider,
    backgroundColor: colors.cardRaised,
  },
});
