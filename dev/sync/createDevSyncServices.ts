import type { SyncServices } from '../../src/services/sync/SyncServices';
import { createFakeSyncServices } from '../../test/fakes/sync/createFakeSyncServices';
import type { DevContext } from '../DevContext';

export function createDevSyncServices({ base }: DevContext): SyncServices {
  return createFakeSyncServices(base);
}
