import { addDays, listDates, WEEKDAYS, type LocalDate } from '../calendar/localDate';
import { getProgressionAdvice, type ProgressionAdvice } from '../progression/advice';
import { formatPreviousTarget } from '../progression/presentation/formatTarget';
import { getWorkoutStatus, listPlannedWorkouts, type Schedule } from '../schedule/plannedWorkouts';
import { getSessionTotals, type SessionDigest } from '../statistics/sessionDigest';
import { planExercise, type PlannedExercise, type TrainingContext } from './plannedExercise';
import { compareSessions, type Session, type SessionExercise } from './session';

/** The target that follows from an exercise of a completed session. */
export interface NextTarget extends PlannedExercise {
  performed: SessionExercise;
  /** The part of the session's own target that changed, such as `55 kg`. */
  previousTarget: string | null;
  advice: ProgressionAdvice | null;
}

export interface VolumeChange {
  /** Rounded, and negative for less volume. */
  percentage: number;
  previousDate: LocalDate;
}

/** Lists the next target of each exercise in `session` whose plan entry still exists. */
export function listNextTargets(context: TrainingContext, session: Session): NextTarget[] {
  const { id, date, startedAt } = session;
  return session.exercises.flatMap(performed => {
    const exercise = performed.exerciseId && context.exercises.get(performed.exerciseId);
    if (!exercise || !performed.plan) {
      return [];
    }
    const exerciseResults = { [exercise.id]: { id, date, startedAt, exercise: performed } };
    const summary = { ...context.summary, exerciseResults };
    const next = planExercise({ ...context, summary }, exercise, date);
    if (!next) {
      return [];
    }
    const isOverridden = next.plan.target.reason.code === 'override';
    return {
      ...next,
      performed,
      previousTarget: formatPreviousTarget(performed.plan, next.plan),
      advice: isOverridden ? null : getProgressionAdvice(performed),
    };
  });
}

/** Finds the next pending date of the session's program day. */
export function findNextDate(schedule: Schedule, session: Session): LocalDate | undefined {
  // A workout that was done early has fulfilled the first of these two weeks.
  const dates = listDates(addDays(session.date, 1), 2 * WEEKDAYS.length);
  return listPlannedWorkouts(schedule.program, dates).find(
    workout =>
      workout.day.id === session.programDayId && getWorkoutStatus(schedule, workout) === 'pending',
  )?.date;
}

/** Compares `session` with the previous one of its program day. Null unless both have volume. */
export function getVolumeChange(
  session: Session,
  recentSessions: readonly SessionDigest[],
): VolumeChange | null {
  const previous = recentSessions
    .filter(
      ({ status, programDayId }) => status === 'completed' && programDayId === session.programDayId,
    )
    .filter(digest => compareSessions(digest, session) < 0)
    .at(-1);
  const { volume } = getSessionTotals(session);
  if (!session.programDayId || !previous?.volume || volume === 0) {
    return null;
  }
  return {
    percentage: Math.round((volume / previous.volume - 1) * 100),
    previousDate: previous.date,
  };
}
