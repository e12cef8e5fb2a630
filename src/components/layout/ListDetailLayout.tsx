import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { borderWidths, colors, sizes } from '../../theme';
import { useIsWideLayout } from './useIsWideLayout';

interface ListDetailLayoutProps {
  list: ReactNode;
  detail: ReactNode;
  /** The pane that fills a narrow screen. With `list`, the caller pushes a screen for the detail. */
  narrowPane?: 'list' | 'detail';
}

/**
 * Each pane holds a whole screen, which applies its own safe area. A pane that has been shown stays
 * mounted, so an open form survives a resize or a rotation.
 */
export function ListDetailLayout({
  list,
  detail,
  narrowPane = 'list',
}: ListDetailLayoutProps): ReactElement {
  const isWide = useIsWideLayout();
  const isListVisible = isWide || narrowPane === 'list';
  const isDetailVisible = isWide || narrowPane === 'detail';
  const [isDetailMounted, setIsDetailMounted] = useState(isDetailVisible);
  if (isDetailVisible && !isDetailMounted) {
    setIsDetailMounted(true);
  }
  const listStyle = isWide ? styles.listPane : styles.flexiblePane;
  return (
    <View style={styles.panes}>
      <View
        collapsable={false}
        aria-hidden={!isListVisible}
        style={isListVisible ? listStyle : styles.hiddenPane}
      >
        {list}
      </View>
      <View
        collapsable={false}
        aria-hidden={!isDetailVisible}
        style={isDetailVisible ? styles.flexiblePane : styles.hiddenPane}
      >
        {isDetailMounted && detail}
      </View>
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
  // With `display: 'none'`, iOS would remove the pane's native views, an open modal included.
  hiddenPane: { width: 0, overflow: 'hidden' },
});
