import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View, type ScrollViewInstance } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../../theme';
import { Page } from './Page';
import { ScreenFooter } from './ScreenFooter';
import { ScrollBody } from './ScrollBody';

export interface ScreenProps {
  /** Pinned above the body, without gutters. */
  header?: ReactNode;
  /** Pinned under the body and above the keyboard. */
  footer?: ReactNode;
  /** Pass false when a child scrolls by itself, such as a FlashList. */
  isScrollable?: boolean;
  /** Lifts the 560 limit on wide screens. */
  isFullWidth?: boolean;
  hasGlow?: boolean;
  scrollRef?: Ref<ScrollViewInstance>;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  isScrollable = true,
  isFullWidth,
  hasGlow,
  scrollRef,
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const column = !isFullWidth && styles.centered;
  // Without a footer, the content scrolls under the home indicator and ends above it.
  const scrollInset = isScrollable && !footer ? insets.bottom : 0;
  return (
    <Page insets={{ ...insets, bottom: insets.bottom - scrollInset }} hasGlow={hasGlow}>
      <View style={column}>{header}</View>
      {isScrollable ? (
        <ScrollBody
          ref={scrollRef}
          contentContainerStyle={[column, { paddingBottom: scrollInset + spacing.lg }]}
        >
          {children}
        </ScrollBody>
      ) : (
        <View style={[styles.staticBody, column]}>{children}</View>
      )}
      <ScreenFooter>{footer}</ScreenFooter>
    </Page>
  );
}

const styles = StyleSheet.create({
  centered: { width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center' },
  staticBody: { flex: 1, gap: spacing.cardGap, paddingHorizontal: spacing.gutter },
});
