import { collections } from '../../storage/records/collections';
import { readSession } from '../../storage/records/sessionRepository';
import { saveRecords } from '../../storage/records/writeRecords';
import { runTransaction } from '../log/logThunks';
import type { AppThunk } from '../types';

/** Excludes the session exercise `id` from progression, or includes it again. */
export function saveJustToday(sessionId: string, id: string, isJustToday: boolean): AppThunk {
  return runTransaction(async transaction => {
    const session = await readSession(transaction, sessionId);
    if (session) {
      const exercises = session.exercises.map(exercise =>
        exercise.id === id ? { ...exercise, isJustToday } : exercise,
      );
      await saveRecords(transaction, collections.sessions, [{ ...session, exercises }]);
    }
  });
}
