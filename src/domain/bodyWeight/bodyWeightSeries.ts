import type { LocalDate } from '../calendar/localDate';
import { filterByTimeRange, type TimeRange } from '../statistics/timeRange';
import { toUnitValue } from '../weight/convertWeight';
import { toMilligrams } from '../weight/milligrams';
import type { WeightUnit } from '../weight/weight';
import type { BodyWeight } from './bodyWeight';
import { buildBodyWeightTrend, type BodyWeightTrendPoint } from './bodyWeightTrend';

interface BodyWeightSeriesPoint extends BodyWeightTrendPoint {
  /** The average, in the chart's unit. */
  value: number;
  /** The entry's weight, in the chart's unit. */
  sampleValue: number;
}

export interface BodyWeightSeries {
  /** May be older than the range. */
  latest: BodyWeightTrendPoint | undefined;
  /** The part of the trend within the range. */
  points: BodyWeightSeriesPoint[];
}

export function buildBodyWeightSeries(
  sortedEntries: readonly BodyWeight[],
  range: TimeRange,
  today: LocalDate,
  unit: WeightUnit,
): BodyWeightSeries {
  const trend = buildBodyWeightTrend(sortedEntries);
  return {
    latest: trend.at(-1),
    points: filterByTimeRange(trend, range, today).map(point => ({
      ...point,
      value: toUnitValue(point.average, unit),
      sampleValue: toUnitValue(toMilligrams(point.entry.weight), unit),
    })),
  };
}
