import type { CompanionEvent } from '../../domain/companions/companionEvent';
import {
  getPlannedWorkoutId,
  hasWorkoutId,
  parsePlannedWorkoutId,
} from '../../domain/companions/plannedIds';
import { createPlannedSession } from '../../domain/session/createSession';
import type { Session } from '../../domain/session/session';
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
      const workout = [activeWorkout, await transaction.read(finishedWorkoutDocument)].find(
        candidate => candidate && hasWorkoutId(candidate.session, event.workoutId),
      );
      if (workout) {
        return { status: 'found', session: workout.session };
      }
      const session = createEventSession(getState(), event, services.createId);
      if (!session) {
        return { status: 'obsolete' };
      }
      if (activeWorkout) {
        return { status: 'deferred' };
      }
      transaction.write(activeSessionDocument, createActiveWorkout(session));
      return { status: 'found', session };
    });
}
