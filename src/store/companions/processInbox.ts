import {
  applyRestEvent,
  isUndoneLog,
  parseCompanionEvents,
  type CompanionEvent,
} from '../../domain/companions/companionEvent';
import { getIdleEndTime, getLastSetTime } from '../../domain/workout/finishWorkout';
import type { AppThunk } from '../types';
import { selectActiveWorkout } from '../workout/workoutSlice';
import { finishWorkout, receiveSetEvent, updateWorkout } from '../workout/workoutThunks';
import { publishSchedule, publishWorkout } from './publishSnapshots';
import { resolveEventSession } from './resolveEventSession';

/**
 * A workout with a set after `timestamp` stays in progress. One that was left open for hours ends
 * at its last set, since the watch cannot ask.
 */
function finishWatchWorkout(sessionId: string, timestamp: number): AppThunk {
  return async (dispatch, getState) => {
    const workout = selectActiveWorkout(getState());
    if (workout && timestamp >= (getLastSetTime(workout) ?? timestamp)) {
      await dispatch(finishWorkout(sessionId, getIdleEndTime(workout, timestamp) ?? timestamp));
    }
  };
}

function applyEvent(
  event: CompanionEvent,
  inboxEvents: CompanionEvent[],
): AppThunk<Promise<'applied' | 'deferred'>> {
  return async (dispatch, getState) => {
    if ('restStartedAt' in event) {
      await dispatch(updateWorkout(workout => applyRestEvent(workout, event)));
      return 'applied';
    }
    const sessionId = await dispatch(resolveEventSession(event));
    if (!sessionId) {
      return 'deferred';
    }
    const hasEnded = sessionId !== selectActiveWorkout(getState())?.session.id;
    if (hasEnded && isUndoneLog(event, inboxEvents)) {
      // Saving the set could use a free workout, which its undo would not return.
      return 'applied';
    }
    await dispatch(
      event.type === 'finish'
        ? finishWatchWorkout(sessionId, event.timestamp)
        : receiveSetEvent({ ...event, sessionId }),
    );
    return 'applied';
  };
}

/**
 * Saves the events in the native inbox and then acknowledges them. A failed write rejects before
 * any acknowledgement; applying an event again changes nothing.
 */
export function processInbox(): AppThunk {
  return async (dispatch, _getState, { services: { companionBridge } }) => {
    const processedEvents: CompanionEvent[] = [];
    const events = parseCompanionEvents(await companionBridge.readInbox());
    for (const event of events) {
      if ((await dispatch(applyEvent(event, events))) === 'applied') {
        processedEvents.push(event);
      }
    }
    if (processedEvents.length === 0) {
      return;
    }
    // The watch stops replaying an acknowledged event, so its snapshots must already include it.
    if (processedEvents.some(({ type }) => type === 'finish')) {
      await dispatch(publishSchedule());
    }
    await dispatch(publishWorkout());
    await companionBridge.acknowledgeEvents(processedEvents.map(({ id }) => id));
  };
}
