import { z } from 'zod';
import type { Bytes } from '../../domain/photos/photoFile';
import type { PhotoSet, PhotoSetMetadata } from '../../domain/photos/photoSet';
import type { Services } from '../../services/Services';

const DEVICE_KEY_NAME = 'photoDeviceKey';

export const { hexToUint8Array: decodeHex, uint8ArrayToHex: encodeHex } = z.util;

function getKeyAssociatedData(set: PhotoSetMetadata): string {
  return `ironsage-photo-key/${set.formatVersion}/${set.id}`;
}

/** Resolves null only when the keychain reports the key as absent. A failed read rejects. */
export async function readDeviceKey({ secureStore }: Services): Promise<Bytes | null> {
  const secret = await secureStore.getSecret(DEVICE_KEY_NAME);
  return secret === null ? null : decodeHex(secret);
}

async function createDeviceKey({ cipher, secureStore }: Services): Promise<Bytes> {
  const deviceKey = cipher.generateKey();
  await secureStore.setSecret(DEVICE_KEY_NAME, encodeHex(deviceKey));
  return deviceKey;
}

export function deleteDeviceKey({ secureStore }: Services): Promise<void> {
  return secureStore.deleteSecret(DEVICE_KEY_NAME);
}

/** Creates the device key on first use, so calls must not overlap. */
export async function wrapSetKey(
  services: Services,
  set: PhotoSetMetadata,
  setKey: Bytes,
): Promise<string> {
  const deviceKey = (await readDeviceKey(services)) ?? (await createDeviceKey(services));
  return encodeHex(await services.cipher.encrypt(deviceKey, setKey, getKeyAssociatedData(set)));
}

/** Resolves null when `deviceKey` is absent or is not the key that wrapped the set key. */
export async function unwrapSetKey(
  { cipher }: Services,
  set: PhotoSet,
  deviceKey: Bytes | null,
): Promise<Bytes | null> {
  return (
    deviceKey && cipher.decrypt(deviceKey, decodeHex(set.wrappedKey), getKeyAssociatedData(set))
  );
}
