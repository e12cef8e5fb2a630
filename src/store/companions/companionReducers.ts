import type { ReducersMapObject } from '@reduxjs/toolkit';
import type { PersistSlice } from '../persistence/slicePersistence';

export interface CompanionSlices {}

export function createCompanionReducers(
  _persistSlice: PersistSlice,
): ReducersMapObject<CompanionSlices> {
  return {};
}
