import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/buttons/IconButton';
import { Card } from '../../../components/cards/Card';
import { ChartLegend, type ChartLegendProps } from '../../../components/charts/ChartLegend';
import type { LineChartPoint } from '../../../components/charts/geometry/lineChartLayout';
import { LineChart } from '../../../components/charts/LineChart';
import { Divider } from '../../../components/layout/Divider';
import { formatFullDate } from '../../../domain/history/formatHistoryDate';
import type { TimeRange } from '../../../domain/statistics/timeRange';
import { colors, spacing } from '../../../theme';
import { ChartReadout, type PointDescription } from './ChartReadout';
import { TimeRangePicker } from './TimeRangePicker';

interface TrendChartCardProps<Point> {
  legend: ChartLegendProps;
  /** What one point is, such as `session`. */
  pointNoun: string;
  points: readonly Point[];
  emptyMessage: string;
  range: TimeRange;
  describePoint: (point: Point) => PointDescription;
  onChangeRange: (range: TimeRange) => void;
}

/** Finds `selection` in `points`, then a point of the same date, and otherwise the last point. */
function findSelectedIndex(points: readonly LineChartPoint[], selection?: LineChartPoint): number {
  const indexes = [
    points.findIndex(point => point === selection),
    points.findIndex(point => point.date === selection?.date),
  ];
  return indexes.find(index => index >= 0) ?? points.length - 1;
}

export function TrendChartCard<Point extends LineChartPoint>({
  legend,
  pointNoun,
  points,
  emptyMessage,
  range,
  describePoint,
  onChangeRange,
}: TrendChartCardProps<Point>): ReactElement {
  const [selection, setSelection] = useState<Point>();
  const selectedIndex = findSelectedIndex(points, selection);
  const point = points[selectedIndex];
  const readout = point && { date: point.date, ...describePoint(point) };

  function selectIndex(index: number): void {
    setSelection(points[index]);
  }

  return (
    <Card variant="data" style={styles.card}>
      {readout && <ChartReadout {...readout} />}
      <LineChart
        label={legend.lineLabel}
        points={points}
        emptyMessage={emptyMessage}
        selectedIndex={selectedIndex}
        selectionColor={readout?.isRecord ? colors.personalRecord : undefined}
        valueText={
          readout &&
          `${formatFullDate(readout.date)}, ${readout.value}${readout.isRecord ? ', record' : ''}`
        }
        onSelect={selectIndex}
      />
      {readout && (
        <View style={styles.legendRow}>
          <IconButton
            variant="plain"
            icon={ChevronLeft}
            label={`Previous ${pointNoun}`}
            isDisabled={selectedIndex === 0}
            onPress={() => selectIndex(selectedIndex - 1)}
          />
          <ChartLegend {...legend} />
          <IconButton
            variant="plain"
            icon={ChevronRight}
            label={`Next ${pointNoun}`}
            isDisabled={selectedIndex === points.length - 1}
            onPress={() => selectIndex(selectedIndex + 1)}
          />
        </View>
      )}
      <Divider />
      <TimeRangePicker value={range} onChange={onChangeRange} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.sm, paddingBottom: spacing.none },
  legendRow: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -spacing.md },
});
