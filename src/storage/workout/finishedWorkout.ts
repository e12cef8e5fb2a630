import { hasDoneSet } from '../../domain/statistics/movementHistory';
import type { ActiveWorkout } from '../../domain/workout/activeWorkout';
import { endSession, removeUnloggedSets } from '../../domain/workout/finishWorkout';
import { applySetEvent, mergeSet, type SetEvent } from '../../domain/workout/setEvents';
import type { Transaction } from '../database/transaction';
import { collections } from '../records/collections';
import { readSession } from '../records/sessionRepository';
import { deleteRecords, saveRecords } from '../records/writeRecords';
import { activeSessionDocument, finishedWorkoutDocument } from './workoutDocuments';

/** Moves `workout` into the log. Without a logged set it saves no session. */
export async function saveFinishedWorkout(
  transaction: Transaction,
  workout: ActiveWorkout,
  endedAt: number,
): Promise<void> {
  const session = endSession(workout.session, endedAt);
  const exercises = removeUnloggedSets(session.exercises);
  if (exercises.length > 0) {
    await saveRecords(transaction, collections.sessions, [{ ...session, exercises }]);
  }
  transaction.write(activeSessionDocument, null);
  transaction.write(finishedWorkoutDocument, { ...workout, session });
}

/** Applies `event` to the last finished workout, unless the lifter has deleted its session. */
export async function saveLateSetEvent(transaction: Transaction, event: SetEvent): Promise<void> {
  const workout = await transaction.read(finishedWorkoutDocument);
  if (workout?.session.id !== event.sessionId) {
    return;
  }
  const savedSession = await readSession(transaction, event.sessionId);
  const isDeleted = !savedSession && workout.session.exercises.some(hasDoneSet);
  const result = applySetEvent(workout, event);
  if (isDeleted || result === workout) {
    return;
  }
  transaction.write(finishedWorkoutDocument, result);
  if (result.session !== workout.session) {
    const baseSession = savedSession ?? { ...workout.session, exercises: [] };
    const session = mergeSet(baseSession, result.session, event.setId);
    const writeRecords = session.exercises.length > 0 ? saveRecords : deleteRecords;
    await writeRecords(transaction, collections.sessions, [session]);
  }
}
