import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { colors, durations, sizes, type Color } from '../../theme';
import { clampProgress, getProgressAccessibilityProps } from './progress';

interface ProgressRingProps {
  /** 0 to 1. */
  progress: number;
  label?: string;
  color?: Color;
  size?: number;
  strokeWidth?: number;
  /** Centred in the ring. Limit its text to `maxFontScales.fixed`. */
  children?: ReactNode;
}

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

export function ProgressRing({
  progress,
  label,
  color = colors.action,
  size = sizes.ringSmall,
  strokeWidth = sizes.ringSmallStroke,
  children,
}: ProgressRingProps): ReactElement {
  const circle = {
    cx: size / 2,
    cy: size / 2,
    r: (size - strokeWidth) / 2,
    strokeWidth,
    fill: 'none',
  };
  const circumference = 2 * Math.PI * circle.r;
  const drawnProgress = useSharedValue(0);

  useEffect(() => {
    drawnProgress.set(withTiming(clampProgress(progress), { duration: durations.ringFill }));
  }, [drawnProgress, progress]);

  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - drawnProgress.value),
    // A round cap would draw a dot at 0.
    strokeOpacity: drawnProgress.value > 0 ? 1 : 0,
  }));

  return (
    <View
      style={[styles.ring, { width: size, minHeight: size }]}
      {...getProgressAccessibilityProps(progress, label)}
    >
      <View style={styles.drawing}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.fillStrong} />
          <AnimatedCircle
            {...circle}
            stroke={color}
            strokeLinecap="round"
            strokeDasharray={[circumference, circumference]}
            animatedProps={arcProps}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
