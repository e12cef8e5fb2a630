import { catchMissingZone, isCloudError } from './CloudError';
import type { CloudStore, CloudZone } from './CloudStore';

/** Runs `request`, and again after creating `zone` if that is missing or cannot be decrypted. */
export async function requestInZone<T>(
  cloudStore: CloudStore,
  zone: CloudZone,
  request: () => Promise<T>,
): Promise<T> {
  try {
    return await request();
  } catch (error) {
    if (isCloudError(error, 'encryptionKeyReset')) {
      await catchMissingZone(cloudStore.deleteZone(zone));
    } else if (!isCloudError(error, 'zoneNotFound')) {
      throw error;
    }
    await cloudStore.createZone(zone);
    return request();
  }
}
