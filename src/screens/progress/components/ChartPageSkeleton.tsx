import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Skeleton } from '../../../components/states/Skeleton';
import { SkeletonChart } from '../../../components/states/SkeletonChart';
import { SkeletonGroup } from '../../../components/states/SkeletonGroup';
import { SkeletonRows } from '../../../components/states/SkeletonRows';
import { SkeletonStatStrip } from '../../../components/states/SkeletonStatStrip';
import { radii, sizes, spacing } from '../../../theme';

interface ChartPageSkeletonProps {
  label: string;
  hasMetricPicker?: boolean;
}

/** The shape of a stat strip, a `TrendChartCard` and a list, clipped to the screen's body. */
export function ChartPageSkeleton({
  label,
  hasMetricPicker,
}: ChartPageSkeletonProps): ReactElement {
  return (
    <View style={styles.page}>
      <SkeletonGroup label={label}>
        <SkeletonStatStrip />
        {hasMetricPicker && <Skeleton height={sizes.touchTarget} radius={radii.card} />}
        <SkeletonChart variant="line" />
        <View style={styles.sectionHeader}>
          <Skeleton width="25%" />
        </View>
        <SkeletonRows rowCount={4} hasIcons={false} />
      </SkeletonGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, overflow: 'hidden' },
  sectionHeader: { paddingTop: spacing.rowPadding, paddingHorizontal: spacing.xxs },
});
