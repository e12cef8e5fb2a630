import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { borderWidths, colors, sizes } from '../../theme';
import { useIsWideLayout } from './useIsWideLayout';

interface ListDetailLayoutProps {
  list: ReactNode;
  /** Rendered only on wide screens; on phones the caller pushes a screen instead. */
  detail: ReactNode;
}

/** Each pane holds a whole screen, which applies its own safe area. */
export function ListDetailLayout({ list, detail }: ListDetailLayoutProps): ReactElement {
  const isWide = useIsWideLayout();
  return (
    <View style={styles.panes}>
      <View style={isWide ? styles.listPane : styles.flexiblePane}>{list}</View>
      {isWide && <View style={styles.flexiblePane}>{detail}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row', backgroundColor: colors.background },
  listPane: {
    width: sizes.listPane,
    maxWidth: '48%',
    borderRightWidth: borderWidths.thin,
    borderColor: colors.divider,
  },
  flexiblePane: { flex: 1 },
});
