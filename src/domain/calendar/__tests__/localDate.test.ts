import { formatDate, formatWeekday } from '../formatDate';
import {
  addDays,
  addMonths,
  countDaysBetween,
  getWeekStart,
  toLocalDate,
  toTimestamp,
} from '../localDate';

it.each(['00:00', '23:59'])('keeps the local date at %s', timeOfDay => {
  expect(toLocalDate(toTimestamp('2027-03-28', timeOfDay))).toBe('2027-03-28');
});

it('adds days across a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

it('subtracts months across a year boundary', () => {
  expect(addMonths('2027-01', -2)).toBe('2026-11');
});

it('counts whole days across a daylight saving change', () => {
  expect(countDaysBetween('2027-03-20', '2027-04-03')).toBe(14);
});

it('starts the week of a Sunday on the previous Monday', () => {
  expect(getWeekStart('2027-01-10')).toBe('2027-01-04');
});

it('formats a long date', () => {
  expect(formatDate('2027-01-11', 'long')).toBe('Monday 11 January');
});

it('formats weekday 0 as Sunday', () => {
  expect(formatWeekday(0, 'weekday')).toBe('Sunday');
});
