import type { ReducersMapObject } from '@reduxjs/toolkit';
import type { PersistSlice } from '../persistence/slicePersistence';

export interface SyncSlices {}

export function createSyncReducers(_persistSlice: PersistSlice): ReducersMapObject<SyncSlices> {
  return {};
}
