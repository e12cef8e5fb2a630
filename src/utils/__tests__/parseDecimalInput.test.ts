import { parseDecimalInput } from '../parseDecimalInput';

describe('parseDecimalInput', () => {
  it.each([
    ['62.5', '62.5'],
    ['62,5', '62.5'],
    [' 062.50 ', '62.5'],
    [',5', '0.5'],
    ['5.', '5'],
    ['-0', '0'],
    ['-2', '-2'],
  ])('parses %j as %s', (text, value) => {
    expect(parseDecimalInput(text)).toEqual({ status: 'valid', value });
  });

  it('reports whitespace as empty', () => {
    expect(parseDecimalInput('  ')).toEqual({ status: 'empty' });
  });

  it.each(['.', 'abc', '1e3', '0x10', '1,000.5', '6 0', 'Infinity', '9'.repeat(33)])(
    'rejects %j',
    text => {
      expect(parseDecimalInput(text)).toEqual({ status: 'invalid' });
    },
  );
});
