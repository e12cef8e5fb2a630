import { Image, type ImageSourcePropType } from 'react-native';
import type { Services } from '../../src/services/Services';
import type { DevContext } from '../DevContext';
import { createDevFoodServices } from '../food/createDevFoodServices';
import { createPhotoStandIns } from '../photos/createPhotoStandIns';
import { createDevPlannerServices } from '../planner/createDevPlannerServices';
import { createDevSyncServices } from '../sync/createDevSyncServices';

function resolveAssetUri(asset: string): string {
  // Vite's types declare an imported image as a URL; under Metro it is an asset id.
  return Image.resolveAssetSource(asset as unknown as ImageSourcePropType)?.uri ?? '';
}

/** Keeps the real adapters, except those that need hardware, an account or an outside service. */
export function createSimulatorServices(device: Services, context: DevContext): Services {
  return {
    ...device,
    ...createPhotoStandIns(context.parameters, resolveAssetUri),
    ...createDevFoodServices(context),
    ...createDevPlannerServices(context),
    ...createDevSyncServices(context),
  };
}
