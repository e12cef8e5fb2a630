import { z } from 'zod';
import { idSchema } from '../record/storedRecord';

const operationSchema = z.object({ id: idSchema, attempts: z.int() });

export const photoOperationSchema = z.discriminatedUnion('kind', [
  operationSchema.extend({
    kind: z.literal('photoUpload'),
    payload: z.object({ photoSetId: idSchema }),
  }),
  operationSchema.extend({
    kind: z.literal('photoDelete'),
    /** A null `photoSetId` means every photo. */
    payload: z.object({ photoSetId: idSchema.nullable() }),
  }),
]);

/** Photo operations run in queue order, so that an erase does not remove a later upload. */
export type PhotoOperation = z.infer<typeof photoOperationSchema>;

export function createPhotoUpload(photoSetId: string): PhotoOperation {
  const id = `photoUpload:${photoSetId}`;
  return { id, kind: 'photoUpload', payload: { photoSetId }, attempts: 0 };
}

export function createPhotoDelete(photoSetId: string | null): PhotoOperation {
  const id = `photoDelete:${photoSetId ?? 'all'}`;
  return { id, kind: 'photoDelete', payload: { photoSetId }, attempts: 0 };
}
