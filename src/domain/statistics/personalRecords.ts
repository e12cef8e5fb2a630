import type { LoadType } from '../movement/movement';
import { formatReps, formatSet } from '../session/formatSet';
import { toDisplayWeight } from '../weight/convertWeight';
import { formatEstimate, formatMilligrams, formatVolume } from '../weight/formatWeight';
import type { Milligrams } from '../weight/milligrams';
import type { WeightUnit } from '../weight/weight';
import type { MovementHistoryEntry } from './movementHistory';
import { listImprovements, updateBests, type MovementBests } from './movementSummary';

export type RecordKind =
  'heaviestWeight' | 'oneRepMax' | 'setVolume' | 'mostReps' | 'leastAssistance' | 'longestTime';

export interface PersonalRecord {
  kind: RecordKind;
  /** Reps for `mostReps`, seconds for `longestTime`, and otherwise milligrams. */
  value: number;
  /** The session result that set the record. */
  entry: MovementHistoryEntry;
}

export const RECORD_LABELS: Record<RecordKind, string> = {
  heaviestWeight: 'Heaviest weight',
  oneRepMax: 'Best estimated 1RM',
  setVolume: 'Best set volume',
  mostReps: 'Most reps',
  leastAssistance: 'Least assistance',
  longestTime: 'Longest time',
};

/** The records that each load type keeps, most significant first. */
const RECORD_KINDS: Record<LoadType, RecordKind[]> = {
  external: ['heaviestWeight', 'oneRepMax', 'setVolume'],
  bodyweight: ['heaviestWeight', 'mostReps'],
  assisted: ['leastAssistance'],
  timed: ['longestTime'],
};

const BEST_KEYS: Record<RecordKind, keyof MovementBests> = {
  heaviestWeight: 'heaviestWeight',
  oneRepMax: 'oneRepMax',
  setVolume: 'setVolume',
  mostReps: 'mostReps',
  leastAssistance: 'lightestWeight',
  longestTime: 'mostReps',
};

/** One load written in two units, such as 35 lb and 15.88 kg, differs by up to this mass. */
const CONVERSION_ERROR: Milligrams = 10_000;

function getTolerance(kind: RecordKind, entry: MovementHistoryEntry): number {
  if (kind === 'mostReps' || kind === 'longestTime') {
    return 0;
  }
  return kind === 'setVolume' ? CONVERSION_ERROR * entry.mostReps : CONVERSION_ERROR;
}

/** Lists the records that `entry` sets. Null `earlierBests` is a first session, which sets none. */
export function findRecords(
  entry: MovementHistoryEntry,
  earlierBests: MovementBests | null,
  loadType: LoadType,
): PersonalRecord[] {
  if (!earlierBests || entry.totalReps === 0) {
    return [];
  }
  const bests = updateBests(earlierBests, entry);
  return RECORD_KINDS[loadType]
    .filter(kind => {
      const improvement = Math.abs(bests[BEST_KEYS[kind]] - earlierBests[BEST_KEYS[kind]]);
      return improvement > getTolerance(kind, entry);
    })
    .map(kind => ({ kind, value: bests[BEST_KEYS[kind]], entry }));
}

/** Lists every record set over a movement's `history`. Both are ordered oldest first. */
export function listRecords(history: MovementHistoryEntry[], loadType: LoadType): PersonalRecord[] {
  return listImprovements(history).flatMap(({ entry, earlierBests }) =>
    findRecords(entry, earlierBests, loadType),
  );
}

/** Lists the latest of `records` for each kind. `firstEntry` holds a kind that was never beaten. */
export function listCurrentRecords(
  firstEntry: MovementHistoryEntry,
  records: readonly PersonalRecord[],
  loadType: LoadType,
): PersonalRecord[] {
  const baseline = updateBests(null, firstEntry);
  return RECORD_KINDS[loadType]
    .map(
      kind =>
        records.filter(record => record.kind === kind).at(-1) ?? {
          kind,
          value: baseline[BEST_KEYS[kind]],
          entry: firstEntry,
        },
    )
    .filter(({ kind, value }) => value > 0 || kind === 'leastAssistance');
}

/** Formats a record's measure: `62.5 kg`, `1,250 kg`, `15 reps` or `75 s`. */
export function formatRecordValue(
  { kind, value }: Pick<PersonalRecord, 'kind' | 'value'>,
  unit: WeightUnit,
): string {
  switch (kind) {
    case 'mostReps':
      return formatReps(value, 'bodyweight');
    case 'longestTime':
      return formatReps(value, 'timed');
    case 'setVolume':
      return formatVolume(value, unit);
    case 'oneRepMax':
      return formatEstimate(value, unit);
    default:
      return formatMilligrams(value, unit);
  }
}

/** Formats the top set of `entry`: `62.5 kg × 8`. */
export function formatTopSet(
  entry: MovementHistoryEntry,
  loadType: LoadType,
  unit: WeightUnit,
): string {
  const weight = toDisplayWeight(entry.topWeight, unit);
  return formatSet({ weight, reps: entry.topReps, seconds: null }, loadType, unit);
}
