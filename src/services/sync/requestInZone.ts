import { catchMissingZone, isCloudError, type CloudErrorCode } from './CloudError';
import type { CloudStore, CloudZone } from './CloudStore';

/** Runs `request`, and again after creating `zone` if it fails with one of `errorCodes`. */
export async function requestInZone<T>(
  cloudStore: CloudStore,
  zone: CloudZone,
  request: () => Promise<T>,
  errorCodes: CloudErrorCode[] = ['zoneNotFound', 'encryptionKeyReset'],
): Promise<T> {
  try {
    return await request();
  } catch (error) {
    if (!isCloudError(error, ...errorCodes)) {
      throw error;
    }
    if (isCloudError(error, 'encryptionKeyReset')) {
      await catchMissingZone(cloudStore.deleteZone(zone));
    }
    await cloudStore.createZone(zone);
    return request();
  }
}
