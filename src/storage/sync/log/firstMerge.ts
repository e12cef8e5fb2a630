import { isEqual } from 'es-toolkit';
import { DEFAULT_PREFERENCES, preferencesSchema } from '../../../domain/preferences/preferences';
import { findActiveProgram } from '../../../domain/program/program';
import { mergePreferences } from '../../../domain/sync/mergePreferences';
import type { Transaction } from '../../database/transaction';
import { trainingSummaryDocument } from '../../derived/derivedDocuments';
import { collections } from '../../records/collections';
import { readRecords } from '../../records/readRecords';
import { putVersions } from '../../records/recordVersions';
import { saveRecords } from '../../records/writeRecords';
import type { SyncContext } from '../SyncContext';
import { logSyncStateDocument, updateDocument } from '../syncDocuments';
import { decodeLogRecord, getRecordName, type LogVersion } from './logRecords';

const { preferences, programs } = collections;

async function fetchVersion(
  { services }: SyncContext,
  collection: LogVersion['collection'],
  id: string,
): Promise<LogVersion | undefined> {
  const [record] = await services.cloudStore.fetchRecords('log', [
    getRecordName({ collection, id }),
  ]);
  return record && decodeLogRecord(record).version;
}

async function applyCloudPreferences(transaction: Transaction, version: LogVersion): Promise<void> {
  const [local = DEFAULT_PREFERENCES] = await readRecords(transaction, preferences);
  const cloud = preferencesSchema.parse(version.record);
  const merged = mergePreferences(cloud, local);
  await putVersions(transaction, preferences, [{ ...version, record: cloud }]);
  if (!isEqual(merged, cloud)) {
    await saveRecords(transaction, preferences, [merged]);
  }
}

/** Deactivates the active program `programId` if it has no workout and another one is active. */
async function deactivateUnusedProgram(transaction: Transaction, programId: string): Promise<void> {
  const activePrograms = (await readRecords(transaction, programs)).filter(({ active }) => active);
  const program = findActiveProgram(activePrograms);
  const { exerciseResults } = await transaction.read(trainingSummaryDocument);
  const isUnused = Object.values(exerciseResults).every(result => !result);
  if (program?.id === programId && isUnused && activePrograms.length > 1) {
    await saveRecords(transaction, programs, [{ ...program, active: false }]);
  }
}

/**
 * Runs between a device's first pull and its first push. Onboarding's answers and starter plan are
 * the latest writes, and would otherwise outrank what the cloud holds.
 */
export async function completeFirstMerge(context: SyncContext): Promise<void> {
  const program = findActiveProgram(await readRecords(context.database, programs));
  const cloudProgram = program && (await fetchVersion(context, programs, program.id));
  const cloudPreferences = await fetchVersion(context, preferences, DEFAULT_PREFERENCES.id);
  await context.database.transact(async transaction => {
    if (cloudPreferences?.record) {
      await applyCloudPreferences(transaction, cloudPreferences);
    }
    if (program && !cloudProgram) {
      await deactivateUnusedProgram(transaction, program.id);
    }
    await updateDocument(transaction, logSyncStateDocument, { hasMerged: true });
  });
}
