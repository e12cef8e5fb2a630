import { meanBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { sizes, spacing, type Color } from '../../theme';
import { clampProgress, getProgressAccessibilityProps } from './progress';
import { ProgressBar } from './ProgressBar';

interface SegmentedProgressProps {
  /** The progress of each segment, 0 to 1. */
  segments: readonly number[];
  label?: string;
  color?: Color;
  height?: number;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedProgress({
  segments,
  label,
  color,
  height = sizes.progressLine,
  style,
}: SegmentedProgressProps): ReactElement {
  return (
    <View
      style={[styles.line, style]}
      {...getProgressAccessibilityProps(meanBy(segments, clampProgress), label)}
    >
      {segments.map((progress, index) => (
        <ProgressBar
          key={index}
          progress={progress}
          color={color}
          height={height}
          style={styles.segment}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: spacing.xs },
  segment: { flex: 1 },
});
