import { z } from 'zod';
import { addFreeWorkouts } from '../../domain/entitlement/freeWorkouts';
import { idSchema } from '../../domain/record/storedRecord';
import type { Session } from '../../domain/session/session';
import { defineDocument } from '../database/document';
import type { Transaction } from '../database/transaction';

/** The ids of the sessions that used a free workout. Deleting a session does not remove its id. */
export const freeWorkoutsDocument = defineDocument('freeWorkoutsUsed', z.array(idSchema), []);

export async function countFreeWorkouts(
  transaction: Transaction,
  savedSessions: Session[],
): Promise<void> {
  const countedIds = await transaction.read(freeWorkoutsDocument);
  const nextIds = addFreeWorkouts(countedIds, savedSessions);
  if (nextIds.length > countedIds.length) {
    transaction.write(freeWorkoutsDocument, nextIds);
  }
}
