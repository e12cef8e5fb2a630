import { format } from 'date-fns/format';
import { addDays, toTimestamp, type LocalDate, type Weekday } from './localDate';

const DATE_PATTERNS = {
  /** Monday 11 January */
  long: 'EEEE d MMMM',
  /** Mon 11 Jan */
  medium: 'EEE d MMM',
  /** 11 Jan */
  short: 'd MMM',
  /** 11 Jan 2027 */
  withYear: 'd MMM yyyy',
  /** January 2027 */
  monthAndYear: 'MMMM yyyy',
  /** Jan */
  month: 'MMM',
  /** Monday */
  weekday: 'EEEE',
  /** Mon */
  shortWeekday: 'EEE',
  /** 11 */
  day: 'd',
};

const REFERENCE_SUNDAY = '2023-01-01';

export function formatDate(date: LocalDate, style: keyof typeof DATE_PATTERNS): string {
  return format(toTimestamp(date, '12:00'), DATE_PATTERNS[style]);
}

export function formatWeekday(weekday: Weekday, style: 'weekday' | 'shortWeekday'): string {
  return formatDate(addDays(REFERENCE_SUNDAY, weekday), style);
}
