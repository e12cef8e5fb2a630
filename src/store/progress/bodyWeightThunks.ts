import type { BodyWeight } from '../../domain/bodyWeight/bodyWeight';
import type { BodyWeightValues } from '../../domain/bodyWeight/bodyWeightForm';
import { getMonth } from '../../domain/calendar/localDate';
import { collections } from '../../storage/records/collections';
import { readRecords } from '../../storage/records/readRecords';
import { deleteRecords, saveRecords } from '../../storage/records/writeRecords';
import { runTransaction } from '../log/logThunks';
import type { AppThunk } from '../types';

const { bodyWeights } = collections;

/** Saves `values` as the only entry of their date, in place of `editedEntry` if there is one. */
export function saveBodyWeight(
  { date, weight }: BodyWeightValues,
  editedEntry?: BodyWeight,
): AppThunk {
  return (_dispatch, _getState, { database, services }) =>
    database.transact(async transaction => {
      const monthEntries = await readRecords(transaction, bodyWeights, getMonth(date));
      const [replacedEntry, ...obsoleteEntries] = monthEntries.filter(entry => entry.date === date);
      if (editedEntry && editedEntry.date !== date) {
        obsoleteEntries.push(editedEntry);
      }
      await deleteRecords(transaction, bodyWeights, obsoleteEntries);
      await saveRecords(transaction, bodyWeights, [
        { id: replacedEntry?.id ?? services.createId(), date, weight },
      ]);
    });
}

export function deleteBodyWeight(entry: BodyWeight): AppThunk {
  return runTransaction(transaction => deleteRecords(transaction, bodyWeights, [entry]));
}

/** Undoes a deletion without replacing another entry of the same date. */
export function restoreBodyWeight(entry: BodyWeight): AppThunk {
  return runTransaction(transaction => saveRecords(transaction, bodyWeights, [entry]));
}
