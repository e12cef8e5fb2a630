import { groupBy, mapValues } from 'es-toolkit';
import type { LogRecords } from '../src/domain/export/backup';
import { buildImportRecords } from '../src/domain/import/buildImportRecords';
import { findPrevailingUnit } from '../src/domain/import/findPrevailingUnit';
import type { ImportedHistory, SkippedRow } from '../src/domain/import/importedHistory';
import { matchLifts } from '../src/domain/import/matchLifts';
import { buildMovementLibrary, type MovementLibrary } from '../src/domain/movement/movementLibrary';
import { DEFAULT_PREFERENCES, type Preferences } from '../src/domain/preferences/preferences';
import { compareSessions, type Session } from '../src/domain/session/session';
import {
  buildHistoryEntries,
  type MovementHistoryEntry,
} from '../src/domain/statistics/movementHistory';

/** A log file as the app would hold it after an import or a restore. */
export interface TrainingLog extends Pick<LogRecords, 'programs' | 'exercises' | 'food' | 'water'> {
  source: string;
  /** When a backup was exported, or a CSV last modified. */
  exportedAt: number;
  preferences: Preferences;
  library: MovementLibrary;
  /** The completed sessions, oldest first. */
  sessions: Session[];
  skippedRows: SkippedRow[];
  /** Guesses and ignored options, which can affect the result of any query. */
  warnings: string[];
}

/** Returns a generator of ids that are the same on every run and sort in creation order. */
export function createIdGenerator(): () => string {
  let idCount = 0;
  return () => String(idCount++).padStart(8, '0');
}

export function buildBackupLog(records: LogRecords, exportedAt: number): TrainingLog {
  return {
    ...records,
    source: 'Ironsage backup',
    exportedAt,
    preferences: records.preferences[0] ?? DEFAULT_PREFERENCES,
    library: buildMovementLibrary(records.movements),
    sessions: records.sessions.filter(({ status }) => status === 'completed').sort(compareSessions),
    skippedRows: [],
    warnings: [],
  };
}

export function buildCsvLog(
  history: ImportedHistory,
  exportedAt: number,
  warnings: string[],
): TrainingLog {
  const { source, workouts, skippedRows } = history;
  const library = buildMovementLibrary([]);
  const { sessions, movements } = buildImportRecords(workouts, {
    lifts: matchLifts(workouts, library),
    library,
    importId: source,
    createId: createIdGenerator(),
  });
  return {
    source: `${source} CSV`,
    exportedAt,
    preferences: { ...DEFAULT_PREFERENCES, units: findPrevailingUnit(workouts) },
    library: buildMovementLibrary(movements),
    sessions,
    skippedRows,
    warnings,
    programs: [],
    exercises: [],
    food: [],
    water: [],
  };
}

/** Builds each movement's history, in the order of `sessions`, keyed by movement id. */
export function buildHistories(sessions: Session[]): Record<string, MovementHistoryEntry[]> {
  const entries = sessions.flatMap(session => [...buildHistoryEntries(session)]);
  return mapValues(
    groupBy(entries, ([movementId]) => movementId),
    group => group.map(([, entry]) => entry),
  );
}
