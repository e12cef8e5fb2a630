import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ListRow, type ListRowProps } from '../../../components/lists/ListRow';
import { colors, iconSizes, sizes, spacing } from '../../../theme';

interface ActionRowProps extends Omit<ListRowProps, 'icon'> {
  icon: LucideIcon;
}

export function ActionRow({ icon: Icon, ...rowProps }: ActionRowProps): ReactElement {
  return (
    <ListRow
      leading={<Icon size={iconSizes.row} color={colors.action} />}
      labelColor={colors.action}
      hasChevron={false}
      style={styles.row}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, gap: spacing.sm },
});
