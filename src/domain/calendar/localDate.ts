import { z } from 'zod';

const MS_PER_DAY = 86_400_000;

export const localDateSchema = z.iso.date();

/** A calendar date as `YYYY-MM-DD`, with no time zone. String order is date order. */
export type LocalDate = string;

/** A calendar month as `YYYY-MM`. */
export type LocalMonth = string;

/** 0 is Sunday and 6 is Saturday. */
export const weekdaySchema = z.int().min(0).max(6);
export type Weekday = number;

/** Weekdays in display order. A week starts on Monday. */
export const WEEKDAYS: readonly Weekday[] = [1, 2, 3, 4, 5, 6, 0];

// Date arithmetic runs in UTC, where every day has 24 hours.
function formatUtcDate(timestamp: number): LocalDate {
  return new Date(timestamp).toISOString().slice(0, 10);
}

/** Returns the date that the device's calendar shows at `timestamp`. */
export function toLocalDate(timestamp: number): LocalDate {
  const time = new Date(timestamp);
  return formatUtcDate(Date.UTC(time.getFullYear(), time.getMonth(), time.getDate()));
}

/** Returns the timestamp of `timeOfDay` (`HH:mm`) on `date` in the device's time zone. */
export function toTimestamp(date: LocalDate, timeOfDay = '00:00'): number {
  return new Date(`${date}T${timeOfDay}:00`).getTime();
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return formatUtcDate(Date.parse(date) + dayCount * MS_PER_DAY);
}

/** Counts calendar days from `start` to `end`; negative when `end` is earlier. */
export function countDaysBetween(start: LocalDate, end: LocalDate): number {
  return (Date.parse(end) - Date.parse(start)) / MS_PER_DAY;
}

export function getWeekday(date: LocalDate): Weekday {
  return new Date(date).getUTCDay();
}

/** Returns the Monday on or before `date`. */
export function getWeekStart(date: LocalDate): LocalDate {
  return addDays(date, -WEEKDAYS.indexOf(getWeekday(date)));
}

export function getMonth(date: LocalDate): LocalMonth {
  return date.slice(0, 7);
}

export function addMonths(month: LocalMonth, monthCount: number): LocalMonth {
  const firstDay = new Date(`${month}-01`);
  return getMonth(formatUtcDate(firstDay.setUTCMonth(firstDay.getUTCMonth() + monthCount)));
}

/** Lists `dayCount` consecutive dates from `start`. */
export function listDates(start: LocalDate, dayCount: number): LocalDate[] {
  return Array.from({ length: dayCount }, (_, index) => addDays(start, index));
}
