import type { Session } from '../../domain/session/session';
import { createActiveWorkout } from '../../domain/workout/activeWorkout';
import type { Transaction } from '../database/transaction';
import type { SessionChanges } from '../derived/sessionChanges';
import { finishedWorkoutDocument } from './workoutDocuments';

/**
 * Replaces `finishedWorkout` with a tombstone of `session`: its identity without its content, so
 * that a late set event matches no set. `updatedAt` is the time of the deletion.
 */
export function writeWorkoutTombstone(transaction: Transaction, session: Session): void {
  const tombstone = { ...session, updatedAt: transaction.now, name: '', note: '', exercises: [] };
  transaction.write(finishedWorkoutDocument, createActiveWorkout(tombstone));
}

/** Erases the copy under `finishedWorkout` if `changes` delete its session. */
export async function eraseDeletedWorkout(
  transaction: Transaction,
  { removed, added }: SessionChanges,
): Promise<void> {
  const addedIds = new Set(added.map(({ id }) => id));
  const deletedSessions = removed.filter(({ id }) => !addedIds.has(id));
  // A late undo of the only set also deletes the session, and a later event may restore that one.
  const isSetEvent = transaction.listWrittenKeys().includes(finishedWorkoutDocument.key);
  if (deletedSessions.length === 0 || isSetEvent) {
    return;
  }
  const session = (await transaction.read(finishedWorkoutDocument))?.session;
  if (session && deletedSessions.some(({ id }) => id === session.id)) {
    writeWorkoutTombstone(transaction, session);
  }
}
