import { combineReducers, type Reducer } from '@reduxjs/toolkit';
import {
  deviceSettingsSchema,
  deviceSettingsSlice,
  type DeviceSettings,
} from './device/deviceSettingsSlice';
import { deviceStatusSlice, type DeviceStatus } from './device/deviceStatusSlice';
import { logSlice, type LogState } from './log/logSlice';
import type { PersistSlice } from './persistence/slicePersistence';
import { storageApi } from './persistence/storageApi';
import { storageSlice, type StorageState } from './persistence/storageSlice';
import { createFoodReducers, type FoodSlices } from './food/foodReducers';
import { createOnboardingReducers, type OnboardingSlices } from './onboarding/onboardingReducers';
import { createPhotoReducers, type PhotoSlices } from './photos/photoReducers';
import { createPlannerReducers, type PlannerSlices } from './planner/plannerReducers';
import { createSyncReducers, type SyncSlices } from './sync/syncReducers';
import { createWorkoutReducers, type WorkoutSlices } from './workout/workoutReducers';

export interface RootState
  extends FoodSlices, OnboardingSlices, PhotoSlices, PlannerSlices, SyncSlices, WorkoutSlices {
  deviceSettings: DeviceSettings;
  deviceStatus: DeviceStatus;
  log: LogState;
  storage: StorageState;
  storageApi: ReturnType<typeof storageApi.reducer>;
}

export function createRootReducer(persistSlice: PersistSlice): Reducer<RootState> {
  return combineReducers({
    deviceSettings: persistSlice(deviceSettingsSlice, deviceSettingsSchema),
    deviceStatus: deviceStatusSlice.reducer,
    log: logSlice.reducer,
    storage: storageSlice.reducer,
    storageApi: storageApi.reducer,
    ...createFoodReducers(persistSlice),
    ...createOnboardingReducers(persistSlice),
    ...createPhotoReducers(persistSlice),
    ...createPlannerReducers(persistSlice),
    ...createSyncReducers(persistSlice),
    ...createWorkoutReducers(),
  });
}
