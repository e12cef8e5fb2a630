import type { BuildConfig } from '../services/BuildConfig';
import type { Services } from '../services/Services';
import { createSystemServices } from './device/createSystemServices';
import { DeviceDateTimePicker } from './device/DeviceDateTimePicker';
import { createCompanionServices } from './companions/createCompanionServices';
import { createFoodServices } from './food/createFoodServices';
import { createPhotoServices } from './photos/createPhotoServices';
import { createPlannerServices } from './planner/createPlannerServices';
import { createSyncServices } from './sync/createSyncServices';
import { createTransferServices } from './transfer/createTransferServices';

export function createDeviceServices(config: BuildConfig): Services {
  const base = { ...createSystemServices(), config, DateTimePicker: DeviceDateTimePicker };
  return {
    ...base,
    ...createCompanionServices(),
    ...createFoodServices(base),
    ...createPhotoServices(),
    ...createPlannerServices(base),
    ...createSyncServices(),
    ...createTransferServices(),
  };
}
