import Decimal from 'decimal.js';

export type DecimalInput =
  | { status: 'valid'; /** In canonical form, such as `62.5`. */ value: string }
  | { status: 'empty' }
  | { status: 'invalid' };

const MAX_INPUT_LENGTH = 32;
const DECIMAL_PATTERN = /^-?(\d+\.?\d*|\.\d+)$/;

/** Parses a typed decimal whose separator is a point or a comma. The caller checks the range. */
export function parseDecimalInput(text: string): DecimalInput {
  const normalizedText = text.trim().replace(',', '.');
  if (normalizedText === '') {
    return { status: 'empty' };
  }
  if (normalizedText.length > MAX_INPUT_LENGTH || !DECIMAL_PATTERN.test(normalizedText)) {
    return { status: 'invalid' };
  }
  return { status: 'valid', value: new Decimal(normalizedText).toFixed() };
}
