import { findActiveProgram, listExerciseIds } from '../../domain/program/program';
import type { TrainingSummary } from '../../domain/statistics/trainingSummary';
import type { DocumentReader } from '../database/document';
import { collections } from '../records/collections';
import { readRecords } from '../records/readRecords';
import { readLatestExerciseResult } from '../records/sessionRepository';

type ExerciseResults = TrainingSummary['exerciseResults'];

/** Returns the latest result of each exercise in the active program, reusing `knownResults`. */
export async function readActiveExerciseResults(
  reader: DocumentReader,
  knownResults: ExerciseResults,
): Promise<ExerciseResults> {
  const program = findActiveProgram(await readRecords(reader, collections.programs));
  const activeIds = new Set(program ? listExerciseIds(program) : []);
  const exercises = await readRecords(reader, collections.exercises);
  const results: ExerciseResults = {};
  for (const exercise of exercises.filter(({ id }) => activeIds.has(id))) {
    const knownResult = knownResults[exercise.id];
    results[exercise.id] =
      knownResult === undefined ? await readLatestExerciseResult(reader, exercise) : knownResult;
  }
  return results;
}
