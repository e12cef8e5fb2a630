import { useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { applyOpacity, borderWidths, colors, opacities, sizes, spacing } from '../../theme';
import { OptionalPressable, type OptionalPressableProps } from '../buttons/OptionalPressable';
import { SeparatorContext } from './SeparatorContext';

export interface ListItemProps extends OptionalPressableProps {
  /** A control of its own at the right, outside the area that `onPress` covers. */
  control?: ReactNode;
  isHighlighted?: boolean;
  /** Removes the side padding, for a row outside a list group. */
  isFlush?: boolean;
}

/** The frame of a row (separator, padding, horizontal layout) around custom content. */
export function ListItem({
  control,
  isHighlighted,
  isFlush,
  style,
  ...contentProps
}: ListItemProps): ReactElement {
  const hasSeparator = useContext(SeparatorContext);
  return (
    <View
      style={[styles.item, hasSeparator && styles.separated, isHighlighted && styles.highlighted]}
    >
      <OptionalPressable
        style={[styles.content, isFlush && styles.flush, style]}
        {...contentProps}
      />
      {control ? <View style={styles.control}>{control}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', alignItems: 'center' },
  separated: { borderTopWidth: borderWidths.thin, borderColor: colors.divider },
  highlighted: { backgroundColor: applyOpacity(colors.action, opacities.highlight) },
  content: {
    flex: 1,
    minHeight: sizes.listRow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.rowPadding,
    paddingVertical: spacing.cardGap,
  },
  flush: { paddingHorizontal: spacing.xxs },
  control: { paddingRight: spacing.cardGap },
});
