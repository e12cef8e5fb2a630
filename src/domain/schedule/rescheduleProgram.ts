import { minBy, zip } from 'es-toolkit';
import {
  addDays,
  listDates,
  toLocalDate,
  WEEKDAYS,
  type LocalDate,
  type Weekday,
} from '../calendar/localDate';
import { sortByWeekday, type Program, type ProgramDay } from '../program/program';
import { getFirstWorkoutDate, type GymHours } from './gymHours';
import { listPlannedWorkouts, listSurroundingDates, type Schedule } from './plannedWorkouts';

/**
 * Moves `days` onto `gymDays`, keeping their cyclic order and moving as few as possible. With too
 * few gym days, the surplus workouts stay on other weekdays; none is deleted.
 */
export function assignWeekdays(
  days: readonly ProgramDay[],
  gymDays: readonly Weekday[],
): ProgramDay[] {
  const sortedDays = sortByWeekday(days);
  const freeWeekdays = WEEKDAYS.filter(
    weekday => gymDays.includes(weekday) && !days.some(day => day.weekday === weekday),
  );
  const usedWeekdays = sortedDays.map(({ weekday }) =>
    gymDays.includes(weekday) ? weekday : (freeWeekdays.shift() ?? weekday),
  );
  const weekdays = WEEKDAYS.filter(weekday => usedWeekdays.includes(weekday));
  const rotations = weekdays.map((_, offset) =>
    zip(sortedDays, [...weekdays.slice(offset), ...weekdays.slice(0, offset)]),
  );
  const assignments = minBy(
    rotations,
    rotation => rotation.filter(([day, weekday]) => day.weekday !== weekday).length,
  );
  return sortByWeekday((assignments ?? []).map(([day, weekday]) => ({ ...day, weekday })));
}

/** Returns the date after the last workout that would repeat a session within three days. */
function getDateAfterRepeats(program: Program, sessions: Schedule['sessions']): LocalDate {
  const lastRepeat = listPlannedWorkouts(program, listDates(program.startsOn, WEEKDAYS.length))
    .filter(({ date, day }) =>
      sessions.some(
        session =>
          session.status === 'completed' &&
          session.programDayId === day.id &&
          listSurroundingDates(date).includes(session.date) &&
          session.scheduledFor !== date,
      ),
    )
    .at(-1);
  return lastRepeat ? addDays(lastRepeat.date, 1) : program.startsOn;
}

/**
 * Moves `program` onto new gym days; null when no day moves. `startsOn` advances, so that a moved
 * workout is neither reported as missed nor repeated right after it was done.
 */
export function rescheduleProgram(
  program: Program,
  sessions: Schedule['sessions'],
  gymHours: GymHours,
  now: number,
): Program | null {
  const days = assignWeekdays(program.days, gymHours.gymDays);
  if (days.every(({ weekday }) => program.days.some(day => day.weekday === weekday))) {
    return null;
  }
  const today = toLocalDate(now);
  const startsOn = program.startsOn > today ? getFirstWorkoutDate(gymHours, now) : today;
  const movedProgram = { ...program, days, startsOn };
  return { ...movedProgram, startsOn: getDateAfterRepeats(movedProgram, sessions) };
}
