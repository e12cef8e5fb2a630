import { addDays, type LocalDate } from '../calendar/localDate';

/** Covers the whole of next week from any day of this one. */
const MAX_DAYS_AHEAD = 14;

export interface CopyDates {
  sourceDate: LocalDate;
  targetDate: LocalDate;
}

/** Returns the last date for which food can be logged. */
export function getMaxFoodDate(today: LocalDate): LocalDate {
  return addDays(today, MAX_DAYS_AHEAD);
}

/**
 * A past `openDate` with entries is copied to today, and any other with entries to the next day.
 * One without entries, or with no next day, receives the day before.
 */
export function getDefaultCopyDates(
  openDate: LocalDate,
  hasEntries: boolean,
  today: LocalDate,
): CopyDates {
  if (!hasEntries || openDate >= getMaxFoodDate(today)) {
    return { sourceDate: addDays(openDate, -1), targetDate: openDate };
  }
  return { sourceDate: openDate, targetDate: openDate < today ? today : addDays(openDate, 1) };
}
