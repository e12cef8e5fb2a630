import { useEffect, type ReactElement, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { durations, spacing } from '../../../theme';

interface SlideInProps {
  from: 'top' | 'right';
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Fades and slides its children in when it mounts. */
export function SlideIn({ from, style, children }: SlideInProps): ReactElement {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, { duration: durations.cardSlide })), [progress]);
  const animatedStyle = useAnimatedStyle(() => {
    const distance = (1 - progress.value) * spacing.lg;
    return {
      opacity: progress.value,
      transform: [from === 'top' ? { translateY: -distance } : { translateX: distance }],
    };
  });
  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}
