import { getMonth } from '../../domain/calendar/localDate';
import type { Exercise } from '../../domain/program/exercise';
import type { Session, SessionExercise } from '../../domain/session/session';
import { hasDoneSet, type MovementHistoryEntry } from '../../domain/statistics/movementHistory';
import type { ExerciseResult } from '../../domain/statistics/trainingSummary';
import type { DocumentReader } from '../database/document';
import { sessionMonthsDocument } from '../derived/derivedDocuments';
import { getMovementHistoryDocument } from '../derived/movementHistoryDocument';
import { collections } from './collections';
import { readRecords } from './readRecords';

/** Returns the completed or skipped session `id`, or null when it is deleted or unknown. */
export async function readSession(reader: DocumentReader, id: string): Promise<Session | null> {
  const month = (await reader.read(sessionMonthsDocument))[id];
  const sessions = month ? await readRecords(reader, collections.sessions, month) : [];
  return sessions.find(session => session.id === id) ?? null;
}

async function readResult(
  reader: DocumentReader,
  entry: MovementHistoryEntry | undefined,
  isMatch: (exercise: SessionExercise) => boolean,
): Promise<ExerciseResult | null> {
  if (!entry) {
    return null;
  }
  const { id, date, startedAt } = entry;
  const sessions = await readRecords(reader, collections.sessions, getMonth(date));
  const session = sessions.find(candidate => candidate.id === id);
  const exercise = session?.exercises.filter(hasDoneSet).find(isMatch);
  return exercise ? { id, date, startedAt, exercise } : null;
}

/** Returns `exercise` as it was last performed. */
export async function readLatestExerciseResult(
  reader: DocumentReader,
  exercise: Pick<Exercise, 'id' | 'movementId'>,
): Promise<ExerciseResult | null> {
  const history = await reader.read(getMovementHistoryDocument(exercise.movementId));
  const entry = history.filter(({ exerciseIds }) => exerciseIds.includes(exercise.id)).at(-1);
  return readResult(reader, entry, performed => performed.exerciseId === exercise.id);
}

/** Returns the movement `movementId` as it was last performed, in any plan or none. */
export async function readLatestMovementResult(
  reader: DocumentReader,
  movementId: string,
): Promise<ExerciseResult | null> {
  const history = await reader.read(getMovementHistoryDocument(movementId));
  const entry = history.filter(({ setCount }) => setCount > 0).at(-1);
  return readResult(reader, entry, performed => performed.movementId === movementId);
}
