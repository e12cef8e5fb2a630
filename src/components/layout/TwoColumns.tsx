import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { useIsWideLayout } from './useIsWideLayout';

interface TwoColumnsProps {
  left: ReactNode;
  right: ReactNode;
}

/** Side by side on wide screens; `left` above `right` on phones. */
export function TwoColumns({ left, right }: TwoColumnsProps): ReactElement {
  const isWide = useIsWideLayout();
  const columnStyle = [styles.stack, isWide && styles.column];
  return (
    <View style={isWide ? styles.row : styles.stack}>
      <View style={columnStyle}>{left}</View>
      <View style={columnStyle}>{right}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sectionGap },
  stack: { gap: spacing.cardGap },
  column: { flex: 1 },
});
