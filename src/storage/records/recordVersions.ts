import { groupBy, uniq } from 'es-toolkit';
import type { LocalMonth } from '../../domain/calendar/localDate';
import type { StoredRecord } from '../../domain/record/storedRecord';
import type { DocumentReader } from '../database/document';
import type { Transaction } from '../database/transaction';
import type { Collection } from './collection';

export interface RecordAddress {
  id: string;
  /** Null in a collection with one key. */
  month: LocalMonth | null;
}

/** One write of a record. A null `record` is a deletion. */
export interface RecordVersion<T extends StoredRecord> extends RecordAddress {
  updatedAt: number;
  record: T | null;
}

function compareIds(a: StoredRecord, b: StoredRecord): number {
  return a.id < b.id ? -1 : 1;
}

/** Lists the months whose keys hold the stored versions of `addresses`. */
async function listStoredMonths<T extends StoredRecord>(
  reader: DocumentReader,
  { monthIndex }: Collection<T>,
  addresses: RecordAddress[],
): Promise<Array<LocalMonth | null>> {
  const monthsById = monthIndex ? await reader.read(monthIndex) : {};
  return uniq(addresses.map(({ id, month }) => monthsById[id] ?? month));
}

/** Reads every record and tombstone of one key. */
export async function readVersions<T extends StoredRecord>(
  reader: DocumentReader,
  collection: Collection<T>,
  month: LocalMonth | null,
): Promise<Array<RecordVersion<T>>> {
  const { records, tombstones } = await reader.read(collection.getDocument(month));
  return [
    ...records.map(record => ({ id: record.id, month, updatedAt: record.updatedAt, record })),
    ...tombstones.map(({ id, updatedAt }) => ({ id, month, updatedAt, record: null })),
  ];
}

/** Returns stored versions by id. The result includes each of `addresses` that has one. */
export async function findVersions<T extends StoredRecord>(
  reader: DocumentReader,
  collection: Collection<T>,
  addresses: RecordAddress[],
): Promise<Map<string, RecordVersion<T>>> {
  const months = await listStoredMonths(reader, collection, addresses);
  const versions = await Promise.all(months.map(month => readVersions(reader, collection, month)));
  return new Map(versions.flat().map(version => [version.id, version]));
}

/**
 * Replaces the stored versions with `versions` as given; the last one of an id wins. Sync calls
 * this directly. A local edit goes through `saveRecords` or `deleteRecords`.
 */
export async function putVersions<T extends StoredRecord>(
  transaction: Transaction,
  collection: Collection<T>,
  versions: Array<RecordVersion<T>>,
): Promise<void> {
  const versionsById = new Map(versions.map(version => [version.id, version]));
  const versionsByMonth = groupBy([...versionsById.values()], version => version.month ?? '');
  const storedMonths = await listStoredMonths(transaction, collection, versions);
  const isUnchanged = ({ id }: StoredRecord): boolean => !versionsById.has(id);

  for (const month of uniq([...storedMonths, ...versions.map(version => version.month)])) {
    const document = collection.getDocument(month);
    const table = await transaction.read(document);
    const records = table.records.filter(isUnchanged);
    const tombstones = table.tombstones.filter(isUnchanged);
    for (const { id, updatedAt, record } of versionsByMonth[month ?? ''] ?? []) {
      if (record) {
        records.push(record);
      } else {
        tombstones.push({ id, updatedAt });
      }
    }
    transaction.write(document, {
      records: records.sort(compareIds),
      tombstones: tombstones.sort(compareIds),
    });
  }

  if (collection.monthIndex && versions.length > 0) {
    transaction.write(collection.monthIndex, {
      ...(await transaction.read(collection.monthIndex)),
      ...Object.fromEntries(versions.flatMap(({ id, month }) => (month ? [[id, month]] : []))),
    });
  }
}
