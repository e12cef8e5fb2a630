import { formatDate } from '../calendar/formatDate';
import { countDaysBetween, getMonth, WEEKDAYS, type LocalDate } from '../calendar/localDate';
import { formatRelativeDate } from '../schedule/formatSchedule';

/** An older date is written with its year. */
const MAX_DAYS_WITHOUT_YEAR = 183;

export function isYearNeeded(date: LocalDate, today: LocalDate): boolean {
  return countDaysBetween(date, today) > MAX_DAYS_WITHOUT_YEAR;
}

/** Formats `Today`, `Thursday`, `4 Jan` or `4 Jan 2025`. */
export function formatPastDate(date: LocalDate, today: LocalDate): string {
  return countDaysBetween(date, today) < WEEKDAYS.length
    ? formatRelativeDate(date, today)
    : formatDate(date, isYearNeeded(date, today) ? 'withYear' : 'short');
}

/** Formats `Monday 4 January 2027`. */
export function formatFullDate(date: LocalDate): string {
  return `${formatDate(date, 'long')} ${date.slice(0, 4)}`;
}

/** Formats `4–10 Jan` or `28 Dec–3 Jan`. */
export function formatDateRange(startDate: LocalDate, endDate: LocalDate): string {
  const startStyle = getMonth(startDate) === getMonth(endDate) ? 'day' : 'short';
  return `${formatDate(startDate, startStyle)}–${formatDate(endDate, 'short')}`;
}
