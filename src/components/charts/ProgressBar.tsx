import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { applyOpacity, colors, opacities, radii, sizes, type Color } from '../../theme';
import { clampProgress, getProgressAccessibilityProps } from './progress';

interface ProgressBarProps {
  /** 0 to 1. */
  progress: number;
  /** The part of `progress` reached earlier, drawn muted so that the addition stands out. */
  baseline?: number;
  label?: string;
  color?: Color;
  height?: number;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({
  progress,
  baseline = 0,
  label,
  color = colors.action,
  height = sizes.progressBar,
  style,
}: ProgressBarProps): ReactElement {
  const totalPercent = clampProgress(progress) * 100;
  const baselinePercent = Math.min(clampProgress(baseline) * 100, totalPercent);
  return (
    <View
      style={[styles.track, { height }, style]}
      {...getProgressAccessibilityProps(progress, label)}
    >
      <View
        style={{
          width: `${baselinePercent}%`,
          backgroundColor: applyOpacity(color, opacities.muted),
        }}
      />
      <View
        style={[
          styles.fill,
          { width: `${totalPercent - baselinePercent}%`, backgroundColor: color },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.fillStrong,
  },
  fill: { borderTopRightRadius: radii.pill, borderBottomRightRadius: radii.pill },
});
