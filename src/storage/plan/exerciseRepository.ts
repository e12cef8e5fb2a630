import { isEqual } from 'es-toolkit';
import { replaceExercise } from '../../domain/program/editing/programEdits';
import type { Exercise, ExerciseSettings } from '../../domain/program/exercise';
import type { Unsaved } from '../../domain/record/storedRecord';
import type { Transaction } from '../database/transaction';
import { collections } from '../records/collections';
import { readRecords } from '../records/readRecords';
import { saveRecords } from '../records/writeRecords';
import { saveProgramEdit } from './programRepository';
import { unshareActiveExercises } from './sharedExercises';

export type ExerciseChanges = Partial<ExerciseSettings & Pick<Exercise, 'override'>>;

/** Does nothing when the exercise has been deleted from the plan. */
export async function saveExerciseChanges(
  transaction: Transaction,
  exerciseId: string,
  changes: ExerciseChanges,
  createId: () => string,
): Promise<void> {
  const exercises = await readRecords(transaction, collections.exercises);
  const exercise = exercises.find(({ id }) => id === exerciseId);
  if (!exercise) {
    return;
  }
  const changed = { ...exercise, ...changes };
  // An override is progression state, which stays shared between programs.
  if (!isEqual({ ...changed, override: exercise.override }, exercise)) {
    await unshareActiveExercises(transaction, [exerciseId], createId);
  }
  await saveRecords(transaction, collections.exercises, [changed]);
}

/**
 * Puts the new `replacement` at the index of `exerciseId` on one day. Other days keep the exercise.
 * Does nothing when that day no longer lists it.
 */
export async function replaceDayExercise(
  transaction: Transaction,
  dayId: string,
  exerciseId: string,
  replacement: Unsaved<Exercise>,
): Promise<void> {
  const programs = await readRecords(transaction, collections.programs);
  const program = programs.find(({ days }) =>
    days.some(day => day.id === dayId && day.exerciseIds.includes(exerciseId)),
  );
  if (program) {
    await saveProgramEdit(transaction, program.id, records =>
      replaceExercise(records, dayId, exerciseId, replacement),
    );
  }
}
