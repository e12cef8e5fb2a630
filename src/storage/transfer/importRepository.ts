import { intersection, uniq } from 'es-toolkit';
import { z } from 'zod';
import { addMonths, getMonth, type LocalMonth } from '../../domain/calendar/localDate';
import { buildImportRecords } from '../../domain/import/buildImportRecords';
import { findNewWorkouts } from '../../domain/import/findNewWorkouts';
import { findPrevailingUnit } from '../../domain/import/findPrevailingUnit';
import type { ImportedHistory, ImportedWorkout } from '../../domain/import/importedHistory';
import type { ImportReview } from '../../domain/import/importReview';
import { matchLifts } from '../../domain/import/matchLifts';
import { buildMovementLibrary, type MovementLibrary } from '../../domain/movement/movementLibrary';
import { idSchema, timestampSchema } from '../../domain/record/storedRecord';
import type { Session } from '../../domain/session/session';
import { defineDocument, type DocumentReader } from '../database/document';
import type { Transaction } from '../database/transaction';
import { collections } from '../records/collections';
import { readAllRecords, readRecords } from '../records/readRecords';
import { deleteRecords, saveRecords } from '../records/writeRecords';
import { activeSessionDocument } from '../workout/workoutDocuments';

const MAX_RECEIPT_COUNT = 10;

const importReceiptSchema = z.object({
  /** The `importId` of the import's sessions. */
  id: idSchema,
  source: z.string(),
  importedAt: timestampSchema,
  workoutCount: z.int(),
  createdMovementIds: z.array(idSchema),
  movementIdsByLift: z.record(z.string(), idSchema),
});
export type ImportReceipt = z.infer<typeof importReceiptSchema>;

/** The latest imports on this device, oldest first. */
export const importsDocument = defineDocument('imports', z.array(importReceiptSchema), []);

export async function readMonthSessions(
  reader: DocumentReader,
  months: LocalMonth[],
): Promise<Session[]> {
  return (
    await Promise.all(months.map(month => readRecords(reader, collections.sessions, month)))
  ).flat();
}

async function readLibrary(reader: DocumentReader): Promise<MovementLibrary> {
  return buildMovementLibrary(await readRecords(reader, collections.movements));
}

async function filterNewWorkouts(
  reader: DocumentReader,
  workouts: ImportedWorkout[],
): Promise<ImportedWorkout[]> {
  // A copy from another time zone can be in a neighbouring month.
  const months = uniq(workouts.map(({ date }) => getMonth(date))).flatMap(month =>
    [-1, 0, 1].map(offset => addMonths(month, offset)),
  );
  return findNewWorkouts(workouts, await readMonthSessions(reader, uniq(months)));
}

export async function buildImportReview(
  reader: DocumentReader,
  history: ImportedHistory,
): Promise<ImportReview> {
  const newWorkouts = await filterNewWorkouts(reader, history.workouts);
  const receipts = await reader.read(importsDocument);
  const earlierMovementIds = Object.assign(
    {},
    ...receipts.map(receipt => receipt.movementIdsByLift),
  );
  const lifts = matchLifts(newWorkouts, await readLibrary(reader), earlierMovementIds);
  const unit = findPrevailingUnit(history.workouts);
  return { ...history, newWorkouts, lifts, hasCorrections: false, unit };
}

export async function saveImportRecords(
  transaction: Transaction,
  { source, workouts: fileWorkouts, newWorkouts, lifts }: ImportReview,
  createId: () => string,
): Promise<ImportReceipt> {
  // Sync can add sessions between the review and the save.
  const workouts = intersection(newWorkouts, await filterNewWorkouts(transaction, fileWorkouts));
  const library = await readLibrary(transaction);
  const importId = createId();
  const records = buildImportRecords(workouts, { lifts, library, importId, createId });
  const receipt = {
    id: importId,
    source,
    importedAt: transaction.now,
    workoutCount: workouts.length,
    createdMovementIds: records.movements.map(movement => movement.id),
    movementIdsByLift: records.movementIdsByLift,
  };
  await saveRecords(transaction, collections.movements, records.movements);
  await saveRecords(transaction, collections.sessions, records.sessions);
  const receipts = await transaction.read(importsDocument);
  transaction.write(importsDocument, [...receipts, receipt].slice(-MAX_RECEIPT_COUNT));
  return receipt;
}

/** Deletes the import's sessions, and those of its custom movements that nothing else uses. */
export async function deleteImportRecords(
  transaction: Transaction,
  receipt: ImportReceipt,
): Promise<void> {
  const sessions = await readAllRecords(transaction, collections.sessions);
  const importedSessions = sessions.filter(session => session.importId === receipt.id);
  await deleteRecords(transaction, collections.sessions, importedSessions);

  const activeWorkout = await transaction.read(activeSessionDocument);
  const references = [
    ...(await readAllRecords(transaction, collections.sessions)).flatMap(
      ({ exercises }) => exercises,
    ),
    ...(await readRecords(transaction, collections.exercises)),
    ...(activeWorkout?.session.exercises ?? []),
  ];
  const referencedIds = new Set(references.map(reference => reference.movementId));
  const unusedMovements = (await readRecords(transaction, collections.movements)).filter(
    ({ id }) => receipt.createdMovementIds.includes(id) && !referencedIds.has(id),
  );
  await deleteRecords(transaction, collections.movements, unusedMovements);

  const otherReceipts = (await transaction.read(importsDocument)).filter(
    ({ id }) => id !== receipt.id,
  );
  transaction.write(importsDocument, otherReceipts);
}
