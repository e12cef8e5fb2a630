import type { ReducersMapObject } from '@reduxjs/toolkit';
import type { PersistSlice } from '../persistence/slicePersistence';

export interface OnboardingSlices {}

export function createOnboardingReducers(
  _persistSlice: PersistSlice,
): ReducersMapObject<OnboardingSlices> {
  return {};
}
