import { omit, uniq } from 'es-toolkit';
import { getKeyGroup } from '../database/document';
import type { Transaction } from '../database/transaction';
import { collections } from '../records/collections';
import { applySessionChanges } from './applySessionChanges';
import { trainingSummaryDocument } from './derivedDocuments';
import { readActiveExerciseResults } from './exerciseResults';
import { countFreeWorkouts } from './freeWorkouts';
import { findSessionChanges } from './sessionChanges';

const { sessions, programs, exercises } = collections;
const SOURCE_GROUPS = new Set([sessions.name, programs.name, exercises.name]);

/** Brings the derived documents up to date with what `transaction` wrote. */
export async function updateDerivedData(transaction: Transaction): Promise<void> {
  if (!transaction.listWrittenKeys().some(key => SOURCE_GROUPS.has(getKeyGroup(key)))) {
    return;
  }
  const changes = await findSessionChanges(transaction);
  const previousSummary = await transaction.read(trainingSummaryDocument);
  const summary = await applySessionChanges(transaction, previousSummary, changes);

  const staleExerciseIds = [...changes.removed, ...changes.added]
    .flatMap(session => session.exercises)
    .flatMap(exercise => exercise.exerciseId ?? []);
  const knownResults = omit(summary.exerciseResults, uniq(staleExerciseIds));
  const exerciseResults = await readActiveExerciseResults(transaction, knownResults);

  transaction.write(trainingSummaryDocument, { ...summary, exerciseResults });
  await countFreeWorkouts(transaction, changes.added);
}
