import Decimal from 'decimal.js';
import type { LoadType } from '../movement/movement';
import { fromMilligrams, toMilligrams, type Milligrams } from '../weight/milligrams';
import { MAX_WEIGHT, type Weight, type WeightUnit } from '../weight/weight';
import type { Prescription } from './progression';

/** Wraps `value` as a weight, limited to `MAX_WEIGHT`. */
export function toWeight(value: Decimal, unit: WeightUnit): Weight {
  return { value: Decimal.min(value, MAX_WEIGHT[unit]).toFixed(), unit };
}

/** Returns whether a set needs a weight. For the other load types an empty weight means 0. */
export function isWeightRequired(loadType: LoadType): boolean {
  return loadType === 'external' || loadType === 'assisted';
}

/** Makes `weight` one increment heavier, which for an assisted movement is less assistance. */
export function increaseWeight(weight: Weight, { loadType, increment }: Prescription): Weight {
  const value =
    loadType === 'assisted'
      ? Decimal.max(Decimal.sub(weight.value, increment), 0)
      : Decimal.add(weight.value, increment);
  return toWeight(value, weight.unit);
}

function getReductionLimit(value: Decimal, prescription: Prescription): Decimal {
  const minWeight = new Decimal(prescription.minWeight);
  if (prescription.loadType === 'bodyweight' || !minWeight.isZero()) {
    return Decimal.min(minWeight, value);
  }
  // Without a bar, the limit is the last step above zero.
  const remainder = value.modulo(prescription.increment);
  return remainder.isZero() ? Decimal.min(prescription.increment, value) : remainder;
}

/**
 * Steps down from `weight` in whole increments until it is at or below `percentage`, which keeps
 * the offset of a bar, sled or stack. Assistance steps up by the same share, at least once.
 */
export function reduceWeight(
  weight: Weight,
  percentage: number,
  prescription: Prescription,
): Weight {
  const value = new Decimal(weight.value);
  const reduction = value
    .times(100 - percentage)
    .dividedBy(100)
    .toNearest(prescription.increment, Decimal.ROUND_UP);
  const reducedValue =
    prescription.loadType === 'assisted'
      ? value.plus(Decimal.max(reduction, prescription.increment))
      : Decimal.max(value.minus(reduction), getReductionLimit(value, prescription));
  return toWeight(reducedValue, weight.unit);
}

/** Rounds a mass to a multiple of the increment. A load never rounds to 0 or to under the bar. */
export function roundToIncrement(
  milligrams: Milligrams,
  { unit, increment, minWeight }: Prescription,
  rounding: Decimal.Rounding = Decimal.ROUND_HALF_UP,
): Weight {
  if (milligrams === 0) {
    return { value: '0', unit };
  }
  const value = new Decimal(fromMilligrams(milligrams, unit, 3).value);
  // A mass far below `minWeight` was lifted on a lighter bar, so that limit does not apply.
  const isBarUsed = value.plus(increment).greaterThan(minWeight);
  return toWeight(
    Decimal.max(value.toNearest(increment, rounding), increment, isBarUsed ? minWeight : 0),
    unit,
  );
}

export function isSameWeight(a: Weight | null, b: Weight | null): boolean {
  return a && b ? toMilligrams(a) === toMilligrams(b) : a === b;
}
