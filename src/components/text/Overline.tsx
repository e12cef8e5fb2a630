import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, iconSizes, radii, sizes, spacing, type Color } from '../../theme';
import { AppText } from './AppText';

interface OverlineProps {
  text: string;
  color?: Color;
  icon?: LucideIcon;
  /** Marks something live or current. */
  hasDot?: boolean;
  numberOfLines?: number;
}

/** The coloured line of capitals above a title. */
export function Overline({
  text,
  color = colors.action,
  icon: Icon,
  hasDot,
  numberOfLines,
}: OverlineProps): ReactElement {
  return (
    <View style={styles.row}>
      {hasDot && <View style={[styles.dot, { backgroundColor: color }]} />}
      {Icon && <Icon size={iconSizes.inline} color={color} />}
      <AppText variant="overline" color={color} numberOfLines={numberOfLines} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.iconGap },
  dot: { width: sizes.dot, height: sizes.dot, borderRadius: radii.pill },
  text: { flexShrink: 1 },
});
