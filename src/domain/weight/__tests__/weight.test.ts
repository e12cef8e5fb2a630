import { formatMilligrams, formatVolume, formatWeight } from '../formatWeight';
import { parseWeightInput } from '../weightInput';

describe('parseWeightInput', () => {
  it.each([
    ['62,5', 'kg', '62.5'],
    ['0', 'kg', '0'],
    ['1000', 'kg', '1000'],
    ['2204.6', 'lb', '2204.6'],
  ] as const)('parses %s %s as %s', (text, unit, value) => {
    expect(parseWeightInput(text, unit)).toEqual({ status: 'valid', weight: { value, unit } });
  });

  it.each([
    ['1000.5', 'kg', 'Enter a weight from 0 to 1,000 kg.'],
    ['-1', 'kg', 'Enter a weight from 0 to 1,000 kg.'],
    ['2205', 'lb', 'Enter a weight from 0 to 2,204.6 lb.'],
    ['1.2345', 'kg', 'Use at most 3 decimal places.'],
    ['sixty', 'kg', 'Enter a number, such as 62.5.'],
  ] as const)('rejects %s %s with a message', (text, unit, message) => {
    expect(parseWeightInput(text, unit)).toEqual({ status: 'invalid', message });
  });
});

describe('weight formatting', () => {
  it.each([
    ['233', 'lb', 'lb', '233 lb'],
    ['15.876', 'kg', 'lb', '35 lb'],
    ['60', 'kg', 'lb', '132.3 lb'],
    ['135', 'lb', 'kg', '61.2 kg'],
  ] as const)('formats %s %s in %s as %s', (value, unit, displayUnit, expected) => {
    expect(formatWeight({ value, unit }, displayUnit)).toBe(expected);
  });

  it('keeps a quarter fraction of a derived weight', () => {
    expect(formatMilligrams(61_250_000, 'kg')).toBe('61.25 kg');
  });

  it.each([
    [false, '6,879 kg'],
    [true, '6.9K kg'],
  ])('formats a volume with compact %s as %s', (compact, expected) => {
    expect(formatVolume(6_879_250_000, 'kg', { compact })).toBe(expected);
  });
});
