import type { LocalMonth } from '../../domain/calendar/localDate';
import { EMPTY_TRAINING_SUMMARY } from '../../domain/statistics/trainingSummary';
import { filterKeySuffixes } from '../database/document';
import { isDamagedValueError } from '../database/storageErrors';
import type { Transaction } from '../database/transaction';
import { collections } from '../records/collections';
import { listMonths } from '../records/readRecords';
import { applySessionChanges } from './applySessionChanges';
import { sessionMonthsDocument, trainingSummaryDocument } from './derivedDocuments';
import { readActiveExerciseResults } from './exerciseResults';
import { getImprovementsDocument, IMPROVEMENTS_GROUP } from './improvements';
import { getMovementHistoryDocument, MOVEMENT_HISTORY_GROUP } from './movementHistoryDocument';
import type { SessionChanges } from './sessionChanges';

/** Resolves null when `read` meets a damaged value, so that one such key does not hide the rest. */
async function skipDamagedValue<T>(read: Promise<T>): Promise<T | null> {
  try {
    return await read;
  } catch (error) {
    if (isDamagedValueError(error)) {
      return null;
    }
    throw error;
  }
}

/** Replaces every derived document with one computed from the readable records. */
export async function rebuildDerivedData(transaction: Transaction): Promise<void> {
  const keys = await transaction.listKeys();
  for (const movementId of filterKeySuffixes(keys, MOVEMENT_HISTORY_GROUP)) {
    transaction.write(getMovementHistoryDocument(movementId), []);
  }
  for (const month of filterKeySuffixes(keys, IMPROVEMENTS_GROUP)) {
    transaction.write(getImprovementsDocument(month), []);
  }

  const changes: SessionChanges = { months: [], removed: [], added: [] };
  const monthsById: Record<string, LocalMonth> = {};
  for (const month of await listMonths(transaction, collections.sessions)) {
    const table = await skipDamagedValue(transaction.read(collections.sessions.getDocument(month)));
    if (table) {
      changes.months.push(month);
      changes.added.push(...table.records);
      for (const { id } of [...table.records, ...table.tombstones]) {
        monthsById[id] = month;
      }
    }
  }

  const summary = await applySessionChanges(transaction, EMPTY_TRAINING_SUMMARY, changes);
  const results = await skipDamagedValue(readActiveExerciseResults(transaction, {}));
  transaction.write(sessionMonthsDocument, monthsById);
  transaction.write(trainingSummaryDocument, { ...summary, exerciseResults: results ?? {} });
}
