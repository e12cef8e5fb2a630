import type { HealthSource } from '../../services/health/HealthSource';
import type { Spec } from '../specs/NativeHealth';

export function createHealthSource(nativeModule: Spec): HealthSource {
  return {
    isSupported: true,
    requestAccess: () => nativeModule.requestAccess(),
    readDailySamples: (quantity, { startAt, endAt }) =>
      nativeModule.readDailySamples(quantity, startAt, endAt),
    readSleepIntervals: ({ startAt, endAt }) => nativeModule.readSleepIntervals(startAt, endAt),
    readHeartRates: ({ startAt, endAt }) => nativeModule.readHeartRates(startAt, endAt),
  };
}
