import type { TransactionBody } from '../../storage/database/database';
import type { StoredDocument } from '../../storage/database/document';
import {
  savePreferences,
  type PreferenceChanges,
} from '../../storage/records/preferencesRepository';
import type { AppThunk } from '../types';
import { LOG_DOCUMENTS, logUpdated, pickLogValues } from './logSlice';

export function loadLog(): AppThunk {
  return async (dispatch, _getState, { database }) => {
    const documents: Array<StoredDocument<unknown>> = Object.values(LOG_DOCUMENTS);
    const entries = await Promise.all(
      documents.map(async document => [document.key, await database.read(document)] as const),
    );
    dispatch(logUpdated(pickLogValues(new Map(entries))));
  };
}

/** Runs `body` as one transaction. The store and the open queries reflect it once it commits. */
export function runTransaction<T>(body: TransactionBody<T>): AppThunk<Promise<T>> {
  return (_dispatch, _getState, { database }) => database.transact(body);
}

export function updatePreferences(changes: PreferenceChanges): AppThunk {
  return runTransaction(transaction => savePreferences(transaction, changes));
}
