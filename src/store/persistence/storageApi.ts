import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { DocumentReader } from '../../storage/database/document';
import { StorageReadError, type ReadFailure } from '../../storage/database/storageErrors';

type StorageQuery = (reader: DocumentReader) => Promise<unknown>;

const runStorageQuery: BaseQueryFn<StorageQuery, unknown, ReadFailure> = async (query, api) => {
  const { database } = api.extra as { database: DocumentReader };
  try {
    // Immer does not traverse a frozen value, which keeps a large result cheap to cache.
    return { data: Object.freeze(await query(database)) };
  } catch (error) {
    if (error instanceof StorageReadError) {
      return { error: error.failure };
    }
    throw error;
  }
};

/**
 * Reads of history. A feature injects endpoints whose `query` returns a function of the reader and
 * whose `providesTags` come from `getKeyTags`; a write to those keys then refetches them.
 */
export const storageApi = createApi({
  reducerPath: 'storageApi',
  baseQuery: runStorageQuery,
  tagTypes: ['Key'],
  endpoints: () => ({}),
});

/** Each of `keys` is a whole key (`sessions:2027-01`) or a key group (`sessions`). */
export function getKeyTags(...keys: string[]): Array<{ type: 'Key'; id: string }> {
  return keys.map(id => ({ type: 'Key', id }));
}
