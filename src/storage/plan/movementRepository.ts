import type { MovementRecord } from '../../domain/movement/movement';
import type { StoredRecord } from '../../domain/record/storedRecord';
import type { Transaction } from '../database/transaction';
import { collections } from '../records/collections';
import { readRecords } from '../records/readRecords';
import { saveRecords } from '../records/writeRecords';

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
