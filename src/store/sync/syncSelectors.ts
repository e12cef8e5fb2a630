import type { OnboardingDraft } from '../../domain/onboarding/onboardingDraft';
import { selectDeviceSettings } from '../device/deviceSettingsSlice';
import type { RootState } from '../types';
import { selectSync } from './syncSlice';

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
