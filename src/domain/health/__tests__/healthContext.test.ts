import { toTimestamp } from '../../calendar/localDate';
import { formatHealthValue } from '../formatHealthValue';
import { buildDailyReading, buildHeartRateReadings, sumSleepByNight } from '../healthContext';

function buildSamples(valuesByDate) {
  return Object.entries(valuesByDate).map(([date, value]) => ({
    timestamp: toTimestamp(date),
    value,
  }));
}

test('sums the stages of a night across midnight and counts overlapping sources once', () => {
  const intervals = [
    ['2027-01-10T23:00', '2027-01-11T06:00'],
    ['2027-01-10T22:00', '2027-01-10T23:30'],
    ['2027-01-11T01:00', '2027-01-11T02:00'],
  ].map(([start, end]) => ({ startAt: Date.parse(start), endAt: Date.parse(end) }));

  expect(sumSleepByNight(intervals)).toEqual(buildSamples({ '2027-01-11': 8 * 3600 }));
});

test('compares a day with the mean of the 28 days before it', () => {
  const samples = buildSamples({
    '2026-12-13': 90,
    '2026-12-14': 60,
    '2027-01-10': 56,
    '2027-01-11': 55,
    '2027-01-12': 90,
  });

  expect(buildDailyReading('restingHeartRate', samples, '2027-01-11')).toMatchObject({
    value: 55,
    change: -3,
  });
});

test.each([
  ['steps', '2027-01-10', undefined],
  ['bodyWeight', '2027-01-04', 80],
  ['bodyWeight', '2027-01-03', undefined],
])('on 11 January, %s from %s reads %s', (metric, date, expected) => {
  expect(buildDailyReading(metric, buildSamples({ [date]: 80 }), '2027-01-11')?.value).toBe(
    expected,
  );
});

test('summarizes heart rates as their mean and peak', () => {
  const samples = [90, 150, 120].map(value => ({ timestamp: 0, value }));

  expect(buildHeartRateReadings(samples).map(({ value }) => value)).toEqual([120, 150]);
});

test.each([
  ['sleep', 27_600, '7 h 40 min'],
  ['steps', 6420, '6,420'],
  ['bodyWeight', 80, '176.4 lb'],
  ['restingHeartRate', 55.6, '56 bpm'],
])('formats %s %d as %s', (metric, value, expected) => {
  expect(formatHealthValue(metric, value, 'lb')).toBe(expected);
});
