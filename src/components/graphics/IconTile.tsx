import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { borderWidths, colors, getTint, iconSizes, radii, sizes, type Color } from '../../theme';

interface IconTileProps {
  icon: LucideIcon;
  color?: Color;
  size?: keyof typeof DIMENSIONS;
}

const DIMENSIONS = {
  small: { width: sizes.tileSmall, borderRadius: radii.chip, iconSize: iconSizes.row },
  medium: { width: sizes.tileMedium, borderRadius: radii.control, iconSize: iconSizes.tab },
  large: { width: sizes.tileLarge, borderRadius: radii.hero, iconSize: iconSizes.state },
};

export function IconTile({
  icon: Icon,
  color = colors.action,
  size = 'small',
}: IconTileProps): ReactElement {
  const { width, borderRadius, iconSize } = DIMENSIONS[size];
  return (
    <View aria-hidden style={[styles.tile, getTint(color), { width, height: width, borderRadius }]}>
      <Icon size={iconSize} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderWidth: borderWidths.thin },
});
