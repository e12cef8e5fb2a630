import type { Session } from '../session/session';

/** The hosted planner is free until this many workouts are completed. */
export const FREE_WORKOUT_LIMIT = 3;

/** Returns `countedIds` plus the ids of those `sessions` that use a free workout. */
export function addFreeWorkouts(countedIds: string[], sessions: Session[]): string[] {
  const newIds = sessions
    .filter(session => session.status === 'completed' && session.importId === null)
    .map(session => session.id);
  return [...new Set([...countedIds, ...newIds])].slice(0, FREE_WORKOUT_LIMIT);
}
