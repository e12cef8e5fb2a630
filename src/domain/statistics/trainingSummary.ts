import type { LocalDate, LocalMonth } from '../calendar/localDate';
import type { SessionExercise, SessionReference } from '../session/session';
import type { MovementSummary } from './movementSummary';
import type { SessionDigest } from './sessionDigest';

/** Four calendar months always cover the last twelve weeks. */
export const RECENT_MONTH_COUNT = 4;

/** An exercise as it was performed in the completed session `id`. */
export interface ExerciseResult extends SessionReference {
  exercise: SessionExercise;
}

/** What Today and the progress list need, derived from the sessions and the active program. */
export interface TrainingSummary {
  /** For each month that has a session, the date of every completed workout, oldest first. */
  workoutDatesByMonth: Record<LocalMonth, LocalDate[]>;
  /** Completed and skipped sessions of the latest `RECENT_MONTH_COUNT` such months, oldest first. */
  recentSessions: SessionDigest[];
  /** Keyed by movement id. */
  movements: Record<string, MovementSummary>;
  /** The latest result of each exercise in the active program; null before its first session. */
  exerciseResults: Record<string, ExerciseResult | null>;
}

export const EMPTY_TRAINING_SUMMARY: TrainingSummary = {
  workoutDatesByMonth: {},
  recentSessions: [],
  movements: {},
  exerciseResults: {},
};

/** Lists the date of every completed workout, oldest first. Two workouts on a day repeat it. */
export function listWorkoutDates(summary: TrainingSummary): LocalDate[] {
  return Object.keys(summary.workoutDatesByMonth)
    .sort()
    .flatMap(month => summary.workoutDatesByMonth[month] ?? []);
}
