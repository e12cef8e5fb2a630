import type { SyncChannel, SyncFailure } from '../../domain/sync/syncStatus';
import { CloudError, type CloudErrorCode } from '../../services/sync/CloudError';
import { TransferDeferredError } from './bulkTransfer';
import { syncLog } from './log/syncLog';
import { pushPhotoDeletions } from './photos/pushPhotos';
import { syncPhotos } from './photos/syncPhotos';
import { AccountChangedError } from './syncAccount';
import type { SyncContext } from './SyncContext';

export interface SyncResult {
  failures: Partial<Record<SyncChannel, SyncFailure>>;
  retryAfterMs: number;
}

/** Deletions go first, because they free iCloud space and must not wait for a long restore. */
const STEPS: Array<[SyncChannel, (context: SyncContext) => Promise<void>]> = [
  ['photos', pushPhotoDeletions],
  ['log', syncLog],
  ['photos', syncPhotos],
];

const FAILURES_BY_CODE: Partial<Record<CloudErrorCode, SyncFailure>> = {
  offline: 'offline',
  signedOut: 'signedOut',
  quotaExceeded: 'quotaExceeded',
  rateLimited: 'busy',
  conflict: 'busy',
};

function classifyError(error: unknown): SyncFailure {
  if (error instanceof CloudError) {
    return FAILURES_BY_CODE[error.code] ?? 'failed';
  }
  if (error instanceof TransferDeferredError) {
    return 'deferred';
  }
  return error instanceof AccountChangedError ? 'accountChanged' : 'failed';
}

/** A failure stops only its own channel. A rate limit stops both. */
export async function syncAllChannels(context: SyncContext): Promise<SyncResult> {
  const result: SyncResult = { failures: {}, retryAfterMs: 0 };
  for (const [channel, runStep] of STEPS) {
    try {
      if (!result.failures[channel]) {
        await runStep(context);
      }
    } catch (error) {
      result.failures[channel] = classifyError(error);
      if (error instanceof CloudError) {
        result.retryAfterMs = Math.max(result.retryAfterMs, error.retryAfterMs);
        if (error.code === 'rateLimited') {
          break;
        }
      }
    }
  }
  return result;
}
