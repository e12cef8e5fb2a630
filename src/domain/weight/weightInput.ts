import Decimal from 'decimal.js';
import { formatNumber } from '../../utils/formatNumber';
import { parseDecimalInput } from '../../utils/parseDecimalInput';
import { MAX_WEIGHT, type Weight, type WeightUnit } from './weight';

export type WeightInput =
  { status: 'valid'; weight: Weight } | { status: 'empty' | 'invalid'; message: string };

const MAX_FRACTION_DIGITS = 3;

/** Parses a weight typed in `unit`. Zero is valid. `message` is written for the lifter. */
export function parseWeightInput(text: string, unit: WeightUnit): WeightInput {
  const input = parseDecimalInput(text);
  if (input.status === 'empty') {
    return { status: 'empty', message: 'Enter a weight.' };
  }
  if (input.status === 'invalid') {
    return { status: 'invalid', message: 'Enter a number, such as 62.5.' };
  }
  const value = new Decimal(input.value);
  if (value.lessThan(0) || value.greaterThan(MAX_WEIGHT[unit])) {
    const limit = formatNumber(MAX_WEIGHT[unit], 1);
    return { status: 'invalid', message: `Enter a weight from 0 to ${limit} ${unit}.` };
  }
  if (value.decimalPlaces() > MAX_FRACTION_DIGITS) {
    return { status: 'invalid', message: `Use at most ${MAX_FRACTION_DIGITS} decimal places.` };
  }
  return { status: 'valid', weight: { value: input.value, unit } };
}
