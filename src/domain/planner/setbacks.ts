import { addDays, listDates, type LocalDate } from '../calendar/localDate';
import type { Reason } from '../progression/reason';
import {
  getWorkoutStatus,
  listCompletedSessions,
  listPlannedWorkouts,
  type Schedule,
} from '../schedule/plannedWorkouts';
import type { PlannedExercise } from '../session/plannedExercise';
import type { Session } from '../session/session';

/** How far back the planner's results, stalls and missed days go. */
export const RECENT_DAY_COUNT = 28;

/** One failed session is not a stall. */
export const MIN_STALL_FAIL_STREAK = 2;

export function isStallReset({ code }: Reason): boolean {
  return code === 'stallReset' || code === 'stallRepReset';
}

/** Whether a stall reset set the exercise's current target, or its target in one of `sessions`. */
export function hasStallReset(
  { exercise, plan }: PlannedExercise,
  sessions: readonly Session[],
): boolean {
  const earlierPlans = sessions
    .flatMap(session => session.exercises)
    .flatMap(performed => (performed.exerciseId === exercise.id && performed.plan) || []);
  return [plan, ...earlierPlans].some(({ target }) => isStallReset(target.reason));
}

/** Lists the recent dates before `today` whose workout was neither done nor replaced by another. */
export function listMissedDates(schedule: Schedule, today: LocalDate): LocalDate[] {
  const dates = listDates(addDays(today, -RECENT_DAY_COUNT), RECENT_DAY_COUNT);
  return listPlannedWorkouts(schedule.program, dates)
    .filter(workout => getWorkoutStatus(schedule, workout) !== 'completed')
    .map(({ date }) => date)
    .filter(date => listCompletedSessions(schedule, date).length === 0);
}
