import type { Session } from '../session/session';
import { buildHistoryEntries } from '../statistics/movementHistory';
import { updateBests } from '../statistics/movementSummary';
import { findRecords, type PersonalRecord } from '../statistics/personalRecords';
import type { TrainingSummary } from '../statistics/trainingSummary';
import { findSet } from './activeWorkout';

/** Returns the most significant record by which `setId` beats history and the session's other sets. */
export function findSetRecord(
  session: Session,
  setId: string,
  movements: TrainingSummary['movements'],
): PersonalRecord | undefined {
  const exercise = findSet(session, setId)?.exercise;
  const savedBests = exercise && movements[exercise.movementId]?.bests;
  if (!exercise || !savedBests) {
    return undefined;
  }
  const exercises = session.exercises.map(other => ({
    ...other,
    sets: other.sets.filter(set => set.id !== setId),
  }));
  const earlierEntry = buildHistoryEntries({ ...session, exercises }).get(exercise.movementId);
  const entry = buildHistoryEntries(session).get(exercise.movementId);
  const bests = earlierEntry?.setCount ? updateBests(savedBests, earlierEntry) : savedBests;
  return entry && findRecords(entry, bests, exercise.loadType)[0];
}
