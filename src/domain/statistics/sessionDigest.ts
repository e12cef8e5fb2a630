import type { Unsaved } from '../record/storedRecord';
import type { Session } from '../session/session';
import type { Milligrams } from '../weight/milligrams';
import { getSetVolume, isCountedSet } from './setMeasures';

/** Totals over the done sets other than warm-ups. */
export interface SessionTotals {
  setCount: number;
  volume: Milligrams;
  setCountByMovement: Record<string, number>;
}

/** A session without its sets. */
export type SessionDigest = SessionTotals &
  Omit<Session, 'exercises' | 'importId' | 'note' | 'updatedAt'>;

export function getSessionTotals(session: Pick<Session, 'exercises'>): SessionTotals {
  const totals: SessionTotals = { setCount: 0, volume: 0, setCountByMovement: {} };
  for (const { movementId, loadType, sets } of session.exercises) {
    for (const set of sets.filter(isCountedSet)) {
      totals.setCount += 1;
      totals.volume += getSetVolume(set, loadType);
      totals.setCountByMovement[movementId] = (totals.setCountByMovement[movementId] ?? 0) + 1;
    }
  }
  return totals;
}

export function buildSessionDigest(session: Unsaved<Session>): SessionDigest {
  const { id, status, name, date, programDayId, scheduledFor, startedAt, endedAt } = session;
  return {
    ...getSessionTotals(session),
    id,
    status,
    name,
    date,
    programDayId,
    scheduledFor,
    startedAt,
    endedAt,
  };
}
