import { z } from 'zod';
import { localDateSchema } from '../calendar/localDate';
import { timestampSchema } from '../record/storedRecord';

/** In capture order. */
export const POSES = ['front', 'side', 'back'] as const;
export type Pose = (typeof POSES)[number];

const photoSchema = z.object({
  lens: z.enum(['front', 'back']),
  /** Whether the stored pixels are a mirror image. */
  isMirrored: z.boolean(),
  /** Pixels of the full-size image. */
  width: z.int().positive(),
  height: z.int().positive(),
});
export type Photo = z.infer<typeof photoSchema>;
export type Lens = Photo['lens'];

const photoSetMetadataSchema = z.object({
  /** Also a directory name, so it cannot contain a path separator or a dot. */
  id: z.string().regex(/^[\w-]+$/),
  formatVersion: z.int().positive(),
  date: localDateSchema,
  takenAt: timestampSchema,
  poses: z.record(z.enum(POSES), photoSchema),
});
export type PhotoSetMetadata = z.infer<typeof photoSetMetadataSchema>;
export type PhotoSetReference = Pick<PhotoSetMetadata, 'id' | 'date'>;

export const photoSetSchema = photoSetMetadataSchema.extend({
  /** The set key, encrypted with this device's key. */
  wrappedKey: z.hex(),
  /** Null until iCloud holds a copy. */
  cloudRecordId: z.string().nullable(),
});
export type PhotoSet = z.infer<typeof photoSetSchema>;

export const photoSetEnvelopeSchema = photoSetMetadataSchema.extend({ key: z.hex().length(64) });

/** What another device needs to open a set's files. It belongs only in an encrypted cloud field. */
export type PhotoSetEnvelope = z.infer<typeof photoSetEnvelopeSchema>;

/** The front lens previews and captures a mirror image. */
export function isLensMirrored(lens: Lens): boolean {
  return lens === 'front';
}
