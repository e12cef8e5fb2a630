import { compact } from 'es-toolkit';
import type { LocalDate } from '../../domain/calendar/localDate';
import {
  buildDailyReading,
  buildHeartRateReadings,
  getBaselineInterval,
  sumSleepByNight,
  type HealthReading,
} from '../../domain/health/healthContext';
import type { DailyQuantity, TimeInterval } from '../../domain/health/healthSamples';
import type { HealthSource } from './HealthSource';

const DAILY_QUANTITIES: DailyQuantity[] = ['restingHeartRate', 'steps', 'bodyWeight'];
const MAX_HEART_RATE_AGE_MS = 2 * 60_000;

/** Lists the metrics that have a value on `date`, then the heart rate during `workout`. */
export async function readHealthReadings(
  source: HealthSource,
  date: LocalDate,
  workout: TimeInterval | null,
  now: number,
): Promise<HealthReading[]> {
  const interval = getBaselineInterval(date);
  const readings = await Promise.all([
    source
      .readSleepIntervals(interval)
      .then(intervals => buildDailyReading('sleep', sumSleepByNight(intervals), date)),
    ...DAILY_QUANTITIES.map(async quantity =>
      buildDailyReading(quantity, await source.readDailySamples(quantity, interval), date),
    ),
    workout && source.readHeartRates(workout).then(buildHeartRateReadings),
  ]);
  // The steps of an unfinished day cannot be compared with those of whole days.
  return compact(readings.flat()).map(reading =>
    reading.metric === 'steps' && now < interval.endAt ? { ...reading, change: null } : reading,
  );
}

export async function readCurrentHeartRate(
  source: HealthSource,
  now: number,
): Promise<number | null> {
  const samples = await source.readHeartRates({ startAt: now - MAX_HEART_RATE_AGE_MS, endAt: now });
  return samples.at(-1)?.value ?? null;
}
