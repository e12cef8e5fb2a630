import type { LoadType } from '../movement/movement';
import type { SetLog } from '../session/session';
import { toMilligrams, type Milligrams } from '../weight/milligrams';

const MAX_ESTIMATED_REPS = 12;

/** Returns whether statistics count `set`: it is done, is not a warm-up and is not a missed lift. */
export function isCountedSet(set: SetLog): boolean {
  return set.done && set.kind !== 'warmup' && getRepsOrSeconds(set) > 0;
}

export function getSetWeight(set: Pick<SetLog, 'weight'>): Milligrams {
  return set.weight ? toMilligrams(set.weight) : 0;
}

/** Returns the seconds of a timed set, and otherwise its reps. */
export function getRepsOrSeconds(set: Pick<SetLog, 'reps' | 'seconds'>): number {
  return set.seconds ?? set.reps;
}

/** Returns weight × reps. Assistance is not volume. */
export function getSetVolume(set: SetLog, loadType: LoadType): Milligrams {
  return loadType === 'assisted' ? 0 : getSetWeight(set) * set.reps;
}

/** Applies the Epley formula for 2–12 reps. A single is its own estimate; above 12 there is none. */
export function estimateOneRepMax(weight: Milligrams, reps: number): Milligrams | null {
  if (reps < 1 || reps > MAX_ESTIMATED_REPS) {
    return null;
  }
  return reps === 1 ? weight : Math.round((weight * (30 + reps)) / 30);
}
