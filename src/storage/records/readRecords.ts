import type { LocalMonth } from '../../domain/calendar/localDate';
import type { StoredRecord } from '../../domain/record/storedRecord';
import { filterKeySuffixes, type DocumentReader } from '../database/document';
import type { Collection } from './collection';

/** Reads the records of one key. A collection with a key per month needs `month`. */
export async function readRecords<T extends StoredRecord>(
  reader: DocumentReader,
  collection: Collection<T>,
  month?: LocalMonth,
): Promise<T[]> {
  return (await reader.read(collection.getDocument(month))).records;
}

/** Lists the months that have a key in `collection`, oldest first. */
export async function listMonths<T extends StoredRecord>(
  reader: DocumentReader,
  collection: Collection<T>,
): Promise<LocalMonth[]> {
  return filterKeySuffixes(await reader.listKeys(), collection.name);
}

export async function readAllRecords<T extends StoredRecord>(
  reader: DocumentReader,
  collection: Collection<T>,
): Promise<T[]> {
  if (!collection.getMonth) {
    return readRecords(reader, collection);
  }
  const months = await listMonths(reader, collection);
  return (await Promise.all(months.map(month => readRecords(reader, collection, month)))).flat();
}
