import type { ReducersMapObject } from '@reduxjs/toolkit';
import type { PersistSlice } from '../persistence/slicePersistence';
import { persistedSyncSchema, syncSlice, type SyncState } from './syncSlice';

export interface SyncSlices {
  sync: SyncState;
}

export function createSyncReducers(persistSlice: PersistSlice): ReducersMapObject<SyncSlices> {
  return { sync: persistSlice(syncSlice, persistedSyncSchema) };
}
