import { clamp } from 'es-toolkit';
import ChevronsLeftRight from 'lucide-react-native/icons/chevrons-left-right';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { colors, iconSizes, photoSizes, radii, shadows, sizes, spacing } from '../../../theme';

interface DividerSliderProps {
  before: ReactNode;
  after: ReactNode;
}

const INITIAL_PERCENT = 50;
const STEP_PERCENT = 10;
const DRAG_ACTIVATION_DISTANCE = 4;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Shows `before` left of a draggable divider and `after` right of it. */
export function DividerSlider({ before, after }: DividerSliderProps): ReactElement {
  const [width, setWidth] = useState(0);
  const [settledPercent, setSettledPercent] = useState(INITIAL_PERCENT);
  const percent = useSharedValue(INITIAL_PERCENT);

  const dragGesture = usePanGesture({
    activeOffsetX: [-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE],
    onUpdate: event => {
      'worklet';
      percent.set(Math.min(100, Math.max(0, (event.x / width) * 100)));
    },
    onDeactivate: () => {
      'worklet';
      scheduleOnRN(setSettledPercent, Math.round(percent.get()));
    },
  });
  // Opposite translations move the clipping edge without a layout pass.
  const clipStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (percent.value / 100 - 1) * width }],
  }));
  const contentStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (1 - percent.value / 100) * width }],
  }));

  function stepDivider({ nativeEvent }: AccessibilityActionEvent): void {
    const step = nativeEvent.actionName === 'increment' ? STEP_PERCENT : -STEP_PERCENT;
    const nextPercent = clamp(settledPercent + step, 0, 100);
    percent.set(nextPercent);
    setSettledPercent(nextPercent);
  }

  return (
    <GestureDetector gesture={dragGesture} touchAction="pan-y">
      <View
        collapsable={false}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        style={StyleSheet.absoluteFill}
      >
        {after}
        <Animated.View style={[StyleSheet.absoluteFill, styles.clip, clipStyle]}>
          <Animated.View style={[StyleSheet.absoluteFill, contentStyle]}>{before}</Animated.View>
        </Animated.View>
        <Animated.View style={[styles.line, clipStyle]}>
          <View
            accessible
            role="slider"
            aria-label="Divider"
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={settledPercent}
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={stepDivider}
            style={styles.handle}
          >
            <ChevronsLeftRight size={iconSizes.tab} color={colors.textOnAction} />
          </View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden', backgroundColor: colors.cardRaised },
  line: {
    position: 'absolute',
    right: -photoSizes.dividerLine / 2,
    width: photoSizes.dividerLine,
    height: '100%',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: spacing.huge + spacing.xxl,
    backgroundColor: colors.textPrimary,
  },
  handle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.textPrimary,
    boxShadow: shadows.floating,
  },
});
