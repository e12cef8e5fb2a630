import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { colors, durations, radii, sizes, spacing } from '../../theme';

interface SwitchIndicatorProps {
  isOn: boolean;
}

const THUMB_TRAVEL = sizes.switchWidth - sizes.switchThumb - 2 * spacing.xxs;

export function SwitchIndicator({ isOn }: SwitchIndicatorProps): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: durations.toggle }) },
    ],
  }));
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    width: sizes.switchWidth,
    padding: spacing.xxs,
    borderRadius: radii.pill,
    backgroundColor: colors.borderStrong,
  },
  trackOn: { backgroundColor: colors.action },
  thumb: {
    width: sizes.switchThumb,
    height: sizes.switchThumb,
    borderRadius: radii.pill,
    backgroundColor: colors.textPrimary,
  },
});
