import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
} from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { durations, spacing } from '../../../theme';

interface ZoomableFrameProps {
  /** `offset` is 1 for a swipe to the left and -1 for a swipe to the right. */
  onSwipe: (offset: number) => void;
  children: ReactNode;
}

const MAX_SCALE = 5;
/** Larger than the first finger's drift before the second finger of a pinch lands. */
const SWIPE_ACTIVATION_DISTANCE = 24;
const MIN_SWIPE_DISTANCE = 32;

/** Magnifies `children` for the duration of a pinch. */
export function ZoomableFrame({ onSwipe, children }: ZoomableFrameProps): ReactElement {
  const scale = useSharedValue(1);
  const focalPoint = useSharedValue<[number, number, number]>([0, 0, 0]);

  const pinchGesture = usePinchGesture({
    onUpdate: event => {
      'worklet';
      if (scale.get() === 1) {
        focalPoint.set([event.focalX, event.focalY, 0]);
      }
      scale.set(Math.min(MAX_SCALE, Math.max(1, event.scale)));
    },
    onDeactivate: () => {
      'worklet';
      scale.set(withTiming(1, { duration: durations.cardSlide }));
    },
  });
  const swipeGesture = usePanGesture({
    maxPointers: 1,
    activeOffsetX: [-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE],
    onDeactivate: event => {
      'worklet';
      if (!event.canceled && Math.abs(event.translationX) > MIN_SWIPE_DISTANCE) {
        scheduleOnRN(onSwipe, -Math.sign(event.translationX));
      }
    },
  });
  const gesture = useCompetingGestures(pinchGesture, swipeGesture);
  const zoomStyle = useAnimatedStyle(() => ({
    transformOrigin: focalPoint.value,
    transform: [{ scale: scale.value }],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.frame}>
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden', marginHorizontal: -spacing.gutter },
});
