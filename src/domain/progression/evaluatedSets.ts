import Decimal from 'decimal.js';
import type { SetLog } from '../session/session';
import { getRepsOrSeconds } from '../statistics/setMeasures';
import { convertWeight } from '../weight/convertWeight';
import { toMilligrams } from '../weight/milligrams';
import type { Weight } from '../weight/weight';
import { WEIGHT_TOLERANCE_PERCENTAGE } from './constants';
import type { Prescription } from './progression';
import { isSameWeight } from './weightSteps';

/** A planned working set that was done, with its weight in the prescription's unit. */
export interface EvaluatedSet {
  weight: Weight;
  reps: number;
  rpe: number | null;
}

export function listEvaluatedSets(sets: SetLog[], { unit }: Prescription): EvaluatedSet[] {
  return sets
    .filter(set => set.done && set.kind === 'working')
    .map(set => ({
      weight: set.weight ? convertWeight(set.weight, unit) : { value: '0', unit },
      reps: getRepsOrSeconds(set),
      rpe: set.rpe,
    }));
}

/** Returns a positive number when `a` is heavier than `b`. Less assistance is heavier. */
export function compareWeights(a: Weight, b: Weight, { loadType }: Prescription): number {
  const difference = toMilligrams(a) - toMilligrams(b);
  return loadType === 'assisted' ? -difference : difference;
}

/** Compares like `compareWeights`, but returns 0 within the tolerance of `targetWeight`. */
export function compareWithTolerance(
  weight: Weight,
  targetWeight: Weight,
  prescription: Prescription,
): number {
  const order = compareWeights(weight, targetWeight, prescription);
  if (order === 0) {
    return 0;
  }
  const tolerance = Decimal.mul(targetWeight.value, WEIGHT_TOLERANCE_PERCENTAGE).dividedBy(100);
  return Decimal.sub(weight.value, targetWeight.value).abs().greaterThan(tolerance) ? order : 0;
}

export function getLowestReps(sets: EvaluatedSet[]): number {
  return Math.min(...sets.map(set => set.reps));
}

/** Lists the sets that were done at `weight` or heavier. */
export function listSetsAtOrAbove(
  sets: EvaluatedSet[],
  weight: Weight,
  prescription: Prescription,
): EvaluatedSet[] {
  return sets.filter(set => compareWeights(set.weight, weight, prescription) >= 0);
}

/** Returns the weight that progression continues from. `sets` must not be empty. */
export function findBaseWeight(
  sets: EvaluatedSet[],
  targetWeight: Weight | null,
  prescription: Prescription,
): Weight {
  if (targetWeight && sets.some(set => isSameWeight(set.weight, targetWeight))) {
    return targetWeight;
  }
  const heaviestFirst = [...sets].sort((a, b) => compareWeights(b.weight, a.weight, prescription));
  // More than half of all sets reached `repMin` at the weight of this set or heavier.
  const majoritySet = heaviestFirst.filter(set => set.reps >= prescription.repMin)[
    Math.floor(sets.length / 2)
  ];
  const baseWeight = majoritySet?.weight ?? targetWeight ?? heaviestFirst.at(-1)?.weight;
  if (!baseWeight) {
    throw new RangeError('sets must not be empty; received 0 sets');
  }
  return baseWeight;
}
