import { fromMilligrams, MILLIGRAMS_PER_UNIT, toMilligrams, type Milligrams } from './milligrams';
import type { Weight, WeightUnit } from './weight';

const QUARTER_FRACTION_PATTERN = /\.[27]5$/;

/** Rounds a mass to one decimal in `unit`. Quarters keep two, because plates produce 61.25 kg. */
export function toDisplayWeight(milligrams: Milligrams, unit: WeightUnit): Weight {
  const weight = fromMilligrams(milligrams, unit, 2);
  return QUARTER_FRACTION_PATTERN.test(weight.value) ? weight : fromMilligrams(milligrams, unit, 1);
}

/** Rounds an estimated 1RM to one decimal in `unit`. */
export function toEstimateWeight(estimate: Milligrams, unit: WeightUnit): Weight {
  return fromMilligrams(estimate, unit, 1);
}

/** Converts `weight` for display. A weight that was entered in `unit` is returned unchanged. */
export function convertWeight(weight: Weight, unit: WeightUnit): Weight {
  return weight.unit === unit ? weight : toDisplayWeight(toMilligrams(weight), unit);
}

/** Returns a mass as an unrounded number of `unit`, for chart scales and totals. */
export function toUnitValue(milligrams: Milligrams, unit: WeightUnit): number {
  return milligrams / MILLIGRAMS_PER_UNIT[unit];
}
