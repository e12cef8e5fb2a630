import { difference, differenceWith, isEqual } from 'es-toolkit';
import { WEEKDAYS, type Weekday } from '../../calendar/localDate';
import type { Unsaved } from '../../record/storedRecord';
import type { Exercise, ExerciseSettings } from '../exercise';
import { listExerciseIds, type Program, type ProgramDay } from '../program';
import type { ProgramRecords } from '../programOutline';
import { appendExercise, removeExercise, replaceExerciseId } from './dayEdits';

/**
 * A change to a program. The editor applies its edits again to the stored records when it saves,
 * so an edit ignores a day or exercise that no longer exists.
 */
export type ProgramEdit = (records: ProgramRecords) => ProgramRecords;

export function findDay({ program }: ProgramRecords, dayId: string): ProgramDay | undefined {
  return program.days.find(day => day.id === dayId);
}

export function updateProgram(
  records: ProgramRecords,
  changes: Partial<Unsaved<Program>>,
): ProgramRecords {
  return { ...records, program: { ...records.program, ...changes } };
}

export function updateDay(
  records: ProgramRecords,
  dayId: string,
  update: (day: ProgramDay) => ProgramDay,
): ProgramRecords {
  const days = records.program.days.map(day => (day.id === dayId ? update(day) : day));
  return updateProgram(records, { days });
}

/** Adds the empty day `dayId`, unless it exists, on a free weekday; `gymDays` are taken first. */
export function ensureDay(
  records: ProgramRecords,
  dayId: string,
  gymDays: readonly Weekday[],
): ProgramRecords {
  const { days } = records.program;
  const freeWeekdays = WEEKDAYS.filter(weekday => days.every(day => day.weekday !== weekday));
  const weekday = freeWeekdays.find(candidate => gymDays.includes(candidate)) ?? freeWeekdays[0];
  if (weekday === undefined || findDay(records, dayId)) {
    return records;
  }
  const day = { id: dayId, name: `Day ${days.length + 1}`, weekday, exerciseIds: [], pairs: [] };
  return updateProgram(records, { days: [...days, day] });
}

export function removeDay(records: ProgramRecords, dayId: string): ProgramRecords {
  return updateProgram(records, { days: records.program.days.filter(day => day.id !== dayId) });
}

/** A weekday holds one workout, so the day that has `weekday` takes the vacated one. */
export function setDayWeekday(
  records: ProgramRecords,
  dayId: string,
  weekday: Weekday,
): ProgramRecords {
  const vacatedWeekday = findDay(records, dayId)?.weekday ?? weekday;
  const days = records.program.days.map(day => {
    if (day.id === dayId) {
      return { ...day, weekday };
    }
    return day.weekday === weekday ? { ...day, weekday: vacatedWeekday } : day;
  });
  return updateProgram(records, { days });
}

/** Appends the new `exercise` to a day, or shares another day's exercise of the same movement. */
export function addExercise(
  records: ProgramRecords,
  dayId: string,
  exercise: Unsaved<Exercise>,
): ProgramRecords {
  const dayExerciseIds = findDay(records, dayId)?.exerciseIds ?? [];
  const shareableIds = difference(listExerciseIds(records.program), dayExerciseIds);
  const sharedExercise = records.exercises.find(
    ({ id, movementId }) => movementId === exercise.movementId && shareableIds.includes(id),
  );
  if (sharedExercise) {
    return shareExercise(records, sharedExercise.id, dayId);
  }
  const exercises = [...records.exercises, exercise];
  return shareExercise({ ...records, exercises }, exercise.id, dayId);
}

/** Lists an exercise of the program on the day `dayId` too, with the same progression state. */
export function shareExercise(
  records: ProgramRecords,
  exerciseId: string,
  dayId: string,
): ProgramRecords {
  return records.exercises.some(exercise => exercise.id === exerciseId)
    ? updateDay(records, dayId, day => appendExercise(day, exerciseId))
    : records;
}

export function moveExercise(
  records: ProgramRecords,
  exerciseId: string,
  sourceDayId: string,
  targetDayId: string,
): ProgramRecords {
  if (!findDay(records, targetDayId)) {
    return records;
  }
  const remainingRecords = updateDay(records, sourceDayId, day => removeExercise(day, exerciseId));
  return shareExercise(remainingRecords, exerciseId, targetDayId);
}

/** Puts the new `replacement` at the index of `exerciseId` on the day `dayId` only. */
export function replaceExercise(
  records: ProgramRecords,
  dayId: string,
  exerciseId: string,
  replacement: Unsaved<Exercise>,
): ProgramRecords {
  return updateDay({ ...records, exercises: [...records.exercises, replacement] }, dayId, day =>
    replaceExerciseId(day, exerciseId, replacement.id),
  );
}

/** Puts the new `replacement` at the index of `exerciseId` on every day that lists it. */
export function replaceProgramExercise(
  { program, exercises }: ProgramRecords,
  exerciseId: string,
  replacement: Unsaved<Exercise>,
): ProgramRecords {
  const days = program.days.map(day => replaceExerciseId(day, exerciseId, replacement.id));
  return {
    program: { ...program, days },
    exercises: exercises.map(exercise => (exercise.id === exerciseId ? replacement : exercise)),
  };
}

export function setExerciseSettings(
  records: ProgramRecords,
  exerciseId: string,
  settings: Partial<ExerciseSettings>,
): ProgramRecords {
  const exercises = records.exercises.map(exercise =>
    exercise.id === exerciseId ? { ...exercise, ...settings } : exercise,
  );
  return { ...records, exercises };
}

/** Removes every exercise of `movementId` from every day. */
export function removeMovement(records: ProgramRecords, movementId: string): ProgramRecords {
  const exerciseIds = records.exercises
    .filter(exercise => exercise.movementId === movementId)
    .map(exercise => exercise.id);
  const days = records.program.days.map(day => exerciseIds.reduce(removeExercise, day));
  return updateProgram(records, { days });
}

/** Lists the exercises on the days of `edited` that are new or differ from those of `stored`. */
export function listChangedExercises(
  stored: ProgramRecords,
  edited: ProgramRecords,
): Unsaved<Exercise>[] {
  const listedIds = listExerciseIds(edited.program);
  const listedExercises = edited.exercises.filter(({ id }) => listedIds.includes(id));
  return differenceWith(listedExercises, stored.exercises, isEqual);
}
