import { useMemo, useState } from 'react';
import type { LocalDate } from '../../../domain/calendar/localDate';
import type { Movement } from '../../../domain/movement/movement';
import { getPrimaryMetric, listMetrics, type Metric } from '../../../domain/statistics/metrics';
import type { MovementHistoryEntry } from '../../../domain/statistics/movementHistory';
import {
  buildMovementSeries,
  type MovementSeries,
} from '../../../domain/statistics/movementSeries';
import type { MovementSummary } from '../../../domain/statistics/movementSummary';
import {
  listCurrentRecords,
  listRecords,
  type PersonalRecord,
} from '../../../domain/statistics/personalRecords';
import {
  filterByTimeRange,
  getDefaultTimeRange,
  type TimeRange,
} from '../../../domain/statistics/timeRange';
import type { WeightUnit } from '../../../domain/weight/weight';
import { useAppSelector } from '../../../hooks/storeHooks';
import { useCurrentDate } from '../../../hooks/useClockValue';
import { selectUnits } from '../../../store/log/logSelectors';

export interface ExerciseData {
  movement: Movement;
  summary: MovementSummary;
  /** Oldest first. */
  history: MovementHistoryEntry[];
}

interface ExerciseChart {
  today: LocalDate;
  unit: WeightUnit;
  metrics: Metric[];
  range: TimeRange;
  series: MovementSeries;
  /** The entries within `range`, newest first. */
  entries: MovementHistoryEntry[];
  currentRecords: PersonalRecord[];
  recordSessionIds: ReadonlySet<string>;
  setMetricLabel(label: string): void;
  setRange(range: TimeRange): void;
}

export function useExerciseChart({
  movement: { loadType },
  summary,
  history,
}: ExerciseData): ExerciseChart {
  const today = useCurrentDate();
  const unit = useAppSelector(selectUnits);
  const [metricLabel, setMetricLabel] = useState<string>();
  const [range, setRange] = useState(() => getDefaultTimeRange(history, today));
  const metrics = listMetrics(loadType, summary);
  const metric =
    metrics.find(({ label }) => label === metricLabel) ?? getPrimaryMetric(loadType, summary);

  const rangeData = useMemo(() => {
    const entries = filterByTimeRange(history, range, today);
    return {
      series: buildMovementSeries(entries, metric, loadType, unit),
      entries: [...entries].reverse(),
    };
  }, [history, range, today, metric, loadType, unit]);

  const recordData = useMemo(() => {
    const records = listRecords(history, loadType);
    return {
      currentRecords: history[0] ? listCurrentRecords(history[0], records, loadType) : [],
      recordSessionIds: new Set(records.map(record => record.entry.id)),
    };
  }, [history, loadType]);

  return { ...rangeData, ...recordData, today, unit, metrics, range, setMetricLabel, setRange };
}
