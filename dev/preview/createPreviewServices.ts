import type { Services } from '../../src/services/Services';
import type { DevContext } from '../DevContext';
import { createDevCompanionServices } from '../companions/createDevCompanionServices';
import { createDevFoodServices } from '../food/createDevFoodServices';
import { createDevPhotoServices } from '../photos/createDevPhotoServices';
import { createDevPlannerServices } from '../planner/createDevPlannerServices';
import { createDevSyncServices } from '../sync/createDevSyncServices';
import { createDevTransferServices } from '../transfer/createDevTransferServices';

export function createPreviewServices(context: DevContext): Services {
  return {
    ...context.base,
    ...createDevCompanionServices(),
    ...createDevFoodServices(context),
    ...createDevPhotoServices(context),
    ...createDevPlannerServices(context),
    ...createDevSyncServices(context),
    ...createDevTransferServices(),
  };
}
