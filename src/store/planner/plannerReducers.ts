import type { ReducersMapObject } from '@reduxjs/toolkit';
import type { PersistSlice } from '../persistence/slicePersistence';

export interface PlannerSlices {}

export function createPlannerReducers(
  _persistSlice: PersistSlice,
): ReducersMapObject<PlannerSlices> {
  return {};
}
