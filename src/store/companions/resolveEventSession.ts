import { getMonth } from '../../domain/calendar/localDate';
import type { SessionEvent } from '../../domain/companions/companionEvent';
import {
  createWorkoutWithPlannedIds,
  getPlannedWorkoutId,
} from '../../domain/companions/plannedIds';
import { createSessionFromHeader } from '../../domain/companions/sessionHeader';
import { createPlannedSession } from '../../domain/session/createSession';
import { compareSessions, type Session } from '../../domain/session/session';
import type { DocumentReader } from '../../storage/database/document';
import { collections } from '../../storage/records/collections';
import { readRecords } from '../../storage/records/readRecords';
import { findEndedWorkout } from '../../storage/workout/endedWorkouts';
import { activeSessionDocument, type EndedWorkout } from '../../storage/workout/workoutDocuments';
import { selectPrograms, selectTrainingContext } from '../log/logSelectors';
import type { AppThunk, RootState } from '../types';
import { selectActiveWorkout } from '../workout/workoutSlice';

function getLastEventTime({ endedAt, setTimestamps }: EndedWorkout): number {
  return Math.max(endedAt ?? 0, ...Object.values(setTimestamps));
}

/**
 * A planned workout can have several sessions. `event` belongs to the first that had not ended at
 * its time, or else to the last saved one. A day that ended without a saved set is still planned.
 */
async function findPlannedSessionId(
  reader: DocumentReader,
  activeSession: Session | undefined,
  { workoutId, timestamp, sessionHeader: { date } }: SessionEvent,
): Promise<string | undefined> {
  const endedWorkout = await findEndedWorkout(
    reader,
    date,
    workout => getPlannedWorkoutId(workout) === workoutId && timestamp <= getLastEventTime(workout),
  );
  if (endedWorkout) {
    return endedWorkout.id;
  }
  if (activeSession && getPlannedWorkoutId(activeSession) === workoutId) {
    return activeSession.id;
  }
  const savedSessions = await readRecords(reader, collections.sessions, getMonth(date));
  return savedSessions
    .filter(session => session.status === 'completed' && getPlannedWorkoutId(session) === workoutId)
    .sort(compareSessions)
    .at(-1)?.id;
}

/** A day that is no longer in a program starts empty, and each set restores its own exercise. */
function createEventSession(
  state: RootState,
  { sessionHeader, timestamp }: SessionEvent,
  createId: () => string,
): Session {
  const session = createSessionFromHeader(sessionHeader, createId(), timestamp);
  const day = selectPrograms(state)
    .flatMap(({ days }) => days)
    .find(({ id }) => id === session.programDayId);
  if (!day) {
    return session;
  }
  const options = { now: timestamp, scheduledFor: session.scheduledFor, createId };
  const { exercises } = createPlannedSession(selectTrainingContext(state), day, options);
  return { ...session, exercises };
}

/**
 * Resolves the id of the session that `event` belongs to, and starts that session if the watch
 * began a planned workout. Resolves null while another workout in progress prevents the start.
 */
export function resolveEventSession(event: SessionEvent): AppThunk<Promise<string | null>> {
  return async (_dispatch, getState, { database, services }) => {
    if (event.workoutId !== getPlannedWorkoutId(event.sessionHeader)) {
      return event.workoutId;
    }
    return database.transact(async transaction => {
      const activeSession = selectActiveWorkout(getState())?.session;
      const sessionId = await findPlannedSessionId(transaction, activeSession, event);
      if (sessionId || activeSession) {
        return sessionId ?? null;
      }
      const session = createEventSession(getState(), event, services.createId);
      transaction.write(activeSessionDocument, createWorkoutWithPlannedIds(session));
      return session.id;
    });
  };
}
