import type { TargetOverride } from '../../domain/program/exercise';
import type { PlannedWorkout } from '../../domain/schedule/plannedWorkouts';
import { createEmptySession } from '../../domain/session/createSession';
import type { Session } from '../../domain/session/session';
import { collections } from '../../storage/records/collections';
import { readRecords } from '../../storage/records/readRecords';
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

export function saveTargetOverride(exerciseId: string, override: TargetOverride): AppThunk {
  return runTransaction(async transaction => {
    const exercises = await readRecords(transaction, collections.exercises);
    const exercise = exercises.find(({ id }) => id === exerciseId);
    if (!exercise) {
      throw new Error(`exerciseId must identify a stored exercise; received "${exerciseId}"`);
    }
    await saveRecords(transaction, collections.exercises, [{ ...exercise, override }]);
  });
}
