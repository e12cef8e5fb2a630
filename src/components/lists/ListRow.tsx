import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, iconSizes, maxFontScales, spacing, type Color } from '../../theme';
import { IconTile } from '../graphics/IconTile';
import { AppText } from '../text/AppText';
import { ListItem, type ListItemProps } from './ListItem';

export interface ListRowProps extends Omit<ListItemProps, 'children'> {
  label: string;
  labelColor?: Color;
  /** A string, or nested `footnote` text. */
  caption?: ReactNode;
  icon?: LucideIcon;
  iconColor?: Color;
  /** Drawn instead of an icon tile, such as a thumbnail or a muscle stripe. */
  leading?: ReactNode;
  value?: string;
  /** Read-only content at the right, such as a figure or a tag. Use `control` for a control. */
  trailing?: ReactNode;
  /** Defaults to true for a pressable row without a `control`. */
  hasChevron?: boolean;
}

export function ListRow({
  label,
  labelColor,
  caption,
  icon,
  iconColor,
  leading,
  value,
  trailing,
  hasChevron,
  ...itemProps
}: ListRowProps): ReactElement {
  const isChevronVisible = hasChevron ?? (itemProps.onPress !== undefined && !itemProps.control);
  const isValueStacked = useWindowDimensions().fontScale > maxFontScales.display;
  return (
    <ListItem {...itemProps}>
      {icon ? <IconTile icon={icon} color={iconColor} /> : leading}
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={labelColor}>
          {label}
        </AppText>
        {value && isValueStacked ? <AppText variant="caption">{value}</AppText> : null}
        {caption ? <AppText variant="footnote">{caption}</AppText> : null}
      </View>
      {value && !isValueStacked ? (
        <AppText variant="caption" align="right" numberOfLines={2} style={styles.value}>
          {value}
        </AppText>
      ) : null}
      {trailing}
      {isChevronVisible && (
        <View style={styles.chevron}>
          <ChevronRight size={iconSizes.row} color={colors.textSecondary} />
        </View>
      )}
    </ListItem>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
  value: { maxWidth: '40%' },
  chevron: { marginLeft: -spacing.sm, marginRight: -spacing.xxs },
});
