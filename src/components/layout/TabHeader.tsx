import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';
import { borderWidths, colors, durations, maxFontScales, spacing } from '../../theme';
import { AppText } from '../text/AppText';
import { Overline } from '../text/Overline';

export interface TabHeaderProps {
  overline: string;
  /** A shorter `overline` for the collapsed header. */
  compactOverline?: string;
  title: string;
  /** One round icon button. */
  action?: ReactNode;
  isCollapsed: boolean;
}

export function TabHeader({
  overline,
  compactOverline = overline,
  title,
  action,
  isCollapsed,
}: TabHeaderProps): ReactElement {
  const progress = useDerivedValue(() =>
    withTiming<number>(isCollapsed ? 1 : 0, { duration: durations.toggle }),
  );
  const headerStyle = useAnimatedStyle(() => ({
    paddingTop: spacing.cardGap * (1 - progress.value),
    paddingBottom: spacing.cardGap * (1 - progress.value),
  }));
  const expandedStyle = useAnimatedStyle(() => ({ opacity: 1 - progress.value }));
  const compactStyle = useAnimatedStyle(() => ({ opacity: progress.value }));

  return (
    <Animated.View style={[styles.header, isCollapsed && styles.collapsed, headerStyle]}>
      <View style={styles.titles}>
        <Animated.View style={[styles.expanded, expandedStyle]}>
          <Overline text={overline} />
          <AppText variant="tabTitle">{title}</AppText>
        </Animated.View>
        {isCollapsed && (
          <Animated.View aria-hidden style={[styles.compact, compactStyle]}>
            <AppText variant="title" maxFontSizeMultiplier={maxFontScales.display}>
              {title}
            </AppText>
            <AppText
              variant="overline"
              color={colors.action}
              numberOfLines={1}
              style={styles.compactOverline}
            >
              {compactOverline}
            </AppText>
          </Animated.View>
        )}
      </View>
      {action}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    borderBottomWidth: borderWidths.thin,
    borderColor: colors.transparent,
  },
  collapsed: { borderColor: colors.divider },
  titles: { flex: 1, justifyContent: 'center' },
  expanded: { gap: spacing.xxs },
  compact: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: spacing.cardGap,
  },
  compactOverline: { flexShrink: 1 },
});
