import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { durations, opacities, spacing } from '../../theme';

interface SkeletonGroupProps {
  /** Read by screen readers, such as `Searching foods`. */
  label: string;
  children: ReactNode;
}

/** Pulses its `Skeleton`s together and exposes them as one progress indicator. */
export function SkeletonGroup({ label, children }: SkeletonGroupProps): ReactElement {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(opacities.muted, { duration: durations.skeletonPulse }), -1, true),
    );
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.value }));

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={label}
      aria-busy
      style={[styles.group, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.cardGap },
});
