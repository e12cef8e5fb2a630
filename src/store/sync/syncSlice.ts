import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { timestampSchema } from '../../domain/record/storedRecord';
import type { SyncResult } from '../../storage/sync/syncAllChannels';

export const persistedSyncSchema = z.object({
  isRestoreOfferDismissed: z.boolean(),
  isSyncOfferDismissed: z.boolean(),
  liveSessionSentAt: timestampSchema.nullable(),
});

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
  isSyncOfferDismissed: false,
  liveSessionSentAt: null,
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
    syncOfferDismissed(state) {
      state.isSyncOfferDismissed = true;
    },
    /** Disabling declines the offer. Enabling resets it, for when sync later turns itself off. */
    logSyncToggled(state, { payload: isEnabled }: PayloadAction<boolean>) {
      state.isSyncOfferDismissed = !isEnabled;
    },
    liveSessionSent(state, { payload: sentAt }: PayloadAction<number>) {
      state.liveSessionSentAt = sentAt;
    },
  },
  selectors: { selectSync: state => state },
});

export const {
  syncStarted,
  syncSettled,
  restoreOfferDismissed,
  syncOfferDismissed,
  logSyncToggled,
  liveSessionSent,
} = syncSlice.actions;
export const { selectSync } = syncSlice.selectors;
