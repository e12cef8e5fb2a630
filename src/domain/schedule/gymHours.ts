import {
  addDays,
  getWeekday,
  listDates,
  toLocalDate,
  WEEKDAYS,
  type LocalDate,
} from '../calendar/localDate';
import { toTimeOfDay } from '../calendar/timeOfDay';
import type { Preferences } from '../preferences/preferences';

export type GymHours = Pick<Preferences, 'gymDays' | 'gymStart' | 'gymEnd'>;

/**
 * `gymStart` is inclusive and `gymEnd` exclusive; equal times span 24 hours. Hours that cross
 * midnight belong to the day on which they start.
 */
export function isWithinGymHours(
  { gymDays, gymStart, gymEnd }: GymHours,
  timestamp: number,
): boolean {
  const date = toLocalDate(timestamp);
  const time = toTimeOfDay(timestamp);
  const hasStartedToday = gymDays.includes(getWeekday(date)) && time >= gymStart;
  if (gymStart < gymEnd) {
    return hasStartedToday && time < gymEnd;
  }
  return hasStartedToday || (gymDays.includes(getWeekday(addDays(date, -1))) && time < gymEnd);
}

/** Returns the local date, or the previous one while its gym hours run past midnight. */
export function getGymDate(gymHours: GymHours, now: number): LocalDate {
  const today = toLocalDate(now);
  const isPastMidnight = isWithinGymHours(gymHours, now) && toTimeOfDay(now) < gymHours.gymStart;
  return isPastMidnight ? addDays(today, -1) : today;
}

/**
 * Returns the date of workout one: the date on which the current gym hours started, or on which
 * the next ones start. With no gym days it is today.
 */
export function getFirstWorkoutDate(gymHours: GymHours, now: number): LocalDate {
  const today = toLocalDate(now);
  if (isWithinGymHours(gymHours, now)) {
    return getGymDate(gymHours, now);
  }
  const earliestDate = toTimeOfDay(now) < gymHours.gymStart ? today : addDays(today, 1);
  const dates = listDates(earliestDate, WEEKDAYS.length);
  return dates.find(date => gymHours.gymDays.includes(getWeekday(date))) ?? today;
}
