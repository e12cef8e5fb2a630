import { toLocalDate } from '../../domain/calendar/localDate';
import { describeTargetChanges } from '../../domain/history/nextTargets';
import { finalizePastSession } from '../../domain/history/pastSession';
import type { Session } from '../../domain/session/session';
import type { TransactionBody } from '../../storage/database/database';
import { collections } from '../../storage/records/collections';
import { readSession } from '../../storage/records/sessionRepository';
import { deleteRecords, saveRecords } from '../../storage/records/writeRecords';
import { selectTrainingContext } from '../log/logSelectors';
import { selectSchedule } from '../schedule/scheduleSelectors';
import type { AppThunk } from '../types';
import { selectNextTargets } from './progressSelectors';

/** Resolves a sentence for each target that the write changed. */
type SessionWrite = AppThunk<Promise<string[]>>;

function writeSessions(body: TransactionBody<void>): SessionWrite {
  return async (_dispatch, getState, { database, services }) => {
    const today = toLocalDate(services.clock.now());
    const targetsBefore = selectNextTargets(getState(), today);
    await database.transact(body);
    return describeTargetChanges(targetsBefore, selectNextTargets(getState(), today));
  };
}

/** Applies `update` to the stored session. A session that was deleted meanwhile stays deleted. */
export function editSession(
  sessionId: string,
  update: (session: Session) => Session,
): SessionWrite {
  return writeSessions(async transaction => {
    const session = await readSession(transaction, sessionId);
    if (session) {
      await saveRecords(transaction, collections.sessions, [update(session)]);
    }
  });
}

export function saveSession(session: Session): SessionWrite {
  return writeSessions(transaction => saveRecords(transaction, collections.sessions, [session]));
}

export function deleteSession(session: Session): SessionWrite {
  return writeSessions(transaction => deleteRecords(transaction, collections.sessions, [session]));
}

export function savePastSession(draft: Session): SessionWrite {
  return (dispatch, getState) => {
    const state = getState();
    return dispatch(
      saveSession(finalizePastSession(draft, selectTrainingContext(state), selectSchedule(state))),
    );
  };
}
