import { formatNumber } from '../../utils/formatNumber';
import type { LoadType } from '../movement/movement';
import { formatReps } from '../session/formatSet';
import { formatEstimate, formatMilligrams, formatVolume } from '../weight/formatWeight';
import { MILLIGRAMS_PER_UNIT } from '../weight/milligrams';
import type { WeightUnit } from '../weight/weight';
import type { MovementHistoryEntry } from './movementHistory';
import type { MovementSummary } from './movementSummary';

/** A measure of a session result that can be charted. */
export interface Metric {
  label: string;
  field: keyof Pick<
    MovementHistoryEntry,
    'oneRepMax' | 'topWeight' | 'volume' | 'mostReps' | 'totalReps'
  >;
  /** `weight` and `volume` are in milligrams. */
  quantity: 'weight' | 'volume' | 'reps' | 'seconds';
}

export const METRICS = {
  oneRepMax: { label: 'Estimated 1RM', field: 'oneRepMax', quantity: 'weight' },
  topSet: { label: 'Top set', field: 'topWeight', quantity: 'weight' },
  volume: { label: 'Volume', field: 'volume', quantity: 'volume' },
  mostReps: { label: 'Most reps', field: 'mostReps', quantity: 'reps' },
  totalReps: { label: 'Total reps', field: 'totalReps', quantity: 'reps' },
  addedWeight: { label: 'Added weight', field: 'topWeight', quantity: 'weight' },
  assistance: { label: 'Assistance', field: 'topWeight', quantity: 'weight' },
  longestTime: { label: 'Longest time', field: 'mostReps', quantity: 'seconds' },
  totalTime: { label: 'Total time', field: 'totalReps', quantity: 'seconds' },
} satisfies Record<string, Metric>;

/** The measure of a whole session's work, which a chart draws as bars. */
export const WORKLOAD_METRICS: Record<LoadType, Metric> = {
  external: METRICS.volume,
  bodyweight: METRICS.totalReps,
  assisted: METRICS.totalReps,
  timed: METRICS.totalTime,
};

/** Lists the metrics that suit `loadType` and have a value in the movement's history. */
export function listMetrics(loadType: LoadType, { bests }: MovementSummary): Metric[] {
  const metricsByLoadType: Record<LoadType, Metric[]> = {
    external:
      bests.oneRepMax > 0
        ? [METRICS.oneRepMax, METRICS.topSet]
        : [METRICS.topSet, METRICS.mostReps],
    bodyweight:
      bests.heaviestWeight > 0 ? [METRICS.mostReps, METRICS.addedWeight] : [METRICS.mostReps],
    assisted: [METRICS.assistance, METRICS.mostReps],
    timed: [METRICS.longestTime],
  };
  return [...metricsByLoadType[loadType], WORKLOAD_METRICS[loadType]];
}

/** Returns the metric that best shows recent progress. Every recent entry has a value for it. */
export function getPrimaryMetric(loadType: LoadType, { recentEntries }: MovementSummary): Metric {
  switch (loadType) {
    case 'external':
      return recentEntries.every(entry => entry.oneRepMax) ? METRICS.oneRepMax : METRICS.topSet;
    case 'bodyweight':
      return recentEntries.every(entry => entry.topWeight > 0)
        ? METRICS.addedWeight
        : METRICS.mostReps;
    case 'assisted':
      return METRICS.assistance;
    case 'timed':
      return METRICS.longestTime;
  }
}

/** Returns -1 when a lower value of `metric` is progress, and otherwise 1. */
export function getProgressSign(metric: Metric): number {
  return metric === METRICS.assistance ? -1 : 1;
}

/** Returns the value of a metric that is one unit on a chart's axis. */
export function getAxisUnitSize({ quantity }: Metric, unit: WeightUnit): number {
  return quantity === 'weight' || quantity === 'volume' ? MILLIGRAMS_PER_UNIT[unit] : 1;
}

/** Formats `Estimated 1RM, kg`, `Total time, s` or `Most reps`. */
export function formatMetricLegend({ label, quantity }: Metric, unit: WeightUnit): string {
  return quantity === 'reps' ? label : `${label}, ${quantity === 'seconds' ? 's' : unit}`;
}

/** Formats `62.5 kg`, `1,500 kg`, `12 reps` or `60 s`. */
export function formatMetricValue(
  value: number,
  { field, quantity }: Metric,
  unit: WeightUnit,
): string {
  switch (quantity) {
    case 'weight':
      return field === 'oneRepMax' ? formatEstimate(value, unit) : formatMilligrams(value, unit);
    case 'volume':
      return formatVolume(value, unit);
    case 'reps':
      return formatReps(value, 'bodyweight');
    case 'seconds':
      return formatReps(value, 'timed');
  }
}

/** Returns the change in whole percent; null for a rise from 0, which has no percentage. */
export function getPercentChange(previous: number, current: number): number | null {
  if (previous === 0) {
    return current === 0 ? 0 : null;
  }
  // `|| 0` replaces the -0 that a small decrease rounds to.
  return Math.round(((current - previous) / previous) * 100) || 0;
}

/** Formats the size of a change without its sign: `8%`. */
export function formatPercentChange(percentChange: number): string {
  return `${formatNumber(Math.abs(percentChange))}%`;
}

/** Formats `+19`, `−1.1` or `0`. */
export function formatSignedNumber(value: number): string {
  return `${value > 0 ? '+' : ''}${formatNumber(value, 1).replace('-', '−')}`;
}
