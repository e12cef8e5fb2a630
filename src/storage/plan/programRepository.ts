import { listChangedExercises, type ProgramEdit } from '../../domain/program/editing/programEdits';
import { listExerciseIds } from '../../domain/program/program';
import {
  buildProgramRecords,
  joinProgramRecords,
  type ProgramOutline,
  type ProgramRecordOptions,
  type ProgramRecords,
} from '../../domain/program/programOutline';
import type { DocumentReader } from '../database/document';
import type { Transaction } from '../database/transaction';
import { collections } from '../records/collections';
import { readRecords } from '../records/readRecords';
import { deleteRecords, saveRecords } from '../records/writeRecords';

export async function readAllProgramRecords(reader: DocumentReader): Promise<ProgramRecords[]> {
  return joinProgramRecords(
    await readRecords(reader, collections.programs),
    await readRecords(reader, collections.exercises),
  );
}

export async function readProgramRecords(
  reader: DocumentReader,
  programId: string,
): Promise<ProgramRecords> {
  const records = (await readAllProgramRecords(reader)).find(
    ({ program }) => program.id === programId,
  );
  if (!records) {
    throw new Error(`programId must be a stored program; received ${programId}`);
  }
  return records;
}

/** Saves a program with `exercises`. An active program deactivates every other. */
export async function saveProgramRecords(
  transaction: Transaction,
  { program, exercises }: ProgramRecords,
): Promise<void> {
  const deactivatedPrograms = (await readRecords(transaction, collections.programs))
    .filter(other => program.active && other.active && other.id !== program.id)
    .map(other => ({ ...other, active: false }));
  await saveRecords(transaction, collections.exercises, exercises);
  await saveRecords(transaction, collections.programs, [...deactivatedPrograms, program]);
}

/** Saves `outline` as a new program and returns its id. */
export async function saveProgramOutline(
  transaction: Transaction,
  outline: ProgramOutline,
  options: ProgramRecordOptions,
): Promise<string> {
  const records = buildProgramRecords(outline, options);
  await saveProgramRecords(transaction, records);
  return records.program.id;
}

async function deleteUnlistedExercises(
  transaction: Transaction,
  candidates: ProgramRecords['exercises'],
): Promise<void> {
  const programs = await readRecords(transaction, collections.programs);
  const listedIds = new Set(programs.flatMap(listExerciseIds));
  const unlistedExercises = candidates.filter(({ id }) => !listedIds.has(id));
  await deleteRecords(transaction, collections.exercises, unlistedExercises);
}

/** Applies `edit` to the stored program and deletes the exercises that no day lists any more. */
export async function saveProgramEdit(
  transaction: Transaction,
  programId: string,
  edit: ProgramEdit,
): Promise<void> {
  const stored = await readProgramRecords(transaction, programId);
  const edited = edit(stored);
  // Rewriting an unchanged exercise would outrank another device's edit of it.
  const exercises = listChangedExercises(stored, edited);
  await saveProgramRecords(transaction, { program: edited.program, exercises });
  await deleteUnlistedExercises(transaction, stored.exercises);
}

export async function deleteProgramRecords(
  transaction: Transaction,
  programId: string,
): Promise<void> {
  const { program, exercises } = await readProgramRecords(transaction, programId);
  await deleteRecords(transaction, collections.programs, [program]);
  await deleteUnlistedExercises(transaction, exercises);
}
