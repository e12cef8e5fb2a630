import { range } from 'es-toolkit';
import {
  countDaysBetween,
  listDates,
  toLocalDate,
  toTimestamp,
} from '../../../src/domain/calendar/localDate';
import type { DailyQuantity, TimeInterval } from '../../../src/domain/health/healthSamples';
import type { HealthSource } from '../../../src/services/health/HealthSource';

const MS_PER_MINUTE = 60_000;

type ValueRange = [mean: number, amplitude: number];

const DAILY_RANGES: Record<DailyQuantity, ValueRange> = {
  restingHeartRate: [57, 3],
  steps: [7200, 1800],
  bodyWeight: [78.6, 0.4],
};
const SLEEP_MINUTES_RANGE: ValueRange = [440, 35];
const HEART_RATE_RANGE: ValueRange = [124, 28];

export interface FakeHealthSource extends HealthSource {
  /** As in HealthKit, denied reads resolve no samples. */
  isDenied: boolean;
  accessRequestCount: number;
}

function generateValue(timestamp: number, [mean, amplitude]: ValueRange): number {
  return mean + amplitude * Math.sin(timestamp / MS_PER_MINUTE);
}

function listDailyTimestamps({ startAt, endAt }: TimeInterval, timeOfDay: string): number[] {
  const startDate = toLocalDate(startAt);
  return listDates(startDate, countDaysBetween(startDate, toLocalDate(endAt)) + 1)
    .map(date => toTimestamp(date, timeOfDay))
    .filter(timestamp => timestamp >= startAt && timestamp < endAt);
}

/** Generates the same plausible samples for any interval. */
export function createFakeHealthSource(): FakeHealthSource {
  async function applyAccess<T>(samples: T[]): Promise<T[]> {
    return source.isDenied ? [] : samples;
  }

  const source: FakeHealthSource = {
    isSupported: true,
    isDenied: false,
    accessRequestCount: 0,
    async requestAccess() {
      source.accessRequestCount += 1;
    },
    readDailySamples: (quantity, interval) =>
      applyAccess(
        listDailyTimestamps(interval, '00:00').map(timestamp => ({
          timestamp,
          value: generateValue(timestamp, DAILY_RANGES[quantity]),
        })),
      ),
    readSleepIntervals: interval =>
      applyAccess(
        listDailyTimestamps(interval, '07:00').map(endAt => ({
          startAt: endAt - generateValue(endAt, SLEEP_MINUTES_RANGE) * MS_PER_MINUTE,
          endAt,
        })),
      ),
    readHeartRates: ({ startAt, endAt }) =>
      applyAccess(
        range(startAt, endAt, MS_PER_MINUTE).map(timestamp => ({
          timestamp,
          value: generateValue(timestamp, HEART_RATE_RANGE),
        })),
      ),
  };
  return source;
}
