import type { z } from 'zod';
import { localDateSchema } from '../calendar/localDate';
import { storedRecordSchema } from '../record/storedRecord';
import { weightSchema } from '../weight/weight';

export const bodyWeightSchema = storedRecordSchema.extend({
  date: localDateSchema,
  weight: weightSchema,
});
export type BodyWeight = z.infer<typeof bodyWeightSchema>;
