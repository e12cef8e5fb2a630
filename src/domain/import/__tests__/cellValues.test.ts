import { toTimestamp } from '../../calendar/localDate';
import { parseDuration, parseNumber } from '../csv/cellValues';
import { detectMonthLanguage } from '../csv/monthNames';
import { parseDateTime } from '../csv/parseDateTime';

it.each([
  '2026-03-09 18:05:00',
  '2026-03-09T18:05:00.000+09:00',
  '2026-03-09 6:05:00\u202fp.\u00a0m.',
  '2026-03-09 18.05.00',
  'Monday, March 9, 2026 at 6:05 PM',
  '9-Mar-26 18:05',
  '9 de mar. de 2026, 18:05',
  '9 de março de 2026, 18:05',
  '9 mars 2026, 18:05',
  '9. März 2026, 18:05',
  '9 marzo 2026, 18:05',
  '9 mrt. 2026, 18:05',
  '9 мар. 2026 г., 18:05',
  '9 3月 2026, 18:05',
  '2026年3月9日 下午6:05',
  '2026-03-09 18 h 05',
  '9 Μαρ 2026, 6:05 μ.μ.',
  '46090.753472222',
])('parses %s as 9 March 2026 at 18:05', cell => {
  expect(parseDateTime(cell, 'mdy')).toEqual({
    date: '2026-03-09',
    timestamp: toTimestamp('2026-03-09', '18:05'),
    hasTime: true,
  });
});

it.each('en-GB es pt-BR fr de it nl ca cs da el hu nb pl ro ru sv tr uk'.split(' '))(
  'parses each abbreviated month of the locale %s',
  locale => {
    const dates = Array.from({ length: 12 }, (_, index) => new Date(2026, index, 9, 12));
    const cells = dates.map(date => `9 ${date.toLocaleString(locale, { month: 'short' })} 2026`);
    const { language } = detectMonthLanguage(cells);
    expect(cells.map(cell => parseDateTime(cell, 'dmy', language)?.timestamp)).toEqual(
      dates.map(Number),
    );
  },
);

it.each(['', 'yesterday', '9 jui 2026', '2026-13-01', '2026-03-09 25:00', '0026-03-09x1'])(
  'parses no date from "%s"',
  cell => {
    expect(parseDateTime(cell, 'dmy')).toBeNull();
  },
);

it.each([
  ['62,5', true, 62.5],
  ['1.134', false, 1.134],
  ['1,134', true, 1.134],
  ['1,000', false, 1000],
  ['1.002,5', true, 1002.5],
  ['0x10', false, NaN],
])('parses the number %s with usesDecimalComma %s as %d', (cell, usesDecimalComma, expected) => {
  expect(parseNumber(cell, usesDecimalComma)).toBe(expected);
});

it.each(['3900', '1:05:00', '65:00', '1h 5m', '1 Std. 5 Min.', '1u 5min', '1 ч 5 мин'])(
  'parses the duration %s as 3900 seconds',
  cell => {
    expect(parseDuration(cell)).toBe(3900);
  },
);
