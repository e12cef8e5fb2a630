import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { colors, fontWeights, typography } from '../../theme';
import { AppText, type AppTextProps } from './AppText';

interface FigureProps extends Omit<AppTextProps, 'children'> {
  /** A word after a number is drawn as a unit: `3 × 8 · 62.5 kg`, `62.5 kg × 8`, `7 h 40 min`. */
  value: string | number;
  /** Any trailing text in the unit's style, such as `kg` or `/ 2,600 kcal`. */
  unit?: string;
}

const SEPARATOR = ' · ';
const UNIT_OR_SEPARATOR = /( · | [A-Za-z]+)/;
const ENDS_WITH_NUMBER = /\d[KM]?$/;

export function Figure({
  value,
  unit,
  variant = 'setValue',
  style,
  ...textProps
}: FigureProps): ReactElement {
  const parts = String(value).split(UNIT_OR_SEPARATOR);
  return (
    <AppText variant={variant} role={undefined} style={[styles.figure, style]} {...textProps}>
      {parts.map((part, index) =>
        part === SEPARATOR || ENDS_WITH_NUMBER.test(parts[index - 1] ?? '') ? (
          <Text key={index} style={part === SEPARATOR ? styles.separator : styles.unit}>
            {part}
          </Text>
        ) : (
          part
        ),
      )}
      {unit ? <Text style={styles.unit}>{` ${unit}`}</Text> : null}
    </AppText>
  );
}

const styles = StyleSheet.create({
  figure: { fontVariant: ['tabular-nums'] },
  separator: { color: colors.textSecondary },
  unit: {
    color: colors.textSecondary,
    fontSize: typography.footnote.fontSize,
    fontWeight: fontWeights.semibold,
    letterSpacing: 0,
  },
});
