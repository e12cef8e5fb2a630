import { z } from 'zod';
import { photoOperationSchema } from '../photos/photoOperation';
import { idSchema, timestampSchema } from '../record/storedRecord';

const logPushSchema = z.object({
  /** The storage key, so that each changed key has one operation. */
  id: idSchema,
  kind: z.literal('logPush'),
  payload: z.object({
    collection: z.string(),
    month: z.string().nullable(),
    /** The key's records with this `updatedAt` or a later one are to be pushed. */
    changedSince: timestampSchema,
  }),
  attempts: z.int(),
});
export type LogPush = z.infer<typeof logPushSchema>;

export const pendingOperationSchema = z.discriminatedUnion('kind', [
  logPushSchema,
  photoOperationSchema,
]);
export type PendingOperation = z.infer<typeof pendingOperationSchema>;
