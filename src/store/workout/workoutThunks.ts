import type { PersonalRecord } from '../../domain/statistics/personalRecords';
import type { ActiveWorkout } from '../../domain/workout/activeWorkout';
import { logSet, type SetEdit } from '../../domain/workout/logSet';
import { applySetEvent, type SetEvent } from '../../domain/workout/setEvents';
import { findSetRecord } from '../../domain/workout/setRecords';
import type { Transaction } from '../../storage/database/transaction';
import {
  endWorkout,
  saveFinishedWorkout,
  saveLateSetEvent,
} from '../../storage/workout/finishedWorkout';
import { activeSessionDocument } from '../../storage/workout/workoutDocuments';
import { selectTrainingSummary } from '../log/logSelectors';
import type { AppThunk } from '../types';
import { selectActiveWorkout } from './workoutSlice';

/** A rule from `domain/workout`. Returning `workout` itself skips the write. */
export type WorkoutUpdate = (workout: ActiveWorkout, now: number) => ActiveWorkout;

export function runWorkoutTransaction(
  body: (transaction: Transaction, workout: ActiveWorkout | null) => void | Promise<void>,
): AppThunk {
  return (_dispatch, getState, { database }) =>
    database.transact(transaction => body(transaction, selectActiveWorkout(getState())));
}

function writeUpdate(
  transaction: Transaction,
  workout: ActiveWorkout,
  update: WorkoutUpdate,
): void {
  const result = update(workout, transaction.now);
  if (result !== workout) {
    transaction.write(activeSessionDocument, result);
  }
}

/** Applies `update` to the workout in progress, if there is one, with a single write. */
export function updateWorkout(update: WorkoutUpdate): AppThunk {
  return runWorkoutTransaction((transaction, workout) => {
    if (workout) {
      writeUpdate(transaction, workout, update);
    }
  });
}

/** Logs a set now. Resolves the personal record that it set, if any. */
export function logWorkoutSet(
  setId: string,
  edit?: SetEdit,
): AppThunk<Promise<PersonalRecord | undefined>> {
  return async (dispatch, getState) => {
    await dispatch(updateWorkout((workout, now) => logSet(workout, setId, now, edit)));
    const session = selectActiveWorkout(getState())?.session;
    return session && findSetRecord(session, setId, selectTrainingSummary(getState()).movements);
  };
}

/** Applies `event` to its workout, whether that is in progress or has ended. */
export function receiveSetEvent(event: SetEvent): AppThunk {
  return runWorkoutTransaction((transaction, workout) =>
    workout?.session.id === event.sessionId
      ? writeUpdate(transaction, workout, current => applySetEvent(current, event))
      : saveLateSetEvent(transaction, event),
  );
}

/** Does nothing unless `sessionId` is in progress. `endedAt` defaults to the current time. */
export function finishWorkout(sessionId: string, endedAt?: number): AppThunk {
  return runWorkoutTransaction(async (transaction, workout) => {
    if (workout?.session.id === sessionId) {
      await saveFinishedWorkout(transaction, workout, endedAt ?? transaction.now);
    }
  });
}

export function discardWorkout(): AppThunk {
  return runWorkoutTransaction(async (transaction, workout) => {
    if (workout) {
      await endWorkout(transaction, workout, transaction.now);
    }
  });
}
