import Decimal from 'decimal.js';
import type { Weight, WeightUnit } from './weight';

/**
 * An integer mass. Statistics add and compare these, which is exact and independent of the unit
 * that each set was entered in.
 */
export type Milligrams = number;

export const MILLIGRAMS_PER_UNIT: Record<WeightUnit, number> = { kg: 1_000_000, lb: 453_592.37 };

// A log repeats a few hundred distinct values, so each is converted once.
const conversionCache = { kg: new Map<string, Milligrams>(), lb: new Map<string, Milligrams>() };

export function toMilligrams({ value, unit }: Weight): Milligrams {
  let milligrams = conversionCache[unit].get(value);
  if (milligrams === undefined) {
    milligrams = new Decimal(value).times(MILLIGRAMS_PER_UNIT[unit]).round().toNumber();
    conversionCache[unit].set(value, milligrams);
  }
  return milligrams;
}

export function fromMilligrams(
  milligrams: Milligrams,
  unit: WeightUnit,
  decimalPlaces = 2,
): Weight {
  const value = new Decimal(milligrams).dividedBy(MILLIGRAMS_PER_UNIT[unit]);
  return { value: value.toDecimalPlaces(decimalPlaces).toFixed(), unit };
}
