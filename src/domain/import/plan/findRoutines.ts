import { countBy, median, union, uniqBy } from 'es-toolkit';
import { countDaysBetween, getWeekStart } from '../../calendar/localDate';
import type { MovementLibrary } from '../../movement/movementLibrary';
import { compareSessions, type Session } from '../../session/session';
import { assignWeekdays, type RoutineWeek } from './assignWeekdays';
import { groupRoutines, rankMuscleGroups } from './routine';

const RECENT_DAY_COUNT = 56;
/** A routine that was last done this long before the latest workout has been dropped. */
const CURRENT_DAY_COUNT = 21;
/** When repeated routines cover less of the current sessions, the latest workouts are used. */
const MIN_REGULAR_SHARE = 0.6;
const MIN_ROUTINE_COUNT = 2;

/** Finds the lifter's usual week in the eight weeks up to the latest of `sessions`. */
export function findWeeklyRoutines(sessions: Session[], library: MovementLibrary): RoutineWeek {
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
  const currentRoutines = routines.filter(routine => countCurrent(routine) > 0);
  const regularRoutines = currentRoutines
    .filter(routine => routine.length > 1)
    .sort((a, b) => b.length - a.length)
    .slice(0, dayCount + 1);
  if (countCurrent(regularRoutines.flat()) / countCurrent(recentSessions) >= MIN_REGULAR_SHARE) {
    return assignWeekdays(regularRoutines, dayCount);
  }

  // One workout per main muscle group comes first, or two chest days could displace the leg day.
  const distinctRoutines = uniqBy(
    currentRoutines,
    routine => rankMuscleGroups(routine, library)[0],
  ).slice(0, dayCount + 1);
  const routineCount = Math.max(distinctRoutines.length, dayCount, MIN_ROUTINE_COUNT);
  return assignWeekdays(union(distinctRoutines, routines).slice(0, routineCount), dayCount);
}
