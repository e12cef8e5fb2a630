import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { chartSizes, colors, sizes, spacing, type Color } from '../../theme';
import { AppText } from '../text/AppText';
import { AxisLabels } from './parts/AxisLabels';
import { ChartScrubber } from './parts/ChartScrubber';
import { ChartSurface } from './ChartSurface';
import { removeOverlappingLabels } from './geometry/axes';
import { formatAxisDate } from './geometry/dateAxis';
import { buildLineChartLayout, type LineChartPoint } from './geometry/lineChartLayout';
import { LineChartSelection } from './parts/LineChartSelection';
import { LineChartSeries } from './parts/LineChartSeries';

interface LineChartProps {
  /** Read by screen readers. */
  label: string;
  /** Oldest first. Keep the array's identity while scrubbing, because the layout is cached on it. */
  points: readonly LineChartPoint[];
  emptyMessage: string;
  selectedIndex: number;
  selectionColor?: Color;
  /** What screen readers say for the selected point. */
  valueText?: string;
  onSelect: (index: number) => void;
}

const HEIGHT = sizes.chartLarge + chartSizes.plotInset + chartSizes.dateAxisHeight;

function LineChartPlot({
  width,
  points,
  selectionColor = colors.action,
  ...scrubberProps
}: Omit<LineChartProps, 'emptyMessage'> & { width: number }): ReactElement | null {
  const layout = useMemo(() => buildLineChartLayout(points, width, HEIGHT), [points, width]);
  const point = points[scrubberProps.selectedIndex];
  const x = layout?.positions[scrubberProps.selectedIndex];
  if (!layout || !point || x === undefined) {
    return null;
  }
  const text = formatAxisDate(point.date, (points[0] ?? point).date, (points.at(-1) ?? point).date);
  const dateLabels = removeOverlappingLabels(
    layout.dateLabels,
    { text, position: x },
    chartSizes.dateLabelWidth,
  );
  return (
    <>
      <Svg width={width} height={HEIGHT}>
        <LineChartSeries layout={layout} />
        <LineChartSelection layout={layout} point={point} x={x} color={selectionColor} />
      </Svg>
      <AxisLabels side="left" labels={layout.valueLabels} />
      <AxisLabels side="right" labels={layout.barLabels} color={colors.textChart} />
      <AxisLabels side="bottom" labels={dateLabels} />
      <ChartScrubber positions={layout.positions} {...scrubberProps} />
    </>
  );
}

/** A line over optional bars, spaced by elapsed time, with one point selected. */
export function LineChart({ emptyMessage, ...plotProps }: LineChartProps): ReactElement {
  if (plotProps.points.length === 0) {
    return (
      <View style={styles.empty}>
        <AppText color={colors.textSecondary} align="center">
          {emptyMessage}
        </AppText>
      </View>
    );
  }
  return (
    <ChartSurface height={HEIGHT}>
      {width => <LineChartPlot width={width} {...plotProps} />}
    </ChartSurface>
  );
}

const styles = StyleSheet.create({
  empty: { minHeight: HEIGHT, justifyContent: 'center', paddingHorizontal: spacing.lg },
});
