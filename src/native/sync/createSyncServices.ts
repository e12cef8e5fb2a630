import { unsupportedSyncServices, type SyncServices } from '../../services/sync/SyncServices';
import { createHealthSource } from '../health/createHealthSource';
import NativeCloudStore from '../specs/NativeCloudStore';
import NativeHealth from '../specs/NativeHealth';
import { createCloudStore } from './createCloudStore';

/** Only the iOS app registers the two modules. */
export function createSyncServices(): SyncServices {
  if (!NativeCloudStore || !NativeHealth) {
    return unsupportedSyncServices;
  }
  return {
    cloudStore: createCloudStore(NativeCloudStore),
    healthSource: createHealthSource(NativeHealth),
  };
}
