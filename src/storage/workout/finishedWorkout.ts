import { isEqual } from 'es-toolkit';
import { createSessionFromHeader } from '../../domain/companions/sessionHeader';
import type { Session } from '../../domain/session/session';
import {
  createActiveWorkout,
  listSets,
  type ActiveWorkout,
} from '../../domain/workout/activeWorkout';
import { endSession, removeUnloggedSets } from '../../domain/workout/finishWorkout';
import { applySetEvent, type SetEvent } from '../../domain/workout/setEvents';
import type { Transaction } from '../database/transaction';
import { collections } from '../records/collections';
import { readSession } from '../records/sessionRepository';
import { deleteRecords, saveRecords } from '../records/writeRecords';
import { findEndedWorkout, saveEndedWorkout } from './endedWorkouts';
import { activeSessionDocument } from './workoutDocuments';

/** Ends the workout in progress without saving its session, which it returns. */
export async function endWorkout(
  transaction: Transaction,
  workout: ActiveWorkout,
  endedAt: number,
): Promise<Session> {
  const session = endSession(workout.session, endedAt);
  transaction.write(activeSessionDocument, null);
  await saveEndedWorkout(transaction, { ...session, setTimestamps: workout.setTimestamps });
  return session;
}

/** Moves `workout` into the log. Without a logged set it saves no session. */
export async function saveFinishedWorkout(
  transaction: Transaction,
  workout: ActiveWorkout,
  endedAt: number,
): Promise<void> {
  const session = await endWorkout(transaction, workout, endedAt);
  const exercises = removeUnloggedSets(session.exercises);
  if (exercises.length > 0) {
    await saveRecords(transaction, collections.sessions, [{ ...session, exercises }]);
  }
}

/** Set timestamps do not sync, so a set without one counts as logged when `session` ended. */
function getDefaultSetTimestamps(session: Session): ActiveWorkout['setTimestamps'] {
  const timestamp = session.endedAt ?? session.startedAt;
  return Object.fromEntries(listSets(session).map(({ set }) => [set.id, timestamp]));
}

/** Applies `event` to a session that is not in progress. A new set creates a missing session. */
export async function saveLateSetEvent(transaction: Transaction, event: SetEvent): Promise<void> {
  const { sessionId, sessionHeader, timestamp } = event;
  const { setTimestamps, ...emptySession } = {
    ...createSessionFromHeader(sessionHeader, sessionId, timestamp),
    status: 'completed' as const,
    setTimestamps: {},
    ...(await findEndedWorkout(transaction, sessionHeader.date, ({ id }) => id === sessionId)),
  };
  const session = (await readSession(transaction, sessionId)) ?? emptySession;
  const workout = {
    ...createActiveWorkout(session),
    setTimestamps: { ...getDefaultSetTimestamps(session), ...setTimestamps },
  };
  const result = applySetEvent(workout, event);
  if (!isEqual(result.setTimestamps, setTimestamps)) {
    await saveEndedWorkout(transaction, { ...emptySession, setTimestamps: result.setTimestamps });
  }
  if (result.session !== session) {
    const exercises = removeUnloggedSets(result.session.exercises);
    const writeRecords = exercises.length > 0 ? saveRecords : deleteRecords;
    await writeRecords(transaction, collections.sessions, [{ ...session, exercises }]);
  }
}
