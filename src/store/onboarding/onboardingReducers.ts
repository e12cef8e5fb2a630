import type { ReducersMapObject } from '@reduxjs/toolkit';
import { onboardingDraftSchema } from '../../domain/onboarding/onboardingDraft';
import type { PersistSlice } from '../persistence/slicePersistence';
import { onboardingSlice, type OnboardingState } from './onboardingSlice';

export interface OnboardingSlices {
  onboarding: OnboardingState;
}

export function createOnboardingReducers(
  persistSlice: PersistSlice,
): ReducersMapObject<OnboardingSlices> {
  return { onboarding: persistSlice(onboardingSlice, onboardingDraftSchema) };
}
