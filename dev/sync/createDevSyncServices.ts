import { unsupportedSyncServices, type SyncServices } from '../../src/services/sync/SyncServices';
import { createFakeHealthSource } from '../../test/fakes/health/fakeHealthSource';
import type { DevContext } from '../DevContext';
import { createDevCloudStore } from './createDevCloudStore';

export function createDevSyncServices(context: DevContext): SyncServices {
  const { cloud, health } = context.parameters;
  if (cloud === 'unsupported') {
    return unsupportedSyncServices;
  }
  const healthSource = createFakeHealthSource();
  healthSource.isDenied = health === 'denied';
  return { cloudStore: createDevCloudStore(context), healthSource };
}
