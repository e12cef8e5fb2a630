import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsNarrowLayout } from '../../../components/layout/useIsNarrowLayout';
import { spacing } from '../../../theme';

interface FieldRowProps {
  children: ReactNode;
}

/** Equal columns, stacked on narrow screens. */
export function FieldRow({ children }: FieldRowProps): ReactElement {
  const isNarrow = useIsNarrowLayout();
  return (
    <View style={[styles.fields, !isNarrow && styles.row]}>
      {Children.map(children, child => (
        <View style={!isNarrow && styles.column}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.cardGap },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
