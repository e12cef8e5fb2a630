import { compact, memoize, uniq } from 'es-toolkit';
import { unescapeFormula } from '../../export/setsCsv';
import { splitWords } from '../../movement/nameTokens';
import { MAX_NAME_LENGTH } from '../../program/programValidation';
import type { ImportedExercise, ImportedWorkout } from '../importedHistory';
import { isAssistedName } from '../liftNames';
import type { DateTime } from './parseDateTime';
import type { SetRow } from './parseSetRow';
import type { NamedRow } from './rowReader';

/** A longer workout was left running. */
const MAX_DURATION_SEC = 12 * 3600;
const MAX_NAME_CATEGORY_COUNT = 2;
/** The first half of an emoji that truncation split. */
const TRAILING_SURROGATE_PATTERN = /[\uD800-\uDBFF]$/;

interface WorkoutDraft {
  workout: ImportedWorkout;
  exercisesByLift: Map<string, ImportedExercise>;
  /** Keyed by the name as written, because a note can come before the exercise's first set. */
  notesByName: Map<string, Set<string>>;
  latestExercise?: ImportedExercise;
}

interface WorkoutCollector {
  addRow(row: NamedRow, start: DateTime, setRow: SetRow): void;
  /** Lists the workouts that have a set, oldest first. */
  listWorkouts(): ImportedWorkout[];
}

function getOrCreate<T>(map: Map<string, T>, key: string, createValue: () => T): T {
  let value = map.get(key);
  if (value === undefined) {
    value = createValue();
    map.set(key, value);
  }
  return value;
}

function normalizeName(cell: string): string {
  return unescapeFormula(cell)
    .replace(/\s+/g, ' ')
    .slice(0, MAX_NAME_LENGTH)
    .replace(TRAILING_SURROGATE_PATTERN, '')
    .trim()
    .normalize();
}

/** Exports also write a line break as a backslash and an n. */
function normalizeNote(cell: string): string {
  return unescapeFormula(cell).replaceAll('\\n', '\n').trim();
}

function completeWorkout({ workout, exercisesByLift }: WorkoutDraft): ImportedWorkout {
  const exercises = [...exercisesByLift.values()];
  const categories = uniq(compact(exercises.map(exercise => exercise.category)));
  const categoryName = normalizeName(categories.slice(0, MAX_NAME_CATEGORY_COUNT).join(' & '));
  return { ...workout, name: workout.name || categoryName || 'Workout', exercises };
}

/** Groups rows into workouts by start and name, and into exercises by lift, in any row order. */
export function createWorkoutCollector(
  readDurationSec: (row: NamedRow, start: DateTime) => number | null,
): WorkoutCollector {
  const drafts = new Map<string, WorkoutDraft>();
  const readName = memoize(normalizeName);
  const getNameKey = memoize((name: string) => splitWords(name.normalize('NFKC')).join(' '));

  function createDraft(row: NamedRow, start: DateTime, name: string): WorkoutDraft {
    const durationSec = readDurationSec(row, start) ?? 0;
    const workout = {
      name,
      date: start.date,
      startedAt: start.timestamp,
      hasStartTime: start.hasTime,
      durationSec: durationSec > 0 && durationSec <= MAX_DURATION_SEC ? durationSec : null,
      note: '',
      exercises: [],
    };
    return { workout, exercisesByLift: new Map(), notesByName: new Map() };
  }

  function addRow(row: NamedRow, start: DateTime, setRow: SetRow): void {
    const workoutName = readName(row.workoutName ?? '');
    const workoutKey = `${start.timestamp} ${row.workoutNumber} ${getNameKey(workoutName)}`;
    const draft = getOrCreate(drafts, workoutKey, () => createDraft(row, start, workoutName));
    const writtenName = readName(row.exercise ?? '');
    const notes = getOrCreate(draft.notesByName, writtenName, () => new Set<string>());
    if (row.note) {
      notes.add(normalizeNote(row.note));
    }
    if (row.workoutNote) {
      draft.workout.note ||= normalizeNote(row.workoutNote);
    }
    if (setRow.type === 'annotation' && draft.latestExercise?.name === writtenName) {
      draft.latestExercise.restSec = setRow.restSec ?? draft.latestExercise.restSec;
    }
    if (setRow.type === 'set') {
      // A negative weight is assistance, which is a lift of its own.
      const needsSuffix = setRow.isWeightNegative && !isAssistedName(writtenName);
      const name = needsSuffix ? `${writtenName} (Assisted)` : writtenName;
      const isTimed = setRow.set.seconds !== null;
      const liftKey = `${isTimed ? 'timed' : 'reps'}:${name}`;
      draft.latestExercise = getOrCreate(draft.exercisesByLift, liftKey, () => ({
        liftKey,
        name,
        isTimed,
        category: row.category ?? '',
        supersetId: row.supersetId ?? '',
        restSec: null,
        notes,
        sets: [],
      }));
      draft.latestExercise.sets.push(setRow.set);
    }
  }

  return {
    addRow,
    listWorkouts: () =>
      [...drafts.values()]
        .filter(draft => draft.exercisesByLift.size > 0)
        .map(completeWorkout)
        .sort((a, b) => a.startedAt - b.startedAt),
  };
}
