import { intersection } from 'es-toolkit';
import { listChangedExercises, type ProgramEdit } from '../../domain/program/editing/programEdits';
import { reissueExercises } from '../../domain/program/editing/reissueExercises';
import { listExerciseIds } from '../../domain/program/program';
import type { ProgramRecords } from '../../domain/program/programOutline';
import type { Transaction } from '../database/transaction';
import { readReissueContext } from './programReissue';
import { readAllProgramRecords, readProgramRecords, saveProgramEdit } from './programRepository';

// An accepted AI draft shares its unchanged exercises with the program that it replaces. They are
// copied on write. The active program keeps the id, because the progression state belongs to it.

async function saveWithCopies(
  transaction: Transaction,
  records: ProgramRecords,
  exerciseIds: readonly string[],
  createId: () => string,
): Promise<void> {
  const exercises = records.exercises.filter(({ id }) => exerciseIds.includes(id));
  const context = await readReissueContext(transaction, exercises, createId);
  await saveProgramEdit(transaction, records.program.id, () =>
    reissueExercises(records, exerciseIds, context),
  );
}

/** Gives each inactive program copies of the `exerciseIds` that it shares with the active one. */
export async function unshareActiveExercises(
  transaction: Transaction,
  exerciseIds: readonly string[],
  createId: () => string,
): Promise<void> {
  const allRecords = await readAllProgramRecords(transaction);
  const activeIds = allRecords
    .filter(({ program }) => program.active)
    .flatMap(({ program }) => intersection(listExerciseIds(program), exerciseIds));
  for (const records of allRecords.filter(({ program }) => !program.active)) {
    const sharedIds = intersection(listExerciseIds(records.program), activeIds);
    if (sharedIds.length > 0) {
      await saveWithCopies(transaction, records, sharedIds, createId);
    }
  }
}

/** Applies `edit` to the stored program without changing the exercises of any other program. */
export async function saveIsolatedEdit(
  transaction: Transaction,
  programId: string,
  edit: ProgramEdit,
  createId: () => string,
): Promise<void> {
  const stored = await readProgramRecords(transaction, programId);
  const edited = edit(stored);
  const changedIds = listChangedExercises(stored, edited).map(({ id }) => id);
  if (stored.program.active) {
    await unshareActiveExercises(transaction, changedIds, createId);
  }
  const sharedIds = (await readAllProgramRecords(transaction))
    .filter(({ program }) => program.id !== programId)
    .flatMap(({ program }) => intersection(listExerciseIds(program), changedIds));
  await saveWithCopies(transaction, edited, sharedIds, createId);
}
