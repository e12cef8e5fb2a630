import type { MovementRecord } from '../../domain/movement/movement';
import { removeMovement } from '../../domain/program/editing/programEdits';
import type { StoredRecord } from '../../domain/record/storedRecord';
import type { Transaction } from '../database/transaction';
import { getMovementHistoryDocument } from '../derived/movementHistoryDocument';
import { collections } from '../records/collections';
import { readRecords } from '../records/readRecords';
import { deleteRecords, saveRecords } from '../records/writeRecords';
import { readAllProgramRecords, saveProgramEdit } from './programRepository';

type MovementFields = Omit<MovementRecord, keyof StoredRecord>;

const DEFAULT_FIELDS: MovementFields = { definition: null, note: '', isArchived: false };

/** Applies `changes` to the record of `movementId`, and creates the record if there is none. */
export async function saveMovementChanges(
  transaction: Transaction,
  movementId: string,
  changes: Partial<MovementFields>,
): Promise<void> {
  const records = await readRecords(transaction, collections.movements);
  const record = records.find(({ id }) => id === movementId) ?? DEFAULT_FIELDS;
  await saveRecords(transaction, collections.movements, [
    { ...record, ...changes, id: movementId },
  ]);
}

/** Deletes a custom movement and its exercises. One that a session holds is archived instead. */
export async function deleteMovementRecord(
  transaction: Transaction,
  movementId: string,
): Promise<void> {
  if ((await transaction.read(getMovementHistoryDocument(movementId))).length > 0) {
    await saveMovementChanges(transaction, movementId, { isArchived: true });
    return;
  }
  for (const { program, exercises } of await readAllProgramRecords(transaction)) {
    if (exercises.some(exercise => exercise.movementId === movementId)) {
      await saveProgramEdit(transaction, program.id, records =>
        removeMovement(records, movementId),
      );
    }
  }
  const records = await readRecords(transaction, collections.movements);
  await deleteRecords(
    transaction,
    collections.movements,
    records.filter(({ id }) => id === movementId),
  );
}
