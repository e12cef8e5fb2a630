import { useEffect, useState, type ReactElement } from 'react';
import {
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { borderWidths, colors, durations, radii, sizes, spacing } from '../../theme';
import { useIsWideLayout } from '../layout/useIsWideLayout';
import { SheetContent, type SheetProps } from './SheetContent';

/** The scrim and the sliding surface of a sheet. */
export function SheetPanel(props: SheetProps): ReactElement {
  const { isVisible, isScrollable = true, onClose } = props;
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  const windowHeight = useWindowDimensions().height;
  const progress = useSharedValue(0);
  const dragOffset = useSharedValue(0);
  const [openedAt] = useState(Date.now);

  // The second tap of a double tap lands on the scrim, and must not close what the first opened.
  function handleScrimPress(): void {
    if (Date.now() - openedAt > durations.doubleTap) {
      onClose();
    }
  }

  useEffect(() => {
    const easing = isVisible ? Easing.out(Easing.cubic) : Easing.linear;
    progress.set(withTiming(isVisible ? 1 : 0, { duration: durations.sheet, easing }));
  }, [isVisible, progress]);

  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.value }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.value) * windowHeight + dragOffset.value }],
  }));
  const shapeStyle = isWide
    ? [styles.floating, { marginBottom: insets.bottom + spacing.lg }]
    : [styles.docked, { paddingBottom: insets.bottom }];

  return (
    <GestureHandlerRootView style={styles.fill}>
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, styles.scrim, scrimStyle]}>
        <Pressable
          tabIndex={-1}
          disabled={!isVisible}
          onPress={handleScrimPress}
          style={styles.fill}
        />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.overlay}
      >
        <View
          style={[
            styles.overlay,
            isWide ? styles.centered : styles.bottom,
            { paddingTop: insets.top + spacing.lg },
          ]}
        >
          <Animated.View
            aria-hidden={!isVisible}
            onAccessibilityEscape={onClose}
            style={[
              styles.panel,
              shapeStyle,
              !isScrollable && styles.fill,
              !isVisible && styles.inert,
              slideStyle,
            ]}
          >
            <SheetContent {...props} dragOffset={dragOffset} />
          </Animated.View>
        </View>
      </KeyboardAvoidingView>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrim: { backgroundColor: colors.scrim },
  overlay: { flex: 1, pointerEvents: 'box-none' },
  bottom: { justifyContent: 'flex-end' },
  centered: { justifyContent: 'center' },
  panel: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    flexShrink: 1,
    alignSelf: 'center',
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  docked: {
    borderTopWidth: borderWidths.thin,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  floating: {
    paddingBottom: spacing.xs,
    borderWidth: borderWidths.thin,
    borderRadius: radii.sheet,
  },
  inert: { pointerEvents: 'box-only' },
});
