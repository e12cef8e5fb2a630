import type { MovementHistoryEntry } from '../../domain/statistics/movementHistory';
import type { StoredDocument } from '../database/document';

export const MOVEMENT_HISTORY_GROUP = 'movementHistory';

/** An entry without its field names, which would double the stored size. */
type Row = [
  id: string,
  date: string,
  startedAt: number,
  exerciseIds: string[],
  setCount: number,
  totalReps: number,
  mostReps: number,
  topWeight: number,
  topReps: number,
  oneRepMax: number | null,
  bestSetVolume: number,
  volume: number,
];

const ROW_LENGTH: Row['length'] = 12;

function serializeEntry(entry: MovementHistoryEntry): Row {
  return [
    entry.id,
    entry.date,
    entry.startedAt,
    entry.exerciseIds,
    entry.setCount,
    entry.totalReps,
    entry.mostReps,
    entry.topWeight,
    entry.topReps,
    entry.oneRepMax,
    entry.bestSetVolume,
    entry.volume,
  ];
}

function parseEntry(row: Row): MovementHistoryEntry {
  if (row.length !== ROW_LENGTH) {
    throw new Error(`row.length must be ${ROW_LENGTH}; received ${row.length}`);
  }
  return {
    id: row[0],
    date: row[1],
    startedAt: row[2],
    exerciseIds: row[3],
    setCount: row[4],
    totalReps: row[5],
    mostReps: row[6],
    topWeight: row[7],
    topReps: row[8],
    oneRepMax: row[9],
    bestSetVolume: row[10],
    volume: row[11],
  };
}

/** One entry for each completed session of the movement, oldest first. */
export function getMovementHistoryDocument(
  movementId: string,
): StoredDocument<MovementHistoryEntry[]> {
  return {
    key: `${MOVEMENT_HISTORY_GROUP}:${movementId}`,
    defaultValue: [],
    isDerived: true,
    parse: rows => (rows as Row[]).map(parseEntry),
    serialize: entries => entries.map(serializeEntry),
  };
}
