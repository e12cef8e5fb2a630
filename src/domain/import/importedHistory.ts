import type { LocalDate } from '../calendar/localDate';
import type { SetLog } from '../session/session';
import type { WeightUnit } from '../weight/weight';

export type ImportSource = 'Strong' | 'Hevy' | 'FitNotes' | 'Ironsage';

/** Whether a numeric date starts with its day or its month. */
export type DateOrder = 'dmy' | 'mdy';

/** Answers for a file that leaves them open. What the file states takes precedence. */
export interface ImportOptions {
  unit?: WeightUnit;
  dateOrder?: DateOrder;
}

export interface ImportedSet extends Omit<SetLog, 'id' | 'done'> {
  /** Present when the file marks the set with unknown text, which makes `kind` a guess. */
  marker?: string;
}

/** The sets of one lift in one workout. They are either all timed or all counted in reps. */
export interface ImportedExercise {
  /** Identifies `name` and `isTimed` across workouts. */
  liftKey: string;
  name: string;
  isTimed: boolean;
  category: string;
  supersetId: string;
  restSec: number | null;
  notes: Set<string>;
  sets: ImportedSet[];
}

export interface ImportedWorkout {
  name: string;
  date: LocalDate;
  /** Noon when `hasStartTime` is false. */
  startedAt: number;
  hasStartTime: boolean;
  durationSec: number | null;
  note: string;
  exercises: ImportedExercise[];
}

export interface SkippedRow {
  lineNumber: number;
  /** Written for the lifter. */
  cause: string;
}

export interface ImportedHistory {
  source: ImportSource;
  /** Oldest first. Never empty. */
  workouts: ImportedWorkout[];
  skippedRows: SkippedRow[];
}

/** The file cannot be read until `option` is given. `example` is a value that needs it. */
export interface ImportQuestion {
  status: 'ambiguous';
  option: keyof ImportOptions;
  lineNumber: number;
  example: string;
}

export interface ImportRefusal {
  status: 'refused';
  /** Written for the lifter. */
  message: string;
}

export function refuseFile(message: string): ImportRefusal {
  return { status: 'refused', message };
}

export const NOT_UTF8_REFUSAL = refuseFile(
  'This file can’t be read as UTF-8 text. Choose the original export, or save it from your spreadsheet as “CSV UTF-8”.',
);

/** Receives progress from 0 to 1. It is awaited, so it can yield to the UI thread. */
export type ProgressListener = (progress: number) => Promise<void>;
