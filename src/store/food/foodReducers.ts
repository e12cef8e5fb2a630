import type { ReducersMapObject } from '@reduxjs/toolkit';
import type { PersistSlice } from '../persistence/slicePersistence';
import { foodSearchSlice, foodSearchStateSchema, type FoodSearchState } from './foodSearchSlice';

export interface FoodSlices {
  foodSearch: FoodSearchState;
}

export function createFoodReducers(persistSlice: PersistSlice): ReducersMapObject<FoodSlices> {
  return { foodSearch: persistSlice(foodSearchSlice, foodSearchStateSchema) };
}
