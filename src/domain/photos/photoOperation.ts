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
    payload: z.object({
      /** Null means every cloud copy. */
      photoSetId: idSchema.nullable(),
      /** The sets that the other devices must delete too. */
      tombstoneIds: z.array(idSchema),
    }),
  }),
]);

/** Deletions run before uploads, so that an erase does not remove a later upload. */
export type PhotoOperation = z.infer<typeof photoOperationSchema>;

export function createPhotoUpload(photoSetId: string): PhotoOperation {
  const id = `photoUpload:${photoSetId}`;
  return { id, kind: 'photoUpload', payload: { photoSetId }, attempts: 0 };
}

export function createPhotoDelete(
  photoSetId: string | null,
  tombstoneIds: string[],
): PhotoOperation {
  const id = `photoDelete:${photoSetId ?? 'all'}`;
  return { id, kind: 'photoDelete', payload: { photoSetId, tombstoneIds }, attempts: 0 };
}
