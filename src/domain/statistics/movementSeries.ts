import type { LocalDate } from '../calendar/localDate';
import type { LoadType } from '../movement/movement';
import type { WeightUnit } from '../weight/weight';
import { getAxisUnitSize, getPercentChange, WORKLOAD_METRICS, type Metric } from './metrics';
import type { MovementHistoryEntry } from './movementHistory';

/** `value` and `barValue` are in the units of the chart's axes. */
interface MovementSeriesPoint {
  date: LocalDate;
  value: number;
  barValue?: number;
  entry: MovementHistoryEntry;
}

export interface MovementSeries {
  metric: Metric;
  /** Null when `metric` is itself the workload. */
  barMetric: Metric | null;
  points: MovementSeriesPoint[];
  /** From the first point to the last; null with fewer than two. */
  percentChange: number | null;
}

/** Builds a point for each of `entries` that has a value for `metric`. */
export function buildMovementSeries(
  entries: readonly MovementHistoryEntry[],
  metric: Metric,
  loadType: LoadType,
  unit: WeightUnit,
): MovementSeries {
  const barMetric = metric === WORKLOAD_METRICS[loadType] ? null : WORKLOAD_METRICS[loadType];
  const unitSize = getAxisUnitSize(metric, unit);
  const barUnitSize = getAxisUnitSize(WORKLOAD_METRICS[loadType], unit);
  const points: MovementSeriesPoint[] = [];
  for (const entry of entries) {
    const value = entry[metric.field];
    if (value !== null) {
      const barValue = barMetric ? (entry[barMetric.field] ?? 0) / barUnitSize : undefined;
      points.push({ date: entry.date, value: value / unitSize, barValue, entry });
    }
  }
  const [first, last] = [points[0], points.at(-1)];
  const percentChange =
    first && last && first !== last ? getPercentChange(first.value, last.value) : null;
  return { metric, barMetric, points, percentChange };
}
