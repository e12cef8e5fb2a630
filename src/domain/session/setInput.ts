import Decimal from 'decimal.js';
import { formatNumber } from '../../utils/formatNumber';
import type { LoadType } from '../movement/movement';
import { MAX_TARGET_SECONDS } from '../progression/constants';
import { isWeightRequired, toWeight } from '../progression/weightSteps';
import { convertWeight } from '../weight/convertWeight';
import type { Weight, WeightUnit } from '../weight/weight';
import type { SessionExercise, SetLog } from './session';

export type SetAmounts = Pick<SetLog, 'weight' | 'reps' | 'seconds'>;

type AmountInput = { status: 'valid'; amount: number } | { status: 'invalid'; message: string };

export const MAX_SET_SECONDS = MAX_TARGET_SECONDS;
const MAX_SET_REPS = 200;
export const DEFAULT_INCREMENTS: Record<WeightUnit, string> = { kg: '2.5', lb: '5' };

/** Returns whether `set` is numbered: neither a warm-up nor a drop set. */
export function isMainSet({ kind }: Pick<SetLog, 'kind'>): boolean {
  return kind === 'working' || kind === 'added';
}

/** Returns whether effort applies: it counts reps in reserve, so not to a warm-up or a timed set. */
export function isRateable({ done, kind, seconds }: SetLog): boolean {
  return done && kind !== 'warmup' && seconds === null;
}

export function isWeightMissing({ weight }: Pick<SetLog, 'weight'>, loadType: LoadType): boolean {
  return weight === null && isWeightRequired(loadType);
}

/** Stores `amount` as seconds for a timed movement, and otherwise as reps. */
export function toSetAmount(amount: number, loadType: LoadType): Pick<SetLog, 'reps' | 'seconds'> {
  return loadType === 'timed' ? { reps: 0, seconds: amount } : { reps: amount, seconds: null };
}

export function getMaxAmount(loadType: LoadType): number {
  return loadType === 'timed' ? MAX_SET_SECONDS : MAX_SET_REPS;
}

/** Parses typed reps or seconds. Zero is a missed lift. `message` is written for the lifter. */
export function parseAmountInput(text: string, loadType: LoadType): AmountInput {
  const limit = getMaxAmount(loadType);
  if (/^\d+$/.test(text) && Number(text) <= limit) {
    return { status: 'valid', amount: Number(text) };
  }
  const noun = loadType === 'timed' ? 'seconds' : 'reps';
  return { status: 'invalid', message: `Enter 0 to ${formatNumber(limit)} ${noun}.` };
}

/** Returns the step between two weights of `exercise`, as a decimal string in `unit`. */
export function getIncrement({ plan }: Pick<SessionExercise, 'plan'>, unit: WeightUnit): string {
  return plan?.prescription.unit === unit ? plan.prescription.increment : DEFAULT_INCREMENTS[unit];
}

/** Adds or subtracts `step`, within the valid range. An empty weight counts as 0. */
export function stepWeight(weight: Weight | null, step: Weight, direction: -1 | 1): Weight {
  const value = weight ? convertWeight(weight, step.unit).value : 0;
  return toWeight(Decimal.max(Decimal.mul(step.value, direction).plus(value), 0), step.unit);
}
