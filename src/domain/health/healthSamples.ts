export interface TimeInterval {
  startAt: number;
  endAt: number;
}

export interface HealthSample {
  timestamp: number;
  value: number;
}

/** In beats per minute, steps and kilograms. */
export type DailyQuantity = 'restingHeartRate' | 'steps' | 'bodyWeight';
