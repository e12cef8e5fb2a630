import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme';
import { Page } from './Page';
import { ScreenFooter } from './ScreenFooter';
import { ScrollBody } from './ScrollBody';
import { TabHeader, type TabHeaderProps } from './TabHeader';
import { useIsWideLayout } from './useIsWideLayout';

/** Spread on a list to give it the gutters and let it collapse the header. */
export interface TabScrollProps {
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  scrollEventThrottle: number;
  contentContainerStyle: { paddingHorizontal: number; paddingBottom: number };
}

interface TabScreenProps extends Omit<TabHeaderProps, 'isCollapsed'> {
  /** Pinned under the header, such as a segmented control. */
  toolbar?: ReactNode;
  footer?: ReactNode;
  /** Content to scroll, or a function that renders its own list. */
  children: ReactNode | ((scrollProps: TabScrollProps) => ReactNode);
}

// The offsets differ by more than the header shrinks, so collapsing cannot trigger expanding.
const COLLAPSE_OFFSET = 36;
const EXPAND_OFFSET = 4;
const SCROLL_THROTTLE_MS = 16;

export function TabScreen({
  toolbar,
  footer,
  children,
  ...headerProps
}: TabScreenProps): ReactElement {
  const [isCollapsed, setIsCollapsed] = useState(false);
  const insets = useSafeAreaInsets();
  // The side rail covers the left inset, and the tab bar covers the bottom one.
  const coveredInset = useIsWideLayout() ? { left: 0 } : { bottom: 0 };

  const scrollProps: TabScrollProps = {
    onScroll: ({ nativeEvent }) =>
      setIsCollapsed(nativeEvent.contentOffset.y > (isCollapsed ? EXPAND_OFFSET : COLLAPSE_OFFSET)),
    scrollEventThrottle: SCROLL_THROTTLE_MS,
    contentContainerStyle: styles.content,
  };

  return (
    <Page hasGlow insets={{ ...insets, ...coveredInset }}>
      <TabHeader isCollapsed={isCollapsed} {...headerProps} />
      {toolbar ? (
        <View style={[styles.toolbar, isCollapsed && styles.collapsedToolbar]}>{toolbar}</View>
      ) : null}
      <View style={styles.body}>
        {typeof children === 'function' ? (
          children(scrollProps)
        ) : (
          <ScrollBody {...scrollProps}>{children}</ScrollBody>
        )}
      </View>
      <ScreenFooter>{footer}</ScreenFooter>
    </Page>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    gap: spacing.cardGap,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.cardGap,
  },
  collapsedToolbar: { paddingTop: spacing.cardGap },
  body: { flex: 1 },
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
});
