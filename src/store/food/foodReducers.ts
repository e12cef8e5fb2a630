import type { ReducersMapObject } from '@reduxjs/toolkit';
import type { PersistSlice } from '../persistence/slicePersistence';

export interface FoodSlices {}

export function createFoodReducers(_persistSlice: PersistSlice): ReducersMapObject<FoodSlices> {
  return {};
}
