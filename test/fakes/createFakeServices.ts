import { createFakeBaseServices } from './device/createFakeBaseServices';
import { createFakeCompanionServices } from './companions/createFakeCompanionServices';
import { createFakeFoodServices } from './food/createFakeFoodServices';
import { createFakePhotoServices } from './photos/createFakePhotoServices';
import { createFakePlannerServices } from './planner/createFakePlannerServices';
import { createFakeSyncServices } from './sync/createFakeSyncServices';
import { createFakeTransferServices } from './transfer/createFakeTransferServices';

/** Creates one device. No fake imports React Native, so they also run in plain Node. */
export function createFakeServices(base = createFakeBaseServices()) {
  return {
    ...base,
    ...createFakeCompanionServices(base),
    ...createFakeFoodServices(),
    ...createFakePhotoServices(),
    ...createFakePlannerServices(base),
    ...createFakeSyncServices(base),
    ...createFakeTransferServices(),
  };
}

export type FakeServices = ReturnType<typeof createFakeServices>;
