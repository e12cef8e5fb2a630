import { z } from 'zod';
import type { KeyValueStore } from '../../services/device/KeyValueStore';
import type { StoredDocument } from './document';
import { StorageReadError, type ReadFailureKind } from './storageErrors';

/** Raising this needs a migration from each earlier version, applied before `document.parse`. */
export const FORMAT_VERSION = 1;

const envelopeSchema = z.object({ version: z.int().positive(), data: z.unknown() });

export function encodeDocument<T>(document: StoredDocument<T>, value: T): string {
  const data = document.serialize ? document.serialize(value) : value;
  return JSON.stringify({ version: FORMAT_VERSION, data });
}

/** Reads and validates `document`. Every failure is a `StorageReadError`. */
export async function loadDocument<T>(
  keyValueStore: KeyValueStore,
  document: StoredDocument<T>,
): Promise<T> {
  const { key, isDerived = false } = document;
  function createError(kind: ReadFailureKind, cause?: unknown): StorageReadError {
    return new StorageReadError({ key, kind, isDerived }, cause);
  }

  const text = await keyValueStore.getItem(key).catch((error: unknown) => {
    throw createError('unavailable', error);
  });
  // A transaction cannot remove a key, so an empty string also means absent.
  if (!text) {
    return document.defaultValue;
  }
  try {
    const { version, data } = envelopeSchema.parse(JSON.parse(text));
    if (version <= FORMAT_VERSION) {
      return document.parse(data);
    }
  } catch (error) {
    throw createError('damaged', error);
  }
  throw createError('newer');
}
