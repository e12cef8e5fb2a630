export const CLOUD_ERROR_CODES = [
  'unsupported',
  'signedOut',
  'offline',
  'quotaExceeded',
  'rateLimited',
  'limitExceeded',
  'conflict',
  'zoneNotFound',
  'encryptionKeyReset',
  'tokenExpired',
  'unknown',
] as const;
export type CloudErrorCode = (typeof CLOUD_ERROR_CODES)[number];

export class CloudError extends Error {
  readonly code: CloudErrorCode;
  /** How long iCloud asks the app to send no request. */
  readonly retryAfterMs: number;

  constructor(code: CloudErrorCode, options: { retryAfterMs?: number; cause?: unknown } = {}) {
    super(`iCloud request failed: ${code}`, { cause: options.cause });
    this.name = 'CloudError';
    this.code = code;
    this.retryAfterMs = options.retryAfterMs ?? 0;
  }
}

export function isCloudError(error: unknown, ...codes: CloudErrorCode[]): boolean {
  return error instanceof CloudError && codes.includes(error.code);
}

/** Resolves null when the zone of `request` does not exist or can no longer be decrypted. */
export async function catchMissingZone<T>(request: Promise<T>): Promise<T | null> {
  try {
    return await request;
  } catch (error) {
    if (isCloudError(error, 'zoneNotFound', 'encryptionKeyReset')) {
      return null;
    }
    throw error;
  }
}
