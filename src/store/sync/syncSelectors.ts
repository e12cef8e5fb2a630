import { selectDeviceSettings } from '../device/deviceSettingsSlice';
import type { RootState } from '../types';
import { selectSync } from './syncSlice';

export function selectIsAccountChanged(state: RootState): boolean {
  return Object.values(selectSync(state).failures).includes('accountChanged');
}

export function selectCanPublishToCloud(state: RootState): boolean {
  return selectDeviceSettings(state).logSync && !selectIsAccountChanged(state);
}

export function selectHasRestoreOffer(state: RootState): boolean {
  return state.onboarding.cloudCheck === 'found' && !selectSync(state).isRestoreOfferDismissed;
}
