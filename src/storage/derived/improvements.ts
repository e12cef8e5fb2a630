import { groupBy, isEqual } from 'es-toolkit';
import { z } from 'zod';
import { getMonth, type LocalMonth } from '../../domain/calendar/localDate';
import { compareSessions } from '../../domain/session/session';
import type { MovementHistoryEntry } from '../../domain/statistics/movementHistory';
import { listImprovements } from '../../domain/statistics/movementSummary';
import type { MovementImprovement } from '../../domain/statistics/recordResults';
import { defineDocument, type StoredDocument } from '../database/document';
import type { Transaction } from '../database/transaction';

export const IMPROVEMENTS_GROUP = 'improvements';

const improvementsSchema = z.custom<MovementImprovement[]>(Array.isArray);

/** The improvements of `month`, oldest first. They give its records without any movement history. */
export function getImprovementsDocument(month: LocalMonth): StoredDocument<MovementImprovement[]> {
  return {
    ...defineDocument(`${IMPROVEMENTS_GROUP}:${month}`, improvementsSchema, []),
    isDerived: true,
  };
}

function compareImprovements(a: MovementImprovement, b: MovementImprovement): number {
  return compareSessions(a.entry, b.entry) || (a.movementId < b.movementId ? -1 : 1);
}

/**
 * Rewrites the improvements of the movements in `histories`. A change moves the bests that every
 * later session is compared with, so it also reaches the months after `changedMonths`.
 */
export async function updateImprovements(
  transaction: Transaction,
  histories: ReadonlyMap<string, MovementHistoryEntry[]>,
  changedMonths: readonly LocalMonth[],
): Promise<void> {
  const [firstMonth] = [...changedMonths].sort();
  if (!firstMonth) {
    return;
  }
  const firstDate = `${firstMonth}-01`;
  const affectedMonths = new Set(changedMonths);
  const improvements: MovementImprovement[] = [];
  histories.forEach((history, movementId) => {
    history
      .filter(entry => entry.date >= firstDate)
      .forEach(entry => affectedMonths.add(getMonth(entry.date)));
    listImprovements(history)
      .filter(({ entry }) => entry.date >= firstDate)
      .forEach(improvement => improvements.push({ movementId, ...improvement }));
  });

  const improvementsByMonth = groupBy(improvements, ({ entry }) => getMonth(entry.date));
  for (const month of affectedMonths) {
    const document = getImprovementsDocument(month);
    const previous = await transaction.read(document);
    const next = previous
      .filter(({ movementId }) => !histories.has(movementId))
      .concat(improvementsByMonth[month] ?? [])
      .sort(compareImprovements);
    if (!isEqual(previous, next)) {
      transaction.write(document, next);
    }
  }
}
