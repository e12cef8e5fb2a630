import { serializeSnapshot, type WorkoutSnapshot } from '../../domain/companions/snapshots';
import { CloudError } from '../../services/sync/CloudError';
import { requestInZone } from '../../services/sync/requestInZone';
import { AccountChangedError, verifyAccount } from '../../storage/sync/syncAccount';
import { createTaskQueue } from '../../utils/taskQueue';
import { selectIsOnline } from '../device/deviceStatusSlice';
import { selectIsLaunched } from '../persistence/storageSlice';
import { selectCanPublishToCloud } from '../sync/syncSelectors';
import { liveSessionSent, selectSync } from '../sync/syncSlice';
import type { AppThunk, RootState, StartListening } from '../types';
import { debounceInForeground } from './debounceInForeground';
import { selectWorkoutSnapshot } from './publishSnapshots';

const RECORD_NAME = 'session';
/** CloudKit throttles rapid requests. */
const DEBOUNCE_MS = 1000;
const RETRY_DELAY_MS = 15_000;

/** Returns undefined while this device must not write to iCloud. */
function selectLiveWorkout(state: RootState): WorkoutSnapshot | null | undefined {
  return selectIsLaunched(state) && selectCanPublishToCloud(state)
    ? selectWorkoutSnapshot(state)
    : undefined;
}

function publishLiveSession(): AppThunk {
  return async (dispatch, getState, context) => {
    const { cloudStore, clock } = context.services;
    const workout = selectLiveWorkout(getState());
    if (workout !== undefined) {
      await verifyAccount(context);
      const payload = serializeSnapshot({ publishedAt: clock.now(), workout });
      dispatch(liveSessionSent(clock.now()));
      await requestInZone(cloudStore, 'live', () =>
        cloudStore.saveRecords('live', [{ name: RECORD_NAME, payload }], 'overwrite'),
      );
    }
  };
}

/** Mirrors the workout in progress to the record that the TV reads. */
export function registerLiveSessionListener(startListening: StartListening): void {
  // The queue stops an older snapshot from overwriting a newer one.
  const runTask = createTaskQueue();
  // A rate limit outlasts the effect that received it, which the next set cancels.
  let retryAt = 0;
  startListening({
    predicate: (_action, state, previousState) => {
      const previousWorkout = selectLiveWorkout(previousState);
      const workout = selectLiveWorkout(state);
      // A device that had no workout must not clear the record of the device that has one.
      return workout !== previousWorkout && Boolean(workout ?? previousWorkout);
    },
    effect: async (_action, listener) => {
      const { condition, delay, dispatch, getState } = listener;
      const { clock } = listener.extra.services;
      await debounceInForeground(listener, DEBOUNCE_MS);
      const rateLimitMs = Math.max(retryAt, selectSync(getState()).retryAt) - clock.now();
      if (rateLimitMs > 0) {
        await delay(rateLimitMs);
      }
      while (true) {
        if (!selectIsOnline(getState())) {
          await condition((_nextAction, state) => selectIsOnline(state));
        }
        try {
          return await runTask(() => dispatch(publishLiveSession()));
        } catch (error) {
          if (error instanceof AccountChangedError) {
            return;
          }
          if (!(error instanceof CloudError)) {
            throw error;
          }
          retryAt = clock.now() + error.retryAfterMs;
          await delay(Math.max(RETRY_DELAY_MS, error.retryAfterMs));
        }
      }
    },
  });
}
