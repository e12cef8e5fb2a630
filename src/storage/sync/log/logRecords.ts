import { v5 as createNameUuid } from 'uuid';
import { z } from 'zod';
import { storedRecordSchema, type StoredRecord } from '../../../domain/record/storedRecord';
import { parsePayload } from '../../../domain/sync/parsePayload';
import type { CloudRecord } from '../../../services/sync/CloudStore';
import { FORMAT_VERSION } from '../../database/storageFormat';
import type { Collection } from '../../records/collection';
import { collections } from '../../records/collections';
import type { RecordVersion } from '../../records/recordVersions';

export interface LogVersion extends RecordVersion<StoredRecord> {
  collection: Collection<StoredRecord>;
}

type DecodeResult =
  | { status: 'valid'; version: LogVersion }
  | { status: 'newerFormat' | 'invalid'; version?: undefined };

/** Ordered so that a record follows the records that it refers to. */
export const LOG_COLLECTIONS: Array<Collection<StoredRecord>> = Object.values(collections);

const RECORD_NAMESPACE = '6f1d7c52-83b4-4e0a-9a57-2c9be1d04f38';

const formatSchema = z.looseObject({ formatVersion: z.int().positive() });
const payloadSchema = storedRecordSchema.extend({
  collection: z.string(),
  month: z
    .string()
    .regex(/^\d{4}-(0[1-9]|1[0-2])$/)
    .nullable(),
  record: z.unknown(),
});

/** A hash, because a record name is not encrypted and is limited in length and alphabet. */
export function getRecordName({ collection, id }: Pick<LogVersion, 'collection' | 'id'>): string {
  return createNameUuid(`${collection.name}:${id}`, RECORD_NAMESPACE);
}

export function encodeLogRecord(version: LogVersion): CloudRecord {
  const payload = {
    ...version,
    collection: version.collection.name,
    formatVersion: FORMAT_VERSION,
  };
  return { name: getRecordName(version), payload: JSON.stringify(payload) };
}

function parseVersion(data: unknown): LogVersion | null {
  const fields = payloadSchema.safeParse(data).data;
  const collection = LOG_COLLECTIONS.find(({ name }) => name === fields?.collection);
  if (!fields || !collection) {
    return null;
  }
  if (fields.record === null) {
    const hasValidMonth = Boolean(fields.month) === Boolean(collection.getMonth);
    return hasValidMonth ? { ...fields, collection, record: null } : null;
  }
  const record = collection.schema.safeParse(fields.record).data;
  if (!record) {
    return null;
  }
  const month = collection.getMonth?.(record) ?? null;
  return { collection, id: record.id, updatedAt: record.updatedAt, month, record };
}

export function decodeLogRecord({ payload }: CloudRecord): DecodeResult {
  const data = parsePayload(formatSchema, payload);
  if (data && data.formatVersion > FORMAT_VERSION) {
    return { status: 'newerFormat' };
  }
  const version = parseVersion(data);
  return version ? { status: 'valid', version } : { status: 'invalid' };
}
