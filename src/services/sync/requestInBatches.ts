import { chunk } from 'es-toolkit';
import { isCloudError } from './CloudError';
import { CLOUD_BATCH_SIZE } from './CloudStore';

/** Runs `request` on consecutive batches of `items`, and halves a batch that is too large. */
export async function requestInBatches<T>(
  items: T[],
  request: (batch: T[]) => Promise<void>,
  batchSize = CLOUD_BATCH_SIZE,
): Promise<void> {
  for (const batch of chunk(items, batchSize)) {
    try {
      await request(batch);
    } catch (error) {
      if (!isCloudError(error, 'limitExceeded') || batch.length === 1) {
        throw error;
      }
      await requestInBatches(batch, request, Math.ceil(batch.length / 2));
    }
  }
}
