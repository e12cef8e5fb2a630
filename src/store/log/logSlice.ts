import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { mapValues } from 'es-toolkit';
import type { WrittenValues } from '../../storage/database/transaction';
import { trainingSummaryDocument } from '../../storage/derived/derivedDocuments';
import { freeWorkoutsDocument } from '../../storage/derived/freeWorkouts';
import { collections } from '../../storage/records/collections';

/** The documents that load at launch. The slice mirrors their committed values. */
export const LOG_DOCUMENTS = {
  preferences: collections.preferences.getDocument(),
  programs: collections.programs.getDocument(),
  exercises: collections.exercises.getDocument(),
  movements: collections.movements.getDocument(),
  trainingSummary: trainingSummaryDocument,
  freeWorkoutIds: freeWorkoutsDocument,
};

export type LogState = {
  [Name in keyof typeof LOG_DOCUMENTS]: (typeof LOG_DOCUMENTS)[Name]['defaultValue'];
};

/** Picks the values of the log documents out of `values`. */
export function pickLogValues(values: WrittenValues): Partial<LogState> {
  return Object.fromEntries(
    Object.entries(LOG_DOCUMENTS)
      .filter(([, { key }]) => values.has(key))
      // Immer does not traverse a frozen value.
      .map(([name, { key }]) => [name, Object.freeze(values.get(key))]),
  );
}

export const logSlice = createSlice({
  name: 'log',
  initialState: mapValues(LOG_DOCUMENTS, document => document.defaultValue) as LogState,
  reducers: {
    logUpdated: (state, action: PayloadAction<Partial<LogState>>) => {
      Object.assign(state, action.payload);
    },
  },
});

export const { logUpdated } = logSlice.actions;
