import { countBy, intersection, median, sortBy, union } from 'es-toolkit';
import {
  countDaysBetween,
  getWeekday,
  getWeekStart,
  WEEKDAYS,
  type Weekday,
} from '../../calendar/localDate';
import { compareSessions, type Session } from '../../session/session';

const RECENT_DAY_COUNT = 56;
/** A routine that was last done this long before the latest workout has been dropped. */
const CURRENT_DAY_COUNT = 21;
/** When repeated routines cover less of the current sessions, the latest workouts are used. */
const MIN_REGULAR_SHARE = 0.6;
const MIN_ROUTINE_COUNT = 2;
/** The share of movements that two sessions of one routine have in common. */
const MIN_OVERLAP = { sameName: 0.3, otherName: 0.6 };

/** Sessions of the same workout, newest first. */
export type Routine = [Session, ...Session[]];

/** Compares movements as well as names, since Strong names a workout after the time of day. */
function isSameRoutine(a: Session, b: Session): boolean {
  const idsOfA = a.exercises.map(exercise => exercise.movementId);
  const idsOfB = b.exercises.map(exercise => exercise.movementId);
  const overlap = intersection(idsOfA, idsOfB).length / union(idsOfA, idsOfB).length;
  return overlap > (a.name === b.name ? MIN_OVERLAP.sameName : MIN_OVERLAP.otherName);
}

function groupRoutines(newestFirstSessions: Session[]): Routine[] {
  const routines: Routine[] = [];
  for (const session of newestFirstSessions) {
    const routine = routines.find(([latest]) => isSameRoutine(latest, session));
    if (routine) {
      routine.push(session);
    } else {
      routines.push([session]);
    }
  }
  return routines;
}

function countSessionsOn(routine: Routine, weekday: Weekday): number {
  return routine.filter(session => getWeekday(session.date) === weekday).length;
}

/** Gives each routine its most usual free weekday, then repeats routines up to `dayCount` days. */
function assignWeekdays(routines: Routine[], dayCount: number): Map<Weekday, Routine> {
  const candidates = sortBy(
    routines.flatMap(routine =>
      WEEKDAYS.map(weekday => ({ routine, weekday, count: countSessionsOn(routine, weekday) })),
    ),
    [({ count }) => -count],
  );
  const week = new Map<Weekday, Routine>();
  for (const { routine, weekday } of candidates) {
    if (!week.has(weekday) && ![...week.values()].includes(routine)) {
      week.set(weekday, routine);
    }
  }
  for (const { routine, weekday, count } of candidates) {
    if (!week.has(weekday) && week.size < dayCount && count > 0) {
      week.set(weekday, routine);
    }
  }
  return week;
}

/** Finds the lifter's usual week in the eight weeks up to the latest of `sessions`. */
export function findWeeklyRoutines(sessions: Session[]): Map<Weekday, Routine> {
  const newestFirst = [...sessions].sort((a, b) => compareSessions(b, a));
  const latestDate = newestFirst[0]?.date;
  if (!latestDate) {
    return new Map();
  }
  const getAgeDays = ({ date }: Session): number => countDaysBetween(date, latestDate);
  const recentSessions = newestFirst
    .slice(0, RECENT_DAY_COUNT * 2)
    .filter(session => getAgeDays(session) < RECENT_DAY_COUNT);
  const weeklyCounts = Object.values(countBy(recentSessions, ({ date }) => getWeekStart(date)));
  const dayCount = Math.round(median(weeklyCounts));

  const routines = groupRoutines(recentSessions);
  const countCurrent = (candidates: Session[]): number =>
    candidates.filter(session => getAgeDays(session) < CURRENT_DAY_COUNT).length;
  const regularRoutines = routines
    .filter(routine => routine.length > 1 && countCurrent(routine) > 0)
    .sort((a, b) => b.length - a.length)
    .slice(0, dayCount + 1);
  const regularShare = countCurrent(regularRoutines.flat()) / countCurrent(recentSessions);
  const latestRoutines = routines.slice(0, Math.max(dayCount, MIN_ROUTINE_COUNT));
  return assignWeekdays(
    regularShare >= MIN_REGULAR_SHARE ? regularRoutines : latestRoutines,
    dayCount,
  );
}
