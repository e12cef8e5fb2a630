import { DEFAULT_PREFERENCES, type Preferences } from '../../domain/preferences/preferences';
import type { StoredRecord } from '../../domain/record/storedRecord';
import type { Transaction } from '../database/transaction';
import { collections } from './collections';
import { readRecords } from './readRecords';
import { saveRecords } from './writeRecords';

export type PreferenceChanges = Partial<Omit<Preferences, keyof StoredRecord>>;

export async function savePreferences(
  transaction: Transaction,
  changes: PreferenceChanges,
): Promise<void> {
  const [current = DEFAULT_PREFERENCES] = await readRecords(transaction, collections.preferences);
  await saveRecords(transaction, collections.preferences, [{ ...current, ...changes }]);
}
