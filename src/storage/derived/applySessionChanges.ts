import { getMonth, type LocalMonth } from '../../domain/calendar/localDate';
import { compareSessions, type Session } from '../../domain/session/session';
import {
  buildHistoryEntries,
  type MovementHistoryEntry,
} from '../../domain/statistics/movementHistory';
import { summarizeMovement } from '../../domain/statistics/movementSummary';
import { buildSessionDigest, type SessionDigest } from '../../domain/statistics/sessionDigest';
import { RECENT_MONTH_COUNT, type TrainingSummary } from '../../domain/statistics/trainingSummary';
import type { Transaction } from '../database/transaction';
import { collections } from '../records/collections';
import { readRecords } from '../records/readRecords';
import { updateImprovements } from './improvements';
import { getMovementHistoryDocument } from './movementHistoryDocument';
import type { SessionChanges } from './sessionChanges';

function isCompleted(session: Session): boolean {
  return session.status === 'completed';
}

async function readOrderedSessions(
  transaction: Transaction,
  month: LocalMonth,
): Promise<Session[]> {
  return [...(await readRecords(transaction, collections.sessions, month))].sort(compareSessions);
}

/** Returns the new history entries of every movement that `changes` touches, by movement id. */
function groupNewEntries({ removed, added }: SessionChanges): Map<string, MovementHistoryEntry[]> {
  const entriesByMovement = new Map<string, MovementHistoryEntry[]>();
  for (const { movementId } of removed.flatMap(session => session.exercises)) {
    entriesByMovement.set(movementId, []);
  }
  for (const session of added.filter(isCompleted)) {
    buildHistoryEntries(session).forEach((entry, movementId) => {
      const entries = entriesByMovement.get(movementId) ?? [];
      entries.push(entry);
      entriesByMovement.set(movementId, entries);
    });
  }
  return entriesByMovement;
}

async function updateMovements(
  transaction: Transaction,
  summary: TrainingSummary,
  changes: SessionChanges,
): Promise<TrainingSummary['movements']> {
  const removedIds = new Set(changes.removed.map(session => session.id));
  const movements = { ...summary.movements };
  const histories = new Map<string, MovementHistoryEntry[]>();
  for (const [movementId, newEntries] of groupNewEntries(changes)) {
    const document = getMovementHistoryDocument(movementId);
    const history = (await transaction.read(document))
      .filter(entry => !removedIds.has(entry.id))
      .concat(newEntries)
      .sort(compareSessions);
    transaction.write(document, history);
    histories.set(movementId, history);
    const movementSummary = summarizeMovement(history);
    if (movementSummary) {
      movements[movementId] = movementSummary;
    } else {
      delete movements[movementId];
    }
  }
  await updateImprovements(transaction, histories, changes.months);
  return movements;
}

async function updateWorkoutDates(
  transaction: Transaction,
  summary: TrainingSummary,
  changedMonths: LocalMonth[],
): Promise<TrainingSummary['workoutDatesByMonth']> {
  const datesByMonth = { ...summary.workoutDatesByMonth };
  for (const month of changedMonths) {
    const sessions = await readOrderedSessions(transaction, month);
    if (sessions.length > 0) {
      datesByMonth[month] = sessions.filter(isCompleted).map(session => session.date);
    } else {
      delete datesByMonth[month];
    }
  }
  return datesByMonth;
}

/** Writes the changed movement histories and returns `summary` with its session fields updated. */
export async function applySessionChanges(
  transaction: Transaction,
  summary: TrainingSummary,
  changes: SessionChanges,
): Promise<TrainingSummary> {
  const movements = await updateMovements(transaction, summary, changes);
  const workoutDatesByMonth = await updateWorkoutDates(transaction, summary, changes.months);

  const recentSessions: SessionDigest[] = [];
  for (const month of Object.keys(workoutDatesByMonth).sort().slice(-RECENT_MONTH_COUNT)) {
    const digests = summary.recentSessions.filter(digest => getMonth(digest.date) === month);
    const isCurrent = digests.length > 0 && !changes.months.includes(month);
    recentSessions.push(
      ...(isCurrent
        ? digests
        : (await readOrderedSessions(transaction, month)).map(buildSessionDigest)),
    );
  }
  return { ...summary, movements, workoutDatesByMonth, recentSessions };
}
