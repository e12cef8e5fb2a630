import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  borderWidths,
  colors,
  getTint,
  iconSizes,
  radii,
  sizes,
  spacing,
  type Color,
} from '../../theme';
import { AppText } from '../text/AppText';

interface TagProps {
  text: string;
  icon?: LucideIcon;
  color?: Color;
}

/** A tinted, read-only label that is as wide as its text, in a row or a column. */
export function Tag({ text, icon: Icon, color = colors.action }: TagProps): ReactElement {
  return (
    <View style={styles.container}>
      <View style={[styles.tag, getTint(color)]}>
        {Icon && (
          <View>
            <Icon size={iconSizes.inline} color={color} />
          </View>
        )}
        <AppText variant="footnoteStrong" color={color} style={styles.text}>
          {text}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center' },
  tag: {
    minHeight: sizes.tag,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.iconGap,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.chip,
    borderWidth: borderWidths.thin,
  },
  text: { flexShrink: 1 },
});
