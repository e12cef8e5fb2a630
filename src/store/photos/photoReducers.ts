import type { ReducersMapObject } from '@reduxjs/toolkit';
import type { PersistSlice } from '../persistence/slicePersistence';
import { persistedVaultSchema, vaultSlice, type VaultState } from './vaultSlice';

export interface PhotoSlices {
  vault: VaultState;
}

export function createPhotoReducers(persistSlice: PersistSlice): ReducersMapObject<PhotoSlices> {
  return { vault: persistSlice(vaultSlice, persistedVaultSchema) };
}
