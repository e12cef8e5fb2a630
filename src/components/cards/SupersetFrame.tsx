import Link2 from 'lucide-react-native/icons/link-2';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  applyOpacity,
  borderWidths,
  colors,
  iconSizes,
  opacities,
  radii,
  sizes,
  spacing,
} from '../../theme';
import { IconTile } from '../graphics/IconTile';
import { AppText } from '../text/AppText';

interface SupersetFrameProps {
  caption?: string;
  /** The right side of the header, such as the round or an Unpair button. */
  trailing?: ReactNode;
  children: ReactNode;
}

export function SupersetFrame({ caption, trailing, children }: SupersetFrameProps): ReactElement {
  return (
    <View style={styles.frame}>
      <View style={styles.header}>
        {caption ? (
          <IconTile icon={Link2} color={colors.superset} />
        ) : (
          <Link2 size={iconSizes.row} color={colors.superset} />
        )}
        <View style={styles.title}>
          <AppText variant="overline" color={colors.superset}>
            Superset
          </AppText>
          {caption ? <AppText variant="caption">{caption}</AppText> : null}
        </View>
        {trailing}
      </View>
      <View style={styles.cards}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    borderRadius: radii.frame,
    borderWidth: borderWidths.thin,
    borderColor: applyOpacity(colors.superset, opacities.tintBorder),
    backgroundColor: applyOpacity(colors.superset, opacities.highlight),
  },
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.cardGap,
    paddingHorizontal: spacing.lg,
  },
  title: { flex: 1, paddingVertical: spacing.md },
  cards: { gap: spacing.sm, paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
});
