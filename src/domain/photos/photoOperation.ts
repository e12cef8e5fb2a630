import { z } from 'zod';
import { idSchema } from '../record/storedRecord';

export const photoOperationSchema = z.object({
  id: idSchema,
  kind: z.enum(['photoUpload', 'photoDelete']),
  /** A null `photoSetId` on a delete means every photo. */
  payload: z.object({ photoSetId: idSchema.nullable() }),
  attempts: z.int(),
});
export type PhotoOperation = z.infer<typeof photoOperationSchema>;
