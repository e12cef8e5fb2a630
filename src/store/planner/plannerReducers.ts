import type { ReducersMapObject } from '@reduxjs/toolkit';
import type { PersistSlice } from '../persistence/slicePersistence';
import {
  entitlementSlice,
  entitlementStateSchema,
  type EntitlementState,
} from './entitlementSlice';
import { plannerSlice, plannerStateSchema, type PlannerState } from './plannerSlice';

export interface PlannerSlices {
  entitlement: EntitlementState;
  planner: PlannerState;
}

export function createPlannerReducers(
  persistSlice: PersistSlice,
): ReducersMapObject<PlannerSlices> {
  return {
    entitlement: persistSlice(entitlementSlice, entitlementStateSchema),
    planner: persistSlice(plannerSlice, plannerStateSchema),
  };
}
