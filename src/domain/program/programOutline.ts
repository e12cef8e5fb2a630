import { isEqual } from 'es-toolkit';
import type { Weekday } from '../calendar/localDate';
import type { Unsaved } from '../record/storedRecord';
import type { ExerciseGroup } from './dayGroups';
import type { Exercise, ExerciseSettings } from './exercise';
import { findActiveProgram, listExerciseIds, type Program, type ProgramDay } from './program';

export interface OutlineExercise extends ExerciseSettings {
  movementId: string;
}

export interface OutlineDay {
  name: string;
  weekday: Weekday;
  exercises: OutlineExercise[];
  /** Supersets as [A, B] indexes into `exercises`. */
  pairs: [number, number][];
}

/** A program without ids. Equal entries on different days are one shared exercise. */
export interface ProgramOutline {
  name: string;
  days: OutlineDay[];
}

export interface ProgramRecords {
  program: Unsaved<Program>;
  exercises: Unsaved<Exercise>[];
}

export interface ProgramRecordOptions extends Pick<Program, 'source' | 'active' | 'startsOn'> {
  createId: () => string;
}

/**
 * Joins each of `programs` with the exercises that its days list. Sync can leave several flagged
 * active, so only the one in effect keeps the flag.
 */
export function joinProgramRecords(
  programs: readonly Program[],
  exercises: readonly Exercise[],
): ProgramRecords[] {
  const activeProgram = findActiveProgram(programs);
  return programs.map(program => {
    const exerciseIds = listExerciseIds(program);
    return {
      program: { ...program, active: program === activeProgram },
      exercises: exercises.filter(({ id }) => exerciseIds.includes(id)),
    };
  });
}

/** Converts singles and pairs to the `exercises` and `pairs` of an outline day. */
export function flattenGroups(
  groups: readonly ExerciseGroup<OutlineExercise>[],
): Pick<OutlineDay, 'exercises' | 'pairs'> {
  const exercises: OutlineExercise[] = [];
  const pairs: OutlineDay['pairs'] = [];
  for (const group of groups) {
    if (group.length === 2) {
      pairs.push([exercises.length, exercises.length + 1]);
    }
    exercises.push(...group);
  }
  return { exercises, pairs };
}

function getExerciseId(exerciseIds: string[], index: number): string {
  const exerciseId = exerciseIds[index];
  if (exerciseId === undefined) {
    throw new Error(`pair index must be less than ${exerciseIds.length}; received ${index}`);
  }
  return exerciseId;
}

export function buildProgramRecords(
  outline: ProgramOutline,
  { createId, source, active, startsOn }: ProgramRecordOptions,
): ProgramRecords {
  const entries: { id: string; exercise: OutlineExercise }[] = [];

  function buildDay({ name, weekday, exercises, pairs }: OutlineDay): ProgramDay {
    const exerciseIds: string[] = [];
    for (const exercise of exercises) {
      // An id appears once in a day, so a repeat within the day is another exercise.
      let entry = entries.find(
        candidate => !exerciseIds.includes(candidate.id) && isEqual(candidate.exercise, exercise),
      );
      if (!entry) {
        entry = { id: createId(), exercise };
        entries.push(entry);
      }
      exerciseIds.push(entry.id);
    }
    return {
      id: createId(),
      name,
      weekday,
      exerciseIds,
      pairs: pairs.map(([a, b]) => [getExerciseId(exerciseIds, a), getExerciseId(exerciseIds, b)]),
    };
  }

  const days = outline.days.map(buildDay);
  return {
    program: { id: createId(), name: outline.name, source, days, active, startsOn },
    exercises: entries.map(({ id, exercise }) => ({ ...exercise, id, override: null })),
  };
}
