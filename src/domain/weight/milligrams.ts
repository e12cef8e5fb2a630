import Decimal from 'decimal.js';
import type { Weight, WeightUnit } from './weight';

/**
 * An integer mass. Statistics add and compare these, which is exact and independent of the unit
 * that each set was entered in.
 */
export type Milligrams = number;

export const MILLIGRAMS_PER_UNIT: Record<WeightUnit, Decimal> = {
  kg: new Decimal('1000000'),
  lb: new Decimal('453592.37'),
};

// A log repeats a few hundred distinct values, so each is converted once.
const conversionCache = { kg: new Map<string, Milligrams>(), lb: new Map<string, Milligrams>() };

export function toMilligrams({ value, unit }: Weight): Milligrams {
  let milligrams = conversionCache[unit].get(value);
  if (milligrams === undefined) {
    milligrams = MILLIGRAMS_PER_UNIT[unit].times(value).round().toNumber();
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
