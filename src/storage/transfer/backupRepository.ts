import type { LogRecords } from '../../domain/export/backup';
import { findActiveProgram, type Program } from '../../domain/program/program';
import type { StoredRecord } from '../../domain/record/storedRecord';
import type { DocumentReader } from '../database/document';
import type { Transaction } from '../database/transaction';
import type { Collection } from '../records/collection';
import { collections } from '../records/collections';
import { readAllRecords, readRecords } from '../records/readRecords';
import { findVersions, putVersions, type RecordVersion } from '../records/recordVersions';
import { saveRecords } from '../records/writeRecords';
import { queueLogPush } from '../sync/pendingOperations';

const COLLECTION_NAMES = Object.keys(collections) as Array<keyof typeof collections>;

export async function readLogRecords(reader: DocumentReader): Promise<LogRecords> {
  const entries = await Promise.all(
    COLLECTION_NAMES.map(async name => [
      name,
      await readAllRecords<StoredRecord>(reader, collections[name]),
    ]),
  );
  return Object.fromEntries(entries);
}

/** Writes each of `records` that is absent, deleted or older in storage, and returns their count. */
async function restoreCollection<T extends StoredRecord>(
  transaction: Transaction,
  collection: Collection<T>,
  records: T[],
): Promise<number> {
  const versions = records.map(record => ({
    id: record.id,
    month: collection.getMonth?.(record) ?? null,
    updatedAt: record.updatedAt,
    record,
  }));
  const storedVersions = await findVersions(transaction, collection, versions);
  const newerVersions: Array<RecordVersion<T>> = [];
  const deletedRecords: T[] = [];
  for (const version of versions) {
    const storedVersion = storedVersions.get(version.id);
    if (!storedVersion || storedVersion.updatedAt < version.updatedAt) {
      newerVersions.push(version);
    } else if (!storedVersion.record) {
      deletedRecords.push(version.record);
    }
  }
  await putVersions(transaction, collection, newerVersions);
  await queueLogPush(transaction, collection, newerVersions);
  // These need a new `updatedAt`, or sync would apply their tombstones again.
  await saveRecords(transaction, collection, deletedRecords);
  return newerVersions.length + deletedRecords.length;
}

/** Returns the active program among the latest version of each of `programs`. */
function findLatestActiveProgram(programs: Program[]): Program | undefined {
  return findActiveProgram(
    programs.filter(
      ({ id, updatedAt }) =>
        !programs.some(other => other.id === id && other.updatedAt > updatedAt),
    ),
  );
}

/** Merges a backup into the log, keeping newer stored records. Returns the restored record count. */
export async function restoreLogRecords(
  transaction: Transaction,
  records: LogRecords,
): Promise<number> {
  const storedPrograms = await readRecords(transaction, collections.programs);
  const activeProgram = findLatestActiveProgram([...storedPrograms, ...records.programs]);
  let restoredCount = 0;
  for (const name of COLLECTION_NAMES) {
    restoredCount += await restoreCollection<StoredRecord>(
      transaction,
      collections[name],
      records[name],
    );
  }
  if (storedPrograms.length > 0) {
    const supersededPrograms = (await readRecords(transaction, collections.programs))
      .filter(program => program.active && program.id !== activeProgram?.id)
      .map(program => ({ ...program, active: false }));
    await saveRecords(transaction, collections.programs, supersededPrograms);
  }
  return restoredCount;
}
