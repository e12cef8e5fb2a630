import { z, type ZodType } from 'zod';
import type { LocalMonth } from '../../domain/calendar/localDate';
import {
  storedRecordSchema,
  type StoredRecord,
  type Tombstone,
  type Unsaved,
} from '../../domain/record/storedRecord';
import { defineDocument, type StoredDocument } from '../database/document';

/** The records and tombstones of one key, each ordered by id. */
export interface RecordTable<T extends StoredRecord> {
  records: T[];
  tombstones: Tombstone[];
}

interface CollectionOptions<T extends StoredRecord> {
  /** The storage key, or its prefix when the collection has a key per month. */
  name: string;
  schema: ZodType<T>;
  /** Set for a collection with a key per month. */
  getMonth?(record: Unsaved<T>): LocalMonth;
  /**
   * Maps each id to its month, which lets a record move between months. Without it, moving a
   * record to another month means deleting it and saving it under a new id.
   */
  monthIndex?: StoredDocument<Record<string, LocalMonth>>;
}

export interface Collection<T extends StoredRecord> extends CollectionOptions<T> {
  getDocument(month?: LocalMonth | null): StoredDocument<RecordTable<T>>;
}

export function defineCollection<T extends StoredRecord>(
  options: CollectionOptions<T>,
): Collection<T> {
  const { name, schema } = options;
  const tableSchema = z.object({
    records: z.array(schema),
    tombstones: z.array(storedRecordSchema),
  });
  return {
    ...options,
    getDocument: month =>
      defineDocument(month ? `${name}:${month}` : name, tableSchema, {
        records: [],
        tombstones: [],
      }),
  };
}
