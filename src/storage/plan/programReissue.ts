import { toLocalDate } from '../../domain/calendar/localDate';
import {
  activateProgramRecords,
  duplicateProgramRecords,
  type ReissueContext,
} from '../../domain/program/editing/reissueExercises';
import type { ProgramRecords } from '../../domain/program/programOutline';
import type { MovementHistoryEntry } from '../../domain/statistics/movementHistory';
import type { Transaction } from '../database/transaction';
import { getMovementHistoryDocument } from '../derived/movementHistoryDocument';
import { readProgramRecords, saveProgramEdit, saveProgramRecords } from './programRepository';

export async function readReissueContext(
  transaction: Transaction,
  exercises: ProgramRecords['exercises'],
  createId: () => string,
): Promise<ReissueContext> {
  const histories = new Map<string, MovementHistoryEntry[]>();
  for (const { movementId } of exercises) {
    const history = await transaction.read(getMovementHistoryDocument(movementId));
    histories.set(
      movementId,
      history.filter(entry => entry.setCount > 0),
    );
  }
  return { histories, today: toLocalDate(transaction.now), createId };
}

export async function saveProgramActivation(
  transaction: Transaction,
  programId: string,
  createId: () => string,
): Promise<void> {
  const records = await readProgramRecords(transaction, programId);
  const context = await readReissueContext(transaction, records.exercises, createId);
  await saveProgramEdit(transaction, programId, stored => activateProgramRecords(stored, context));
}

/** Returns the id of the copy. */
export async function saveProgramCopy(
  transaction: Transaction,
  programId: string,
  createId: () => string,
): Promise<string> {
  const records = await readProgramRecords(transaction, programId);
  const context = await readReissueContext(transaction, records.exercises, createId);
  const copy = duplicateProgramRecords(records, context);
  await saveProgramRecords(transaction, copy);
  return copy.program.id;
}
