import { getBackoffDelayMs, POLL_INTERVAL_MS } from '../../domain/sync/backoff';
import { syncAllChannels } from '../../storage/sync/syncAllChannels';
import { recordFailedAttempt } from '../../storage/sync/syncState';
import { selectIsOnline } from '../device/deviceStatusSlice';
import type { AppThunk } from '../types';
import { selectIsLoggingWorkout } from './syncSelectors';
import { loadSyncSettings } from './syncSettingsThunks';
import { selectSync, syncSettled, syncStarted } from './syncSlice';

/** Syncs once. Resolves the milliseconds until the next sync, or null when none is due. */
export function runSync(): AppThunk<Promise<number | null>> {
  return async (dispatch, getState, context) => {
    const { clock } = context.services;
    const { log, photos } = await dispatch(loadSyncSettings());
    const hasWork = log.isEnabled || photos.isEnabled || photos.hasPendingChanges;
    if (!hasWork || !selectIsOnline(getState())) {
      return null;
    }
    const { isSyncing, retryAt } = selectSync(getState());
    if (isSyncing || retryAt > clock.now()) {
      return Math.max(retryAt - clock.now(), getBackoffDelayMs(0));
    }

    dispatch(syncStarted());
    const { failures, retryAfterMs } = await syncAllChannels({
      ...context,
      shouldDeferBulkTransfer: () => selectIsLoggingWorkout(getState()),
    });
    dispatch(syncSettled({ failures, retryAt: retryAfterMs > 0 ? clock.now() + retryAfterMs : 0 }));
    const { consecutiveFailureCount } = selectSync(getState());
    await dispatch(loadSyncSettings());
    if (consecutiveFailureCount === 0) {
      return POLL_INTERVAL_MS;
    }
    // Full storage can be the failure itself, and must not cancel the retry.
    const storedAttemptCount = await context.database.transact(recordFailedAttempt).catch(() => 0);
    return Math.max(
      retryAfterMs,
      getBackoffDelayMs(Math.max(storedAttemptCount, consecutiveFailureCount)),
    );
  };
}
