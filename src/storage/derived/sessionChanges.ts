import { difference } from 'es-toolkit';
import type { LocalMonth } from '../../domain/calendar/localDate';
import type { Session } from '../../domain/session/session';
import { filterKeySuffixes } from '../database/document';
import type { Transaction } from '../database/transaction';
import { collections } from '../records/collections';

/** An edited session appears in `removed` as it was and in `added` as it is. */
export interface SessionChanges {
  months: LocalMonth[];
  removed: Session[];
  added: Session[];
}

/** Compares each session key that `transaction` wrote with its committed value. */
export async function findSessionChanges(transaction: Transaction): Promise<SessionChanges> {
  const months = filterKeySuffixes(transaction.listWrittenKeys(), collections.sessions.name);
  const changes: SessionChanges = { months, removed: [], added: [] };
  for (const month of months) {
    const document = collections.sessions.getDocument(month);
    const before = await transaction.readCommitted(document);
    const after = await transaction.read(document);
    changes.removed.push(...difference(before.records, after.records));
    changes.added.push(...difference(after.records, before.records));
  }
  return changes;
}
