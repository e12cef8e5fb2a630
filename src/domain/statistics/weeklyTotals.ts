import { range, sumBy } from 'es-toolkit';
import { addDays, getWeekStart, WEEKDAYS, type LocalDate } from '../calendar/localDate';
import type { Milligrams } from '../weight/milligrams';
import type { SessionDigest } from './sessionDigest';

const DAYS_PER_WEEK = WEEKDAYS.length;

interface PeriodTotals {
  workoutCount: number;
  setCount: number;
  volume: Milligrams;
}

export interface WeekTotals extends PeriodTotals {
  startDate: LocalDate;
  /** Sunday, or today in the current week. */
  endDate: LocalDate;
  isCurrent: boolean;
  /** The same weekdays of the week before. */
  previous: PeriodTotals;
}

/** Lists the completed sessions from `startDate` to `endDate`, inclusive. */
export function filterCompletedSessions(
  sessions: readonly SessionDigest[],
  startDate: LocalDate,
  endDate: LocalDate,
): SessionDigest[] {
  return sessions.filter(
    ({ status, date }) => status === 'completed' && date >= startDate && date <= endDate,
  );
}

function getPeriodTotals(
  sessions: readonly SessionDigest[],
  startDate: LocalDate,
  endDate: LocalDate,
): PeriodTotals {
  const completedSessions = filterCompletedSessions(sessions, startDate, endDate);
  return {
    workoutCount: completedSessions.length,
    setCount: sumBy(completedSessions, session => session.setCount),
    volume: sumBy(completedSessions, session => session.volume),
  };
}

/** Lists `weekCount` Monday-based weeks, oldest first, ending with the week of `today`. */
export function listWeekTotals(
  sessions: readonly SessionDigest[],
  today: LocalDate,
  weekCount: number,
): WeekTotals[] {
  return range(1 - weekCount, 1).map(weekOffset => {
    const isCurrent = weekOffset === 0;
    const startDate = addDays(getWeekStart(today), weekOffset * DAYS_PER_WEEK);
    const endDate = isCurrent ? today : addDays(startDate, DAYS_PER_WEEK - 1);
    const previous = getPeriodTotals(
      sessions,
      addDays(startDate, -DAYS_PER_WEEK),
      addDays(endDate, -DAYS_PER_WEEK),
    );
    return {
      ...getPeriodTotals(sessions, startDate, endDate),
      startDate,
      endDate,
      isCurrent,
      previous,
    };
  });
}

/** Returns the index of the current week once it has a workout, and until then of the week before. */
export function getHeadlineWeekIndex(weeks: readonly WeekTotals[]): number {
  return weeks.length - (weeks.at(-1)?.workoutCount ? 1 : 2);
}

/**
 * Counts the consecutive weeks with a workout up to `today`. `workoutDates` is oldest first. The
 * current week does not end the streak before it is over.
 */
export function countWeekStreak(workoutDates: readonly LocalDate[], today: LocalDate): number {
  const currentWeekStart = getWeekStart(today);
  let weekCount = workoutDates.some(date => date >= currentWeekStart && date <= today) ? 1 : 0;
  let countedWeekStart = currentWeekStart;
  for (const date of [...workoutDates].reverse()) {
    if (date < countedWeekStart) {
      countedWeekStart = addDays(countedWeekStart, -DAYS_PER_WEEK);
      if (date < countedWeekStart) {
        break;
      }
      weekCount += 1;
    }
  }
  return weekCount;
}
