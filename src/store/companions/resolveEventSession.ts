import type { CompanionEvent } from '../../domain/companions/companionEvent';
import {
  getPlannedWorkoutId,
  hasWorkoutId,
  parsePlannedWorkoutId,
} from '../../domain/companions/plannedIds';
import { createPlannedSession } from '../../domain/session/createSession';
import type { Session } from '../../domain/session/session';
import { hasDoneSet } from '../../domain/statistics/movementHistory';
import { createActiveWorkout } from '../../domain/workout/activeWorkout';
import {
  activeSessionDocument,
  finishedWorkoutDocument,
} from '../../storage/workout/workoutDocuments';
import { selectPrograms, selectTrainingContext } from '../log/logSelectors';
import { selectSchedule } from '../schedule/scheduleSelectors';
import type { AppThunk, RootState } from '../types';
import { selectActiveWorkout } from '../workout/workoutSlice';

type SessionResolution =
  | { status: 'found'; session: Session }
  /** The event would start a workout, and another one is in progress. */
  | { status: 'deferred' }
  /** The workout was discarded, is no longer planned or was not the last to finish. */
  | { status: 'obsolete' };

/** A day that ended without a saved set is still planned, so a later event starts it again. */
function isLateEvent(session: Session, { workoutId, timestamp }: CompanionEvent): boolean {
  const isRestart =
    workoutId !== session.id &&
    !session.exercises.some(hasDoneSet) &&
    timestamp > Math.max(session.updatedAt, session.endedAt ?? 0);
  return hasWorkoutId(session, workoutId) && !isRestart;
}

function createEventSession(
  state: RootState,
  { workoutId, timestamp }: CompanionEvent,
  createId: () => string,
): Session | null {
  const planned = parsePlannedWorkoutId(workoutId);
  const day = selectPrograms(state)
    .flatMap(({ days }) => days)
    .find(({ id }) => id === planned?.programDayId);
  const isCompleted = selectSchedule(state).sessions.some(
    session => session.status === 'completed' && getPlannedWorkoutId(session) === workoutId,
  );
  if (!planned || !day || isCompleted) {
    return null;
  }
  const options = { now: timestamp, scheduledFor: planned.date, createId };
  // The watch's date holds even if the phone has changed time zone since.
  return {
    ...createPlannedSession(selectTrainingContext(state), day, options),
    date: planned.date,
  };
}

/** Finds the session that `event` names, and starts it if the watch began a planned workout. */
export function resolveEventSession(event: CompanionEvent): AppThunk<Promise<SessionResolution>> {
  return (_dispatch, getState, { database, services }) =>
    database.transact<SessionResolution>(async transaction => {
      const activeWorkout = selectActiveWorkout(getState());
      if (activeWorkout && hasWorkoutId(activeWorkout.session, event.workoutId)) {
        return { status: 'found', session: activeWorkout.session };
      }
      const finishedSession = (await transaction.read(finishedWorkoutDocument))?.session;
      if (finishedSession && isLateEvent(finishedSession, event)) {
        return { status: 'found', session: finishedSession };
      }
      const session = createEventSession(getState(), event, services.createId);
      if (!session || 'restStartedAt' in event) {
        return { status: 'obsolete' };
      }
      if (activeWorkout) {
        return { status: 'deferred' };
      }
      transaction.write(activeSessionDocument, createActiveWorkout(session));
      return { status: 'found', session };
    });
}
