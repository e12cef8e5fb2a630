import {
  MONDAY,
  NEXT_MONDAY,
  TUESDAY,
  WEDNESDAY,
} from '../../../../test/builders/scheduleBuilders';
import { toTimestamp } from '../../calendar/localDate';
import { getFirstWorkoutDate, isWithinGymHours } from '../gymHours';

const GYM_HOURS = {
  evening: { gymDays: [1, 3], gymStart: '17:00', gymEnd: '20:00' },
  overnight: { gymDays: [1], gymStart: '22:00', gymEnd: '02:00' },
};

describe('isWithinGymHours', () => {
  it.each([
    ['evening', MONDAY, '16:59', false],
    ['evening', MONDAY, '17:00', true],
    ['evening', MONDAY, '20:00', false],
    ['evening', TUESDAY, '18:00', false],
    ['overnight', MONDAY, '01:00', false],
    ['overnight', MONDAY, '23:00', true],
    ['overnight', TUESDAY, '01:00', true],
    ['overnight', TUESDAY, '23:00', false],
  ])('for %s hours on %s at %s returns %s', (name, date, time, expected) => {
    expect(isWithinGymHours(GYM_HOURS[name], toTimestamp(date, time))).toBe(expected);
  });
});

describe('getFirstWorkoutDate', () => {
  it.each([
    ['evening', MONDAY, '08:00', MONDAY],
    ['evening', MONDAY, '18:00', MONDAY],
    ['evening', MONDAY, '21:30', WEDNESDAY],
    ['evening', TUESDAY, '18:00', WEDNESDAY],
    ['evening', WEDNESDAY, '21:30', NEXT_MONDAY],
    ['overnight', MONDAY, '12:00', MONDAY],
    ['overnight', TUESDAY, '01:00', MONDAY],
    ['overnight', TUESDAY, '02:00', NEXT_MONDAY],
  ])('for %s hours on %s at %s returns %s', (name, date, time, expected) => {
    expect(getFirstWorkoutDate(GYM_HOURS[name], toTimestamp(date, time))).toBe(expected);
  });
});
