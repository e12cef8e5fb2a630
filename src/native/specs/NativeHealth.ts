import { TurboModuleRegistry, type TurboModule } from 'react-native';

export type QuantitySample = { timestamp: number; value: number };
export type SleepInterval = { startAt: number; endAt: number };

/** Times are milliseconds since the Unix epoch. */
export interface Spec extends TurboModule {
  requestAccess(): Promise<void>;
  readDailySamples(quantity: string, startAt: number, endAt: number): Promise<QuantitySample[]>;
  readSleepIntervals(startAt: number, endAt: number): Promise<SleepInterval[]>;
  readHeartRates(startAt: number, endAt: number): Promise<QuantitySample[]>;
}

export default TurboModuleRegistry.get<Spec>('Health');
