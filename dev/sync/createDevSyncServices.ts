import type { SyncServices } from '../../src/services/sync/SyncServices';
import type { DevContext } from '../DevContext';

export function createDevSyncServices(_context: DevContext): SyncServices {
  return {};
}
