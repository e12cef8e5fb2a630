import type { DailyQuantity, HealthSample, TimeInterval } from '../../domain/health/healthSamples';

/** Read-only access to Apple Health. Denied access looks the same as no data. */
export interface HealthSource {
  isSupported: boolean;
  /** Shows the system prompt unless it was already answered. */
  requestAccess(): Promise<void>;
  /** One sample per local day with data, oldest first: the sum of steps, otherwise the mean. */
  readDailySamples(quantity: DailyQuantity, interval: TimeInterval): Promise<HealthSample[]>;
  /** Time asleep. Intervals from different devices can overlap. */
  readSleepIntervals(interval: TimeInterval): Promise<TimeInterval[]>;
  /** Beats per minute, oldest first. */
  readHeartRates(interval: TimeInterval): Promise<HealthSample[]>;
}
