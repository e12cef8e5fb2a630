import { asyncNoop } from 'es-toolkit';
import type { HealthSource } from './HealthSource';

export const unsupportedHealthSource: HealthSource = {
  isSupported: false,
  requestAccess: asyncNoop,
  readDailySamples: async () => [],
  readSleepIntervals: async () => [],
  readHeartRates: async () => [],
};
