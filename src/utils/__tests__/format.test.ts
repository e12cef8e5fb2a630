import { formatClock, formatDuration } from '../formatDuration';
import { formatCompactNumber, formatCount, formatNumber } from '../formatNumber';
import { getErrorMessage } from '../getErrorMessage';

describe('formatNumber', () => {
  it.each([
    [6879.4, 0, '6,879'],
    [-1234567, 0, '-1,234,567'],
    [1002.5, 2, '1,002.5'],
    [0.12345, 5, '0.12345'],
    [-0.2, 0, '0'],
  ])('formats %d with %d fraction digits as %s', (value, digitCount, expected) => {
    expect(formatNumber(value, digitCount)).toBe(expected);
  });
});

describe('formatCompactNumber', () => {
  it.each([
    [950, '950'],
    [31_200, '31.2K'],
    [308_400, '308K'],
    [999_600, '1M'],
  ])('formats %d as %s', (value, expected) => {
    expect(formatCompactNumber(value)).toBe(expected);
  });
});

describe('formatCount', () => {
  it.each([
    [0, '0 sets'],
    [1, '1 set'],
    [4000, '4,000 sets'],
  ])('formats %d as %s', (count, expected) => {
    expect(formatCount(count, 'set')).toBe(expected);
  });
});

describe('formatClock', () => {
  it.each([
    [88, false, '1:28'],
    [504, true, '08:24'],
    [3723, false, '1:02:03'],
    [-4, false, '0:00'],
  ])('formats %d s with padMinutes %s as %s', (seconds, padMinutes, expected) => {
    expect(formatClock(seconds, { padMinutes })).toBe(expected);
  });
});

describe('formatDuration', () => {
  it.each([
    [45, '45 s'],
    [3120, '52 min'],
    [3590, '1 h'],
    [3900, '1 h 5 min'],
  ])('formats %d s as %s', (seconds, expected) => {
    expect(formatDuration(seconds)).toBe(expected);
  });
});

describe('getErrorMessage', () => {
  it.each([new Error('disk full'), { message: 'disk full' }, 'disk full'])(
    'reads the message of %p',
    error => {
      expect(getErrorMessage(error)).toBe('disk full');
    },
  );
});
