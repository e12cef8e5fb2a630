import { z, type ZodType } from 'zod';
import { formatNumber } from '../../utils/formatNumber';
import { parseDecimalInput } from '../../utils/parseDecimalInput';

/** `1,200` is 1.2 to some lifters and 1200 to others. */
const AMBIGUOUS_COMMA_PATTERN = /^[1-9]\d{0,2},\d{3}$/;

function describeRange(min: number, max: number): string {
  return `Enter a number from ${formatNumber(min, 2)} to ${formatNumber(max, 2)}.`;
}

/** Creates the schema of a typed number from `min` to `max`. A blank field gives null. */
export function createOptionalAmountSchema(
  min: number,
  max: number,
): ZodType<number | null, string> {
  return z
    .string()
    .refine(text => !AMBIGUOUS_COMMA_PATTERN.test(text.trim()), 'Leave out the thousands comma.')
    .transform((text, context) => {
      const input = parseDecimalInput(text);
      if (input.status === 'empty') {
        return null;
      }
      if (input.status === 'invalid' || Number(input.value) < min || Number(input.value) > max) {
        context.addIssue(describeRange(min, max));
        return z.NEVER;
      }
      return Number(input.value);
    });
}

export function createAmountSchema(min: number, max: number): ZodType<number, string> {
  return createOptionalAmountSchema(min, max).pipe(z.number(describeRange(min, max)));
}

/** Returns the text that a field shows for `amount`. */
export function formatAmountInput(amount: number | null | undefined): string {
  return typeof amount === 'number' ? String(Number(amount.toFixed(2))) : '';
}
