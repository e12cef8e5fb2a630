import { getMonth, type LocalDate } from '../../domain/calendar/localDate';
import { compareSessions } from '../../domain/session/session';
import { filterKeySuffixes, type DocumentReader } from '../database/document';
import type { Transaction } from '../database/transaction';
import {
  ENDED_WORKOUTS_GROUP,
  endedWorkoutSchema,
  getEndedWorkoutsDocument,
  type EndedWorkout,
} from './workoutDocuments';

/** Inserts or replaces `workout`, without any field that its schema lacks. */
export async function saveEndedWorkout(
  transaction: Transaction,
  workout: EndedWorkout,
): Promise<void> {
  const document = getEndedWorkoutsDocument(getMonth(workout.date));
  const otherWorkouts = (await transaction.read(document)).filter(({ id }) => id !== workout.id);
  const workouts = [...otherWorkouts, endedWorkoutSchema.parse(workout)];
  transaction.write(document, workouts.sort(compareSessions));
}

/** Finds the oldest match from the month of `date` on, since an idle workout moves to a later date. */
export async function findEndedWorkout(
  reader: DocumentReader,
  date: LocalDate,
  isMatch: (workout: EndedWorkout) => boolean,
): Promise<EndedWorkout | undefined> {
  const months = filterKeySuffixes(await reader.listKeys(), ENDED_WORKOUTS_GROUP);
  const documents = months.filter(month => month >= getMonth(date)).map(getEndedWorkoutsDocument);
  return (await Promise.all(documents.map(document => reader.read(document)))).flat().find(isMatch);
}
