import type { SyncServices } from '../../services/sync/SyncServices';
import type { BaseServices } from '../../services/Services';

export function createSyncServices(_base: BaseServices): SyncServices {
  return {};
}
