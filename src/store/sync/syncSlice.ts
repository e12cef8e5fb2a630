import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import type { SyncResult } from '../../storage/sync/syncAllChannels';

export const persistedSyncSchema = z.object({ isRestoreOfferDismissed: z.boolean() });

export interface SyncState extends z.infer<typeof persistedSyncSchema> {
  isSyncing: boolean;
  /** From the latest sync. */
  failures: SyncResult['failures'];
  consecutiveFailureCount: number;
  /** iCloud asked for no request before this time. */
  retryAt: number;
}

const initialState: SyncState = {
  isRestoreOfferDismissed: false,
  isSyncing: false,
  failures: {},
  consecutiveFailureCount: 0,
  retryAt: 0,
};

export const syncRequested = createAction('sync/requested');

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    syncStarted(state) {
      state.isSyncing = true;
    },
    syncSettled(state, { payload }: PayloadAction<Pick<SyncState, 'failures' | 'retryAt'>>) {
      const hasFailed = Object.keys(payload.failures).length > 0;
      Object.assign(state, payload);
      state.isSyncing = false;
      state.consecutiveFailureCount = hasFailed ? state.consecutiveFailureCount + 1 : 0;
    },
    restoreOfferDismissed(state) {
      state.isRestoreOfferDismissed = true;
    },
  },
  selectors: { selectSync: state => state },
});

export const { syncStarted, syncSettled, restoreOfferDismissed } = syncSlice.actions;
export const { selectSync } = syncSlice.selectors;
