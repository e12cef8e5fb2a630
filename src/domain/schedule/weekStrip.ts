import type { LocalDate } from '../calendar/localDate';
import type { ProgramDay } from '../program/program';
import {
  findPlannedDay,
  getWorkoutStatus,
  listCompletedSessions,
  listSurroundingDates,
  type Schedule,
} from './plannedWorkouts';

/** `done` marks the date of the session; a date whose workout was done on another is `rest`. */
export type DayState = 'done' | 'planned' | 'missed' | 'skipped' | 'rest';

export interface WeekStripDay {
  date: LocalDate;
  state: DayState;
  isToday: boolean;
  plannedDay: ProgramDay | undefined;
}

export function getDayState(schedule: Schedule, date: LocalDate, today: LocalDate): DayState {
  if (listCompletedSessions(schedule, date).length > 0) {
    return 'done';
  }
  const day = findPlannedDay(schedule.program, date);
  const status = day && getWorkoutStatus(schedule, { date, day });
  if (status === 'pending') {
    return date < today ? 'missed' : 'planned';
  }
  return status === 'skipped' ? 'skipped' : 'rest';
}

/** Builds seven days with `today` in the middle. */
export function buildWeekStrip(schedule: Schedule, today: LocalDate): WeekStripDay[] {
  return listSurroundingDates(today).map(date => ({
    date,
    state: getDayState(schedule, date, today),
    isToday: date === today,
    plannedDay: findPlannedDay(schedule.program, date),
  }));
}
