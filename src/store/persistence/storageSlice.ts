import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ReadFailure } from '../../storage/database/storageErrors';

export interface StorageState {
  isLaunched: boolean;
  /** The unreadable key that stopped the launch or a write. */
  readFailure: ReadFailure | null;
  /** Consecutive failed saves of the persisted slices. */
  failedSettingsSaveCount: number;
}

const initialState: StorageState = {
  isLaunched: false,
  readFailure: null,
  failedSettingsSaveCount: 0,
};

/** Follows every committed transaction. The payload lists the written keys. */
export const storageKeysWritten = createAction<string[]>('storage/keysWritten');

export const storageSlice = createSlice({
  name: 'storage',
  initialState,
  reducers: {
    appLaunched(state) {
      state.isLaunched = true;
      state.readFailure = null;
    },
    readFailed(state, action: PayloadAction<ReadFailure>) {
      state.readFailure = action.payload;
    },
    readFailureCleared(state) {
      state.readFailure = null;
    },
    settingsSaveSettled(state, action: PayloadAction<{ hasUnsavedChanges: boolean }>) {
      state.failedSettingsSaveCount = action.payload.hasUnsavedChanges
        ? state.failedSettingsSaveCount + 1
        : 0;
    },
  },
  selectors: {
    selectIsLaunched: state => state.isLaunched,
    selectReadFailure: state => state.readFailure,
    selectFailedSettingsSaveCount: state => state.failedSettingsSaveCount,
  },
});

export const { appLaunched, readFailed, readFailureCleared, settingsSaveSettled } =
  storageSlice.actions;
export const { selectIsLaunched, selectReadFailure, selectFailedSettingsSaveCount } =
  storageSlice.selectors;
