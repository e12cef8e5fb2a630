import { clamp, median } from 'es-toolkit';
import type { Movement } from '../../movement/movement';
import type { Preferences } from '../../preferences/preferences';
import { getDefaultExerciseSettings } from '../../program/exerciseDefaults';
import { EXERCISE_LIMITS } from '../../program/exerciseValidation';
import type { OutlineExercise } from '../../program/programOutline';
import type { SessionExercise, SetLog } from '../../session/session';
import { compareTopSets } from '../../statistics/movementHistory';
import { getRepsOrSeconds, getSetWeight, isCountedSet } from '../../statistics/setMeasures';

/** Double progression needs room between the ends of a range. */
const MIN_RANGE_WIDTH = { reps: 2, seconds: 15 };
/** A plan prescribes every set at the top weight, and many exports do not mark their warm-ups. */
const MIN_TOP_WEIGHT_SHARE = 0.85;
/** A pyramid has one set near its top weight, which alone would be far less work. */
const MIN_PYRAMID_SET_COUNT = 2;

export type PlanPreferences = Pick<Preferences, 'goal' | 'units'>;

/** Omits drop sets, and timed work that is too long to be a set of a lift. */
function listWorkingSets({ sets }: SessionExercise): SetLog[] {
  return sets.filter(
    set =>
      isCountedSet(set) && set.kind !== 'drop' && (set.seconds ?? 0) <= EXERCISE_LIMITS.seconds.max,
  );
}

export function hasWorkingSet(exercise: SessionExercise): boolean {
  return listWorkingSets(exercise).length > 0;
}

/** Lists the reps of the sets at the top weight, most first. */
function listTopWeightReps(exercise: SessionExercise): number[] {
  const sets = listWorkingSets(exercise).sort((a, b) => compareTopSets(b, a, exercise.loadType));
  const topWeight = sets[0] && getSetWeight(sets[0]);
  return sets.filter(set => getSetWeight(set) === topWeight).map(getRepsOrSeconds);
}

function countPlannedSets(exercise: SessionExercise): number {
  const weights = listWorkingSets(exercise).map(getSetWeight);
  const topWeight = exercise.loadType === 'external' ? weights.reduce((a, b) => Math.max(a, b)) : 0;
  const heavySetCount = weights.filter(weight => weight >= topWeight * MIN_TOP_WEIGHT_SHARE).length;
  return Math.max(heavySetCount, Math.min(weights.length, MIN_PYRAMID_SET_COUNT));
}

/** Derives the sets, rep range and rest of `movement` from `results`, which each have a working set. */
export function buildHistoryExercise(
  movement: Movement,
  results: SessionExercise[],
  { goal, units }: PlanPreferences,
): OutlineExercise {
  const clampTo = (limit: keyof typeof EXERCISE_LIMITS, value: number): number =>
    clamp(Math.round(value), EXERCISE_LIMITS[limit].min, EXERCISE_LIMITS[limit].max);
  const measure = movement.loadType === 'timed' ? 'seconds' : 'reps';
  const repsByResult = results.map(listTopWeightReps);
  const repMin = Math.floor(median(repsByResult.map(reps => reps.at(-1) ?? 0)));
  const repMax = Math.ceil(median(repsByResult.map(reps => reps[0] ?? 0)));
  return {
    ...getDefaultExerciseSettings(movement, goal, units),
    movementId: movement.id,
    setCount: clampTo('setCount', median(results.map(countPlannedSets))),
    repMin: clampTo(measure, repMin),
    repMax: clampTo(measure, Math.max(repMax, repMin + MIN_RANGE_WIDTH[measure])),
    restSec: clampTo('restSec', median(results.map(result => result.restSec))),
  };
}
