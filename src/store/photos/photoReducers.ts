import type { ReducersMapObject } from '@reduxjs/toolkit';
import type { PersistSlice } from '../persistence/slicePersistence';

export interface PhotoSlices {}

export function createPhotoReducers(_persistSlice: PersistSlice): ReducersMapObject<PhotoSlices> {
  return {};
}
