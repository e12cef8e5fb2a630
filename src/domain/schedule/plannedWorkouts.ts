import { addDays, getWeekday, listDates, WEEKDAYS, type LocalDate } from '../calendar/localDate';
import type { Program, ProgramDay } from '../program/program';
import type { SessionDigest } from '../statistics/sessionDigest';

export interface Schedule {
  /** The active program. */
  program: Pick<Program, 'days' | 'startsOn'> | undefined;
  /** `TrainingSummary.recentSessions`. */
  sessions: readonly SessionDigest[];
}

export interface PlannedWorkout {
  date: LocalDate;
  day: ProgramDay;
}

/** A workout can be done or skipped up to a week ahead, so the next one is within two weeks. */
const LOOKAHEAD_DAY_COUNT = 2 * WEEKDAYS.length + 1;
const LOOKBACK_DAY_COUNT = WEEKDAYS.length - 1;
const HALF_WEEK_DAY_COUNT = 3;

/** Lists the seven dates from three days before `date` to three days after it. */
export function listSurroundingDates(date: LocalDate): LocalDate[] {
  return listDates(addDays(date, -HALF_WEEK_DAY_COUNT), WEEKDAYS.length);
}

/** A date before `startsOn` and a day without exercises plan no workout. */
export function findPlannedDay(
  program: Schedule['program'],
  date: LocalDate,
): ProgramDay | undefined {
  if (!program || date < program.startsOn) {
    return undefined;
  }
  const weekday = getWeekday(date);
  return program.days.find(day => day.weekday === weekday && day.exerciseIds.length > 0);
}

export function listPlannedWorkouts(
  program: Schedule['program'],
  dates: readonly LocalDate[],
): PlannedWorkout[] {
  return dates.flatMap(date => {
    const day = findPlannedDay(program, date);
    return day ? { date, day } : [];
  });
}

export function listCompletedSessions({ sessions }: Schedule, date: LocalDate): SessionDigest[] {
  return sessions.filter(session => session.date === date && session.status === 'completed');
}

export function getWorkoutStatus(
  { sessions }: Schedule,
  { date, day }: PlannedWorkout,
): 'completed' | 'skipped' | 'pending' {
  const scheduledSessions = sessions.filter(session => session.scheduledFor === date);
  // A workout completed on schedule still counts after an edit puts another day on that date.
  const isCompleted = scheduledSessions.some(
    session =>
      session.status === 'completed' && (session.programDayId === day.id || session.date === date),
  );
  if (isCompleted) {
    return 'completed';
  }
  return scheduledSessions.some(session => session.programDayId === day.id) ? 'skipped' : 'pending';
}

/** Finds the first pending workout on or after `date`. */
export function findNextWorkout(schedule: Schedule, date: LocalDate): PlannedWorkout | undefined {
  const { program } = schedule;
  const firstDate = program && program.startsOn > date ? program.startsOn : date;
  return listPlannedWorkouts(program, listDates(firstDate, LOOKAHEAD_DAY_COUNT)).find(
    workout => getWorkoutStatus(schedule, workout) === 'pending',
  );
}

/**
 * Finds the latest workout planned before `today`, if it is pending and the lifter has neither
 * trained since nor replaced it with an unscheduled workout. Earlier ones never form a backlog.
 */
export function findMissedWorkout(
  schedule: Schedule,
  today: LocalDate,
): PlannedWorkout | undefined {
  const dates = listDates(addDays(today, -LOOKBACK_DAY_COUNT), LOOKBACK_DAY_COUNT);
  const workout = listPlannedWorkouts(schedule.program, dates).at(-1);
  if (!workout || getWorkoutStatus(schedule, workout) !== 'pending') {
    return undefined;
  }
  const isSuperseded = schedule.sessions.some(
    ({ status, date, scheduledFor }) =>
      status === 'completed' &&
      (date > workout.date || (date === workout.date && scheduledFor === null)),
  );
  return isSuperseded ? undefined : workout;
}

/**
 * Returns `scheduledFor` for a session of `programDayId` that starts `today`: the missed date if
 * that day was missed, and otherwise its planned date within three days. Null if there is none.
 */
export function getScheduledFor(
  schedule: Schedule,
  programDayId: string,
  today: LocalDate,
): LocalDate | null {
  const workouts = [
    findMissedWorkout(schedule, today),
    ...listPlannedWorkouts(schedule.program, listSurroundingDates(today)),
  ];
  return workouts.find(workout => workout?.day.id === programDayId)?.date ?? null;
}
