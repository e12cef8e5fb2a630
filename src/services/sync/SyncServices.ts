import type { HealthSource } from '../health/HealthSource';
import { unsupportedHealthSource } from '../health/unsupportedHealthSource';
import type { CloudStore } from './CloudStore';
import { unsupportedCloudStore } from './unsupportedCloudStore';

export interface SyncServices {
  cloudStore: CloudStore;
  healthSource: HealthSource;
}

/** For Android, which has neither iCloud nor Apple Health. */
export const unsupportedSyncServices: SyncServices = {
  cloudStore: unsupportedCloudStore,
  healthSource: unsupportedHealthSource,
};
