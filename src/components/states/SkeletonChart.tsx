import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { chartSizes, sizes, spacing } from '../../theme';
import { Card } from '../cards/Card';
import { Divider } from '../layout/Divider';
import { Skeleton } from './Skeleton';
import { SkeletonPlot } from './SkeletonPlot';

interface SkeletonChartProps {
  /** `line` also has a legend and a range picker. `sparkline` has no axis. */
  variant: keyof typeof PLOTS;
}

const PLOTS = {
  line: { shape: 'area', height: sizes.chartLarge + chartSizes.plotInset },
  bars: { shape: 'bars', height: sizes.chartMedium },
  sparkline: { shape: 'area', height: sizes.chartSmall },
} as const;

function renderLabels(labelCount: number, rowHeight: number): ReactElement {
  return (
    <View style={[styles.row, { height: rowHeight }]}>
      {range(labelCount).map(index => (
        <Skeleton key={index} width={spacing.xxl} height={spacing.sm} />
      ))}
    </View>
  );
}

/** The shape of a chart card, for use inside a `SkeletonGroup`. */
export function SkeletonChart({ variant }: SkeletonChartProps): ReactElement {
  return (
    <Card variant="data" style={variant === 'line' && styles.lineCard}>
      <View style={[styles.heading, variant === 'line' && styles.lineHeading]}>
        <Skeleton width="45%" height={spacing.cardGap} />
        <Skeleton width="35%" height={spacing.xxl} />
        {variant === 'sparkline' && <Skeleton width="55%" height={spacing.cardGap} />}
      </View>
      <SkeletonPlot {...PLOTS[variant]} />
      {variant === 'sparkline' && (
        <View style={styles.caption}>
          <Skeleton width="25%" height={spacing.sm} />
        </View>
      )}
      {variant === 'bars' && renderLabels(7, chartSizes.dateAxisHeight)}
      {variant === 'line' && (
        <>
          {renderLabels(3, chartSizes.dateAxisHeight)}
          <View style={[styles.row, styles.legend]}>
            <Skeleton width="55%" height={spacing.sm} />
          </View>
          <Divider />
          {renderLabels(5, sizes.largeTouchTarget)}
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  lineCard: { paddingBottom: spacing.none },
  heading: { gap: spacing.cardGap, paddingVertical: spacing.xs },
  lineHeading: { paddingBottom: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-around' },
  legend: { height: sizes.touchTarget },
  caption: { alignItems: 'flex-end', paddingTop: spacing.xs },
});
