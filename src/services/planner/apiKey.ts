import { z } from 'zod';
import type { SecureStore } from '../device/SecureStore';

const SECRET_NAME = 'aiKey';

/** The key and its endpoint are one secret, so no failed write can pair it with another endpoint. */
const secretSchema = z.object({ baseUrl: z.string(), apiKey: z.string() });

export function saveApiKey(
  secureStore: SecureStore,
  baseUrl: string,
  apiKey: string,
): Promise<void> {
  return secureStore.setSecret(SECRET_NAME, JSON.stringify({ baseUrl, apiKey }));
}

/** Resolves null unless the saved key was entered for `baseUrl`. */
export async function readApiKey(
  secureStore: SecureStore,
  baseUrl: string,
): Promise<string | null> {
  const text = await secureStore.getSecret(SECRET_NAME);
  const secret = text === null ? null : secretSchema.parse(JSON.parse(text));
  return secret?.baseUrl === baseUrl ? secret.apiKey : null;
}

export function deleteApiKey(secureStore: SecureStore): Promise<void> {
  return secureStore.deleteSecret(SECRET_NAME);
}
