import Lock from 'lucide-react-native/icons/lock';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsNarrowLayout } from '../../../components/layout/useIsNarrowLayout';
import { ListItem, type ListItemProps } from '../../../components/lists/ListItem';
import { AppText } from '../../../components/text/AppText';
import { useAppDispatch, useAppSelector } from '../../../hooks/storeHooks';
import { contextPartToggled, selectExcludedParts } from '../../../store/planner/plannerSlice';
import { colors, iconSizes, sizes, spacing } from '../../../theme';
import type { RequestRow } from '../describeRequest';

export function ContextRow({ label, icon: Icon, value, part }: RequestRow): ReactElement {
  const dispatch = useAppDispatch();
  const excludedParts = useAppSelector(selectExcludedParts);
  const isNarrow = useIsNarrowLayout();
  const isIncluded = !part || !excludedParts.includes(part);
  const CheckboxIcon = isIncluded ? SquareCheck : Square;
  const checkboxProps: Partial<ListItemProps> | undefined = part && {
    role: 'checkbox',
    'aria-checked': isIncluded,
    onPress: () => dispatch(contextPartToggled(part)),
  };
  return (
    <ListItem style={styles.row} {...checkboxProps}>
      <Icon size={iconSizes.row} color={colors.textChart} />
      <View style={isNarrow ? styles.stackedText : styles.inlineText}>
        <AppText variant="caption">{label}</AppText>
        <AppText
          variant={isIncluded ? 'captionStrong' : 'caption'}
          align={isNarrow ? 'left' : 'right'}
          style={!isNarrow && styles.value}
        >
          {isIncluded ? value : 'Left out'}
        </AppText>
      </View>
      {part ? (
        <CheckboxIcon
          size={iconSizes.row}
          color={isIncluded ? colors.action : colors.textSecondary}
        />
      ) : (
        <Lock size={iconSizes.row} color={colors.textTertiary} />
      )}
    </ListItem>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, gap: spacing.cardGap },
  stackedText: { flex: 1 },
  inlineText: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.cardGap },
  value: { flex: 1 },
});
