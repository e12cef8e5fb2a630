import type { ReducersMapObject } from '@reduxjs/toolkit';
import type { PersistSlice } from '../persistence/slicePersistence';

export interface TransferSlices {}

export function createTransferReducers(
  _persistSlice: PersistSlice,
): ReducersMapObject<TransferSlices> {
  return {};
}
