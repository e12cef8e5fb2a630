import type { Movement } from '../movement/movement';
import type { MovementLibrary } from '../movement/movementLibrary';
import type { Unsaved } from '../record/storedRecord';
import type { Exercise } from './exercise';
import { sortByWeekday, type ProgramDay } from './program';
import type { ProgramRecords } from './programOutline';

export interface DayEntry {
  exercise: Unsaved<Exercise>;
  movement: Movement;
}

/** Resolves `exerciseIds` in order, and omits any whose records a sync has yet to deliver. */
export function listDayEntries(
  exerciseIds: readonly string[],
  exercises: readonly Unsaved<Exercise>[],
  library: MovementLibrary,
): DayEntry[] {
  return exerciseIds.flatMap(exerciseId => {
    const exercise = exercises.find(({ id }) => id === exerciseId);
    const movement = exercise && library.get(exercise.movementId);
    return exercise && movement ? { exercise, movement } : [];
  });
}

export interface MovementUse {
  day: ProgramDay;
  exercise: Unsaved<Exercise>;
}

/** Lists where a program plans `movementId`, from Monday to Sunday. */
export function listMovementUses(
  { program, exercises }: ProgramRecords,
  movementId: string,
): MovementUse[] {
  return sortByWeekday(program.days).flatMap(day =>
    exercises
      .filter(
        exercise => exercise.movementId === movementId && day.exerciseIds.includes(exercise.id),
      )
      .map(exercise => ({ day, exercise })),
  );
}
