import type { PlannedWorkout } from '../../domain/schedule/plannedWorkouts';
import { createEmptySession } from '../../domain/session/createSession';
import type { Session } from '../../domain/session/session';
import { collections } from '../../storage/records/collections';
import { deleteRecords, saveRecords } from '../../storage/records/writeRecords';
import { runTransaction } from '../log/logThunks';
import type { AppThunk } from '../types';

/** Resolves the `skipped` session, which `undoSkip` takes. */
export function skipWorkout({ date, day }: PlannedWorkout): AppThunk<Promise<Session>> {
  return async (dispatch, _getState, { services }) => {
    const session: Session = {
      ...createEmptySession(services.createId(), day.name, services.clock.now()),
      status: 'skipped',
      date,
      programDayId: day.id,
      scheduledFor: date,
    };
    await dispatch(
      runTransaction(transaction => saveRecords(transaction, collections.sessions, [session])),
    );
    return session;
  };
}

export function undoSkip(session: Session): AppThunk {
  return runTransaction(transaction => deleteRecords(transaction, collections.sessions, [session]));
}
