import { meanBy, sortBy } from 'es-toolkit';
import {
  addDays,
  countDaysBetween,
  toLocalDate,
  toTimestamp,
  type LocalDate,
} from '../calendar/localDate';
import type { DailyQuantity, HealthSample, TimeInterval } from './healthSamples';

/** Sleep is in seconds. */
export type HealthMetric = DailyQuantity | 'sleep' | 'averageHeartRate' | 'peakHeartRate';

export interface HealthReading {
  metric: HealthMetric;
  value: number;
  /** The difference from the mean of the four weeks before. Null without earlier data. */
  change: number | null;
}

const BASELINE_DAY_COUNT = 28;
const MAX_BODY_WEIGHT_AGE_DAYS = 7;
/** Sleep that ends after 18:00 belongs to the next day's night. */
const SLEEP_DAY_OFFSET_MS = 6 * 3_600_000;

/** Returns the interval that covers `date` and its baseline, from the evening before them. */
export function getBaselineInterval(date: LocalDate): TimeInterval {
  return {
    startAt: toTimestamp(addDays(date, -BASELINE_DAY_COUNT)) - SLEEP_DAY_OFFSET_MS,
    endAt: toTimestamp(addDays(date, 1)),
  };
}

/** Returns the seconds asleep per night, dated by its morning. Overlapping time counts once. */
export function sumSleepByNight(intervals: TimeInterval[]): HealthSample[] {
  const secondsByDate = new Map<LocalDate, number>();
  let countedUntil = -Infinity;
  for (const { startAt, endAt } of sortBy(intervals, ['startAt'])) {
    if (endAt > countedUntil) {
      const date = toLocalDate(endAt + SLEEP_DAY_OFFSET_MS);
      const seconds = (endAt - Math.max(startAt, countedUntil)) / 1000;
      secondsByDate.set(date, (secondsByDate.get(date) ?? 0) + seconds);
      countedUntil = endAt;
    }
  }
  return [...secondsByDate].map(([date, value]) => ({ timestamp: toTimestamp(date), value }));
}

/** `samples` has one entry per day, oldest first. Returns null when `date` has no value. */
export function buildDailyReading(
  metric: HealthMetric,
  samples: HealthSample[],
  date: LocalDate,
): HealthReading | null {
  const days = samples
    .map(({ timestamp, value }) => ({
      value,
      ageDays: countDaysBetween(toLocalDate(timestamp), date),
    }))
    .filter(({ ageDays }) => ageDays >= 0 && ageDays <= BASELINE_DAY_COUNT);
  const latest = days.pop();
  if (!latest || latest.ageDays > (metric === 'bodyWeight' ? MAX_BODY_WEIGHT_AGE_DAYS : 0)) {
    return null;
  }
  const change = days.length > 0 ? latest.value - meanBy(days, ({ value }) => value) : null;
  return { metric, value: latest.value, change };
}

export function buildHeartRateReadings(samples: HealthSample[]): HealthReading[] {
  const peak = sortBy(samples, ['value']).at(-1);
  if (!peak) {
    return [];
  }
  return [
    { metric: 'averageHeartRate', value: meanBy(samples, ({ value }) => value), change: null },
    { metric: 'peakHeartRate', value: peak.value, change: null },
  ];
}
