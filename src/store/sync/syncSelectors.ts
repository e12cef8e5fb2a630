import type { OnboardingDraft } from '../../domain/onboarding/onboardingDraft';
import type { SyncFailure } from '../../domain/sync/syncStatus';
import { selectDeviceSettings } from '../device/deviceSettingsSlice';
import { selectLifecycle } from '../device/deviceStatusSlice';
import { selectTrainingSummary } from '../log/logSelectors';
import type { RootState } from '../types';
import { selectActiveWorkout } from '../workout/workoutSlice';
import { selectSync } from './syncSlice';

const BLOCKING_FAILURES: SyncFailure[] = ['signedOut', 'accountChanged', 'quotaExceeded'];

function selectIsAccountChanged(state: RootState): boolean {
  return Object.values(selectSync(state).failures).includes('accountChanged');
}

export function selectCanPublishToCloud(state: RootState): boolean {
  return selectDeviceSettings(state).logSync && !selectIsAccountChanged(state);
}

export function selectCloudCheck(state: RootState): OnboardingDraft['cloudCheck'] {
  return state.onboarding.cloudCheck;
}

export function selectHasRestoreOffer(state: RootState): boolean {
  return selectCloudCheck(state) === 'found' && !selectSync(state).isRestoreOfferDismissed;
}

/** True when workouts exist only on this device and the lifter has not declined sync. */
export function selectHasSyncOffer(state: RootState): boolean {
  return (
    !selectDeviceSettings(state).logSync &&
    !selectSync(state).isSyncOfferDismissed &&
    selectTrainingSummary(state).recentSessions.length > 0
  );
}

/** Returns the latest log failure if only the lifter can resolve it. */
export function selectBlockingFailure(state: RootState): SyncFailure | undefined {
  const logFailure = selectDeviceSettings(state).logSync && selectSync(state).failures.log;
  return BLOCKING_FAILURES.find(failure => failure === logFailure);
}

export function selectIsLoggingWorkout(state: RootState): boolean {
  return selectActiveWorkout(state) !== null && selectLifecycle(state) !== 'background';
}
