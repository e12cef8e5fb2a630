import type { Movement } from '../movement/movement';
import type { MovementLibrary } from '../movement/movementLibrary';
import type { Improvement } from './movementSummary';
import { findRecords, type PersonalRecord } from './personalRecords';

export interface MovementImprovement extends Improvement {
  movementId: string;
}

/** A movement that set a record in a session. It counts once, however many kinds it set. */
export interface RecordResult {
  movement: Movement;
  /** The most significant kind. */
  record: PersonalRecord;
}

/** Keeps the `improvements` that are records for their movement's load type. */
export function listRecordResults(
  improvements: readonly MovementImprovement[],
  library: MovementLibrary,
): RecordResult[] {
  return improvements.flatMap(({ movementId, entry, earlierBests }) => {
    const movement = library.get(movementId);
    const record = movement && findRecords(entry, earlierBests, movement.loadType)[0];
    return record ? { movement, record } : [];
  });
}
