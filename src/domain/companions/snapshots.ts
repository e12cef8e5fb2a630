import type { LocalDate } from '../calendar/localDate';
import type { MuscleGroup } from '../movement/movement';
import type { FormattedReason } from '../progression/presentation/formatReason';
import type { SetLog } from '../session/session';
import type { Rest } from '../workout/activeWorkout';

/** Must equal the version in IronsageKit and in the Android widget. */
const SNAPSHOT_VERSION = 1;

export interface SetSnapshot extends SetLog {
  /** `Set 2 of 3` or `Warm-up 1 of 2`. */
  title: string;
  number: number;
  /** `62.5 kg`; null when there is none to show. */
  load: string | null;
  /** Only the phone can log such a set. */
  isWeightMissing: boolean;
}

export interface ExerciseSummary {
  name: string;
  muscleGroup: MuscleGroup | null;
  /** `3 × 8 · 62.5 kg`. */
  target: string;
}

export interface ExerciseSnapshot extends ExerciseSummary {
  id: string;
  pairId: string | null;
  reason: FormattedReason | null;
  restSec: number;
  /** The most reps, or seconds, that a set can have. */
  maxAmount: number;
  sets: SetSnapshot[];
  /** A `SessionExercise` as JSON, which the watch returns unread with each set that it logs. */
  sessionExercise: string;
}

export interface WorkoutSnapshot {
  /** The session id, or `plannedId` before the workout starts. */
  id: string;
  plannedId: string | null;
  name: string;
  date: LocalDate;
  startedAt: number | null;
  exercises: ExerciseSnapshot[];
  /** The unlogged sets in order, each with the rest that follows it. */
  queue: Array<{ setId: string; restSec: number }>;
  setTimestamps: Record<string, number>;
  rest: Rest | null;
  /** A `SessionHeader` as JSON, which the watch returns unread with each event. */
  sessionHeader: string;
}

/** What a widget shows on `date`: the workout of that date, or else the next one. */
export interface WidgetDay {
  date: LocalDate;
  /** `Today`, `Tomorrow` or `Thursday`. */
  dayLabel: string;
  name: string;
  /** `6 exercises · 55 min`. */
  summary: string;
  muscleGroups: MuscleGroup[];
  exercises: ExerciseSummary[];
}

export interface ScheduleSnapshot {
  /** Empty without a plan. */
  days: WidgetDay[];
  /** The planned workouts that the watch can start without the phone. */
  workouts: WorkoutSnapshot[];
}

export interface LiveSessionSnapshot {
  publishedAt: number;
  workout: WorkoutSnapshot | null;
}

export function serializeSnapshot(
  data: WorkoutSnapshot | ScheduleSnapshot | LiveSessionSnapshot | null,
): string {
  return JSON.stringify({ version: SNAPSHOT_VERSION, data });
}
