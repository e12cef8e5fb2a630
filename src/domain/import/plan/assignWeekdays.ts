import { maxBy } from 'es-toolkit';
import { getWeekday, WEEKDAYS, type Weekday } from '../../calendar/localDate';
import type { Routine } from './routine';

/** Spreads out the week of a lifter who has no fixed days. */
const ADJACENT_DAY_FACTOR = 0.5;

export type RoutineWeek = Map<Weekday, Routine>;

interface Assignment {
  routine: Routine;
  weekday: Weekday;
  score: number;
}

function scoreWeekday(routine: Routine, weekday: Weekday, week: RoutineWeek): number {
  const sessionCount = routine.filter(session => getWeekday(session.date) === weekday).length;
  const isAdjacent = [...week.keys()].some(other =>
    [1, WEEKDAYS.length - 1].includes(Math.abs(other - weekday)),
  );
  return isAdjacent ? sessionCount * ADJACENT_DAY_FACTOR : sessionCount;
}

function findBestAssignment(routines: Routine[], week: RoutineWeek): Assignment | undefined {
  const freeWeekdays = WEEKDAYS.filter(weekday => !week.has(weekday));
  const assignments = routines.flatMap(routine =>
    freeWeekdays.map(weekday => ({
      routine,
      weekday,
      score: scoreWeekday(routine, weekday, week),
    })),
  );
  return maxBy(assignments, assignment => assignment.score);
}

/** Gives each routine its most usual free weekday, then repeats routines up to `dayCount` days. */
export function assignWeekdays(routines: Routine[], dayCount: number): RoutineWeek {
  const week: RoutineWeek = new Map();
  while (week.size < Math.max(routines.length, dayCount)) {
    const unassignedRoutines = routines.filter(routine => ![...week.values()].includes(routine));
    const isRepeat = unassignedRoutines.length === 0;
    const assignment = findBestAssignment(isRepeat ? routines : unassignedRoutines, week);
    if (!assignment || (isRepeat && assignment.score === 0)) {
      break;
    }
    week.set(assignment.weekday, assignment.routine);
  }
  return week;
}
