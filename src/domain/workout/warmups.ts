import Decimal from 'decimal.js';
import { uniqBy } from 'es-toolkit';
import type { SessionExercise } from '../session/session';
import { isMainSet, type SetAmounts } from '../session/setInput';
import { getSetWeight } from '../statistics/setMeasures';
import { convertWeight } from '../weight/convertWeight';
import { findPlateLoad, type Barbell } from '../weight/plates';
import type { WeightUnit } from '../weight/weight';

/** `minBarRatio` is the working weight, as a multiple of the bar, from which a step applies. */
const WARMUP_STEPS = [
  { fraction: 0, reps: 10, minBarRatio: 1 },
  { fraction: 0.4, reps: 8, minBarRatio: 5 },
  { fraction: 0.65, reps: 5, minBarRatio: 2 },
  { fraction: 0.8, reps: 3, minBarRatio: 3.5 },
];

/** Warm-ups skip the smallest plates. */
const ROUNDING_STEPS: Record<WeightUnit, number> = { kg: 5, lb: 10 };

/** Suggests loadable sets between the heaviest existing warm-up and the first working weight. */
export function suggestWarmups(
  { sets }: Pick<SessionExercise, 'sets'>,
  barbell: Barbell | null,
): SetAmounts[] {
  const workingWeight = sets.find(isMainSet)?.weight;
  if (!barbell || !workingWeight) {
    return [];
  }
  const { unit, barWeight } = barbell;
  const workingValue = new Decimal(convertWeight(workingWeight, unit).value);
  const warmups = WARMUP_STEPS.filter(step =>
    workingValue.gte(Decimal.mul(barWeight, step.minBarRatio)),
  ).map(({ fraction, reps }) => {
    const plateWeight = workingValue.times(fraction).minus(barWeight);
    const value = plateWeight.toNearest(ROUNDING_STEPS[unit]).plus(barWeight).toFixed();
    return { weight: findPlateLoad({ value, unit }, barbell).weight, reps, seconds: null };
  });
  const existingWeights = sets.filter(set => set.kind === 'warmup').map(getSetWeight);
  return uniqBy(warmups, getSetWeight)
    .filter(({ weight }) => workingValue.greaterThan(weight.value))
    .filter(warmup => getSetWeight(warmup) > Math.max(0, ...existingWeights));
}
