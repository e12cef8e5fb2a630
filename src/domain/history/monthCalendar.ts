import { chunk } from 'es-toolkit';
import {
  addDays,
  addMonths,
  countDaysBetween,
  getMonth,
  getWeekStart,
  listDates,
  WEEKDAYS,
  type LocalDate,
  type LocalMonth,
} from '../calendar/localDate';
import type { Schedule } from '../schedule/plannedWorkouts';
import { getDayState } from '../schedule/weekStrip';
import type { RecordResult } from '../statistics/recordResults';
import type { SessionDigest } from '../statistics/sessionDigest';

export interface CalendarDay {
  date: LocalDate;
  sessions: SessionDigest[];
  hasRecord: boolean;
  isPlanned: boolean;
}

interface CalendarSources {
  today: LocalDate;
  /** The completed sessions of the month. */
  sessions: readonly SessionDigest[];
  recordResults: readonly RecordResult[];
  schedule: Schedule;
}

export function getMonthRange(month: LocalMonth): { startDate: LocalDate; endDate: LocalDate } {
  return { startDate: `${month}-01`, endDate: addDays(`${addMonths(month, 1)}-01`, -1) };
}

/** Builds the Monday-based weeks of `month`. A day of a neighbouring month is null. */
export function buildMonthCalendar(
  month: LocalMonth,
  { today, sessions, recordResults, schedule }: CalendarSources,
): Array<Array<CalendarDay | null>> {
  const { startDate, endDate } = getMonthRange(month);
  const firstDate = getWeekStart(startDate);
  const dayCount = countDaysBetween(firstDate, getWeekStart(endDate)) + WEEKDAYS.length;
  const days = listDates(firstDate, dayCount).map(date =>
    getMonth(date) === month
      ? {
          date,
          sessions: sessions.filter(session => session.date === date),
          hasRecord: recordResults.some(({ record }) => record.entry.date === date),
          isPlanned: getDayState(schedule, date, today) === 'planned',
        }
      : null,
  );
  return chunk(days, WEEKDAYS.length);
}
