import { groupBy } from 'es-toolkit';
import type { LoadType } from '../movement/movement';
import type { Session, SessionExercise, SessionReference, SetLog } from '../session/session';
import type { Milligrams } from '../weight/milligrams';
import {
  estimateOneRepMax,
  getRepsOrSeconds,
  getSetVolume,
  getSetWeight,
  isCountedSet,
} from './setMeasures';

/**
 * One movement's result in one completed session, whose id is `id`. Reps are seconds when the
 * movement is timed.
 */
export interface MovementHistoryEntry extends SessionReference {
  /** The plan entries that the session progressed with this movement. */
  exerciseIds: string[];
  /** Sets other than warm-ups. With 0, every measure below is empty. */
  setCount: number;
  totalReps: number;
  mostReps: number;
  /** The heaviest set; the least assisted or the longest for those load types. */
  topWeight: Milligrams;
  topReps: number;
  oneRepMax: Milligrams | null;
  bestSetVolume: Milligrams;
  volume: Milligrams;
}

/** Returns a positive number when `a` ranks above `b` as a top set. */
export function compareTopSets(a: SetLog, b: SetLog, loadType: LoadType): number {
  const weightDifference = getSetWeight(a) - getSetWeight(b);
  const repDifference = getRepsOrSeconds(a) - getRepsOrSeconds(b);
  if (loadType === 'timed') {
    return repDifference || weightDifference;
  }
  return (loadType === 'assisted' ? -weightDifference : weightDifference) || repDifference;
}

function buildEntry(session: SessionReference, exercises: SessionExercise[]): MovementHistoryEntry {
  const entry: MovementHistoryEntry = {
    id: session.id,
    date: session.date,
    startedAt: session.startedAt,
    exerciseIds: exercises.flatMap(exercise => exercise.exerciseId ?? []),
    setCount: 0,
    totalReps: 0,
    mostReps: 0,
    topWeight: 0,
    topReps: 0,
    oneRepMax: null,
    bestSetVolume: 0,
    volume: 0,
  };
  let topSet: SetLog | undefined;
  for (const { loadType, sets } of exercises) {
    for (const set of sets.filter(isCountedSet)) {
      const weight = getSetWeight(set);
      const reps = getRepsOrSeconds(set);
      const volume = getSetVolume(set, loadType);
      const oneRepMax = loadType === 'external' ? estimateOneRepMax(weight, set.reps) : null;
      entry.setCount += 1;
      entry.totalReps += reps;
      entry.mostReps = Math.max(entry.mostReps, reps);
      entry.volume += volume;
      entry.bestSetVolume = Math.max(entry.bestSetVolume, volume);
      if (oneRepMax !== null) {
        entry.oneRepMax = Math.max(entry.oneRepMax ?? 0, oneRepMax);
      }
      if (!topSet || compareTopSets(set, topSet, loadType) > 0) {
        topSet = set;
        entry.topWeight = weight;
        entry.topReps = reps;
      }
    }
  }
  return entry;
}

export function hasDoneSet(exercise: SessionExercise): boolean {
  return exercise.sets.some(set => set.done);
}

/** Builds one history entry for each movement that has a done set, keyed by movement id. */
export function buildHistoryEntries(
  session: SessionReference & Pick<Session, 'exercises'>,
): Map<string, MovementHistoryEntry> {
  const groups = groupBy(session.exercises.filter(hasDoneSet), exercise => exercise.movementId);
  return new Map(
    Object.entries(groups).map(([movementId, exercises]) => [
      movementId,
      buildEntry(session, exercises),
    ]),
  );
}
