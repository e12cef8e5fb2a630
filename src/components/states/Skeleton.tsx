import type { ReactElement } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import { colors, radii, spacing } from '../../theme';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}

/** A placeholder block with the size of the content that is loading. */
export function Skeleton({
  width = '100%',
  height = spacing.md,
  radius = radii.chip,
}: SkeletonProps): ReactElement {
  return <View style={[styles.block, { width, height, borderRadius: radius }]} />;
}

const styles = StyleSheet.create({
  block: { backgroundColor: colors.divider },
});
