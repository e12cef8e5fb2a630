import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SegmentedControl } from '../../../components/forms/SegmentedControl';
import { SectionHeader } from '../../../components/text/SectionHeader';
import { formatMetricLegend, formatMetricValue } from '../../../domain/statistics/metrics';
import { formatTopSet } from '../../../domain/statistics/personalRecords';
import { spacing } from '../../../theme';
import { formatNumber } from '../../../utils/formatNumber';
import { GroupedList } from '../components/GroupedList';
import { TrendChartCard } from '../components/TrendChartCard';
import { ExerciseSessionRow } from './ExerciseSessionRow';
import { ExerciseStats } from './ExerciseStats';
import { formatWorkload } from './formatWorkload';
import { NextTargets } from './NextTargets';
import { RecordsTable } from './RecordsTable';
import { useExerciseChart, type ExerciseData } from './useExerciseChart';

interface ExerciseHistoryProps extends ExerciseData {
  hasTwoColumns: boolean;
}

export function ExerciseHistory({ hasTwoColumns, ...data }: ExerciseHistoryProps): ReactElement {
  const {
    today,
    unit,
    metrics,
    range,
    series,
    entries,
    currentRecords,
    recordSessionIds,
    setMetricLabel,
    setRange,
  } = useExerciseChart(data);
  const columnStyle = [styles.stack, hasTwoColumns && styles.column];
  const { id: movementId, loadType } = data.movement;
  const { metric, barMetric } = series;

  const header = (
    <>
      <ExerciseStats
        records={currentRecords}
        sessionCount={data.summary.sessionCount}
        range={range}
        percentChange={series.percentChange}
        unit={unit}
      />
      <SegmentedControl
        label="Chart"
        options={metrics.map(({ label }) => ({ value: label, label }))}
        value={metric.label}
        onChange={setMetricLabel}
      />
      <TrendChartCard
        legend={{
          lineLabel: formatMetricLegend(metric, unit),
          barLabel: barMetric ? formatMetricLegend(barMetric, unit) : undefined,
        }}
        pointNoun="session"
        points={series.points}
        emptyMessage={
          entries.length > 0
            ? 'A 1RM is estimated only from sets of 12 reps or fewer.'
            : 'No sessions in this period. Try a longer one.'
        }
        range={range}
        describePoint={({ entry }) => ({
          value: formatMetricValue(entry[metric.field] ?? 0, metric, unit),
          isRecord: recordSessionIds.has(entry.id),
          detail: formatTopSet(entry, loadType, unit),
          caption: formatWorkload(entry, loadType, unit),
        })}
        onChangeRange={setRange}
      />
      <View style={[styles.stack, hasTwoColumns && styles.columns]}>
        <View style={columnStyle}>
          <RecordsTable records={currentRecords} today={today} unit={unit} />
        </View>
        <NextTargets movementId={movementId} today={today} style={columnStyle} />
      </View>
      {entries.length > 0 && (
        <SectionHeader title="Sessions" caption={formatNumber(entries.length)} />
      )}
    </>
  );
  return (
    <GroupedList
      items={entries}
      header={header}
      renderRow={entry => (
        <ExerciseSessionRow
          entry={entry}
          loadType={loadType}
          isRecord={recordSessionIds.has(entry.id)}
          today={today}
          unit={unit}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.sm },
  columns: { flexDirection: 'row', gap: spacing.md },
  column: { flex: 1 },
});
