import type { LocalDate } from '../calendar/localDate';
import type { Milligrams } from '../weight/milligrams';
import type { MovementHistoryEntry } from './movementHistory';

export const RECENT_ENTRY_COUNT = 8;

/** The best value of each measure over a movement's sessions. */
export interface MovementBests {
  heaviestWeight: Milligrams;
  /** The lightest top set, which is the least assistance of an assisted movement. */
  lightestWeight: Milligrams;
  /** 0 when no set has an estimate. */
  oneRepMax: Milligrams;
  setVolume: Milligrams;
  mostReps: number;
}

export interface MovementSummary {
  sessionCount: number;
  firstDate: LocalDate;
  bests: MovementBests;
  /** The latest entries that have a counted set, oldest first. Never empty. */
  recentEntries: MovementHistoryEntry[];
}

/** A session result that improved on at least one of the movement's earlier bests. */
export interface Improvement {
  entry: MovementHistoryEntry;
  earlierBests: MovementBests;
}

/** Returns `bests` after `entry`. Null `bests` means that `entry` is the movement's first. */
export function updateBests(
  bests: MovementBests | null,
  entry: MovementHistoryEntry,
): MovementBests {
  return {
    heaviestWeight: Math.max(bests?.heaviestWeight ?? 0, entry.topWeight),
    lightestWeight: Math.min(bests?.lightestWeight ?? Infinity, entry.topWeight),
    oneRepMax: Math.max(bests?.oneRepMax ?? 0, entry.oneRepMax ?? 0),
    setVolume: Math.max(bests?.setVolume ?? 0, entry.bestSetVolume),
    mostReps: Math.max(bests?.mostReps ?? 0, entry.mostReps),
  };
}

function isImprovement(entry: MovementHistoryEntry, bests: MovementBests): boolean {
  return (
    entry.topWeight > bests.heaviestWeight ||
    entry.topWeight < bests.lightestWeight ||
    (entry.oneRepMax ?? 0) > bests.oneRepMax ||
    entry.bestSetVolume > bests.setVolume ||
    entry.mostReps > bests.mostReps
  );
}

/** Lists the only entries of `history` that can hold a record, whatever the load type. */
export function listImprovements(history: readonly MovementHistoryEntry[]): Improvement[] {
  const improvements: Improvement[] = [];
  let bests: MovementBests | null = null;
  for (const entry of history) {
    if (entry.setCount > 0 && (!bests || isImprovement(entry, bests))) {
      if (bests) {
        improvements.push({ entry, earlierBests: bests });
      }
      bests = updateBests(bests, entry);
    }
  }
  return improvements;
}

/** Summarizes a history that is ordered oldest first. Returns null when no set counts. */
export function summarizeMovement(history: MovementHistoryEntry[]): MovementSummary | null {
  const entries = history.filter(entry => entry.setCount > 0);
  const firstEntry = entries[0];
  if (!firstEntry) {
    return null;
  }
  return {
    sessionCount: entries.length,
    firstDate: firstEntry.date,
    bests: entries.reduce<MovementBests>(updateBests, updateBests(null, firstEntry)),
    recentEntries: entries.slice(-RECENT_ENTRY_COUNT),
  };
}
