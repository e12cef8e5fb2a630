import { formatDate, formatWeekday } from '../calendar/formatDate';
import { countDaysBetween, WEEKDAYS, type LocalDate, type Weekday } from '../calendar/localDate';
import type { ProgramDay } from '../program/program';
import type { GymHours } from './gymHours';
import { assignWeekdays } from './rescheduleProgram';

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

/** Describes, a line per affected weekday, what moving `days` onto `gymDays` would do. */
export function describeReschedule(
  days: readonly ProgramDay[],
  gymDays: readonly Weekday[],
): string {
  const assignedDays = assignWeekdays(days, gymDays);
  const lines = WEEKDAYS.flatMap(weekday => {
    const weekdayName = formatWeekday(weekday, 'weekday');
    const day = assignedDays.find(candidate => candidate.weekday === weekday);
    if (!day) {
      return gymDays.includes(weekday)
        ? `${weekdayName} has no workout until you add one in Plan.`
        : [];
    }
    if (!gymDays.includes(weekday)) {
      return `${day.name} has no gym day. It is on ${weekdayName} until you remove it in Plan.`;
    }
    const isUnchanged = days.some(
      original => original.id === day.id && original.weekday === weekday,
    );
    return isUnchanged ? [] : `${day.name} moves to ${weekdayName}.`;
  });
  return lines.join('\n') || 'Your workouts are already on these days.';
}
