import {
  getWeekday,
  listDates,
  toLocalDate,
  toTimestamp,
  type LocalDate,
  type Weekday,
} from '../calendar/localDate';
import type { TimeOfDay } from '../calendar/timeOfDay';
import type { ProgramDay } from '../program/program';
import { findPlannedDay, type Schedule } from './plannedWorkouts';
import { getDayState } from './weekStrip';

/** Keeps the briefs well under iOS's limit of 64 pending notifications. */
const WINDOW_DAY_COUNT = 14;

interface MorningBriefOptions {
  /** Used only without an active program; a program's own days take precedence. */
  gymDays: readonly Weekday[];
  morningTime: TimeOfDay;
  now: number;
}

export interface MorningBrief {
  date: LocalDate;
  timestamp: number;
  /** Undefined without an active program. */
  day: ProgramDay | undefined;
}

/** Lists the briefs after `now` in the next two weeks, except for done or skipped workouts. */
export function listMorningBriefs(
  schedule: Schedule,
  { gymDays, morningTime, now }: MorningBriefOptions,
): MorningBrief[] {
  const today = toLocalDate(now);
  return listDates(today, WINDOW_DAY_COUNT)
    .filter(date => {
      const state = getDayState(schedule, date, today);
      return schedule.program
        ? state === 'planned'
        : state !== 'done' && gymDays.includes(getWeekday(date));
    })
    .map(date => ({
      date,
      timestamp: toTimestamp(date, morningTime),
      day: findPlannedDay(schedule.program, date),
    }))
    .filter(brief => brief.timestamp > now);
}
