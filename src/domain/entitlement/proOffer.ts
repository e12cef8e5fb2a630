import { FREE_WORKOUT_LIMIT } from './freeWorkouts';

export type ProPlan = 'monthly' | 'yearly';

export interface PlanPrice {
  plan: ProPlan;
  /** In the store's currency; only compared, never shown. */
  amount: number;
  /** As the store formats it. */
  displayPrice: string;
  /** 0 when the plan has no trial or the lifter is not eligible. */
  trialDayCount: number;
}

/** Where the Pro page was opened from. */
export type ProSource = 'settings' | 'planner' | 'summary';

/** No price shows before the first workout. Until the third, only the Pro row in Settings leads to one. */
export function canShowPrices(freeWorkoutsUsed: number, source: ProSource): boolean {
  return freeWorkoutsUsed >= (source === 'settings' ? 1 : FREE_WORKOUT_LIMIT);
}

/** Returns the whole percent that a year saves on twelve months; 0 when it saves nothing. */
export function getYearlySavingPercent(prices: readonly PlanPrice[]): number {
  const monthly = prices.find(({ plan }) => plan === 'monthly')?.amount;
  const yearly = prices.find(({ plan }) => plan === 'yearly')?.amount;
  return monthly && yearly ? Math.max(0, Math.floor(100 - (100 * yearly) / (12 * monthly))) : 0;
}
