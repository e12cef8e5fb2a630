import { z } from 'zod';

export const idSchema = z.string().min(1);

const MAX_TIMESTAMP = Date.UTC(9999, 0);

/** Milliseconds since the Unix epoch. */
export const timestampSchema = z.number().min(-MAX_TIMESTAMP).max(MAX_TIMESTAMP);

export const storedRecordSchema = z.object({ id: idSchema, updatedAt: timestampSchema });

/** A record that can sync. Storage assigns `updatedAt` on every write. */
export type StoredRecord = z.infer<typeof storedRecordSchema>;

/** Marks the record `id` as deleted at `updatedAt`. */
export type Tombstone = StoredRecord;

/** A record as a caller passes it to storage, which assigns `updatedAt`. */
export type Unsaved<T extends StoredRecord> = Omit<T, 'updatedAt'> & Pick<StoredRecord, 'id'>;
