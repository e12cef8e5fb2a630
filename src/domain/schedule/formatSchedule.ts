import { formatDate, formatWeekday } from '../calendar/formatDate';
import { countDaysBetween, WEEKDAYS, type LocalDate } from '../calendar/localDate';
import type { GymHours } from './gymHours';

const RELATIVE_DAY_LABELS: Partial<Record<number, string>> = {
  [-1]: 'Yesterday',
  0: 'Today',
  1: 'Tomorrow',
};

/** Formats `Tomorrow`, `Thursday` or, a week or more from `today`, `Mon 18 Jan`. */
export function formatRelativeDate(date: LocalDate, today: LocalDate): string {
  const dayCount = countDaysBetween(today, date);
  const style = Math.abs(dayCount) < WEEKDAYS.length ? 'weekday' : 'medium';
  return RELATIVE_DAY_LABELS[dayCount] ?? formatDate(date, style);
}

/** Formats `Mon, Wed, Fri · 17:00–20:00`. */
export function formatGymHours({ gymDays, gymStart, gymEnd }: GymHours): string {
  const dayNames = WEEKDAYS.filter(weekday => gymDays.includes(weekday)).map(weekday =>
    formatWeekday(weekday, 'shortWeekday'),
  );
  const days = dayNames.length === WEEKDAYS.length ? 'Every day' : dayNames.join(', ');
  return `${days} · ${gymStart}–${gymEnd}`;
}
