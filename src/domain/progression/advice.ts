import { clamp } from 'es-toolkit';
import type { Exercise } from '../program/exercise';
import type { SessionExercise } from '../session/session';
import type { Weight } from '../weight/weight';
import { MIN_SUGGESTED_RANGE_WIDTH } from './constants';
import {
  compareWeights,
  findBaseWeight,
  getLowestReps,
  listEvaluatedSets,
  listSetsAtOrAbove,
  type EvaluatedSet,
} from './evaluatedSets';
import { findExclusion } from './getNextState';
import { buildTargetOverride } from './overrides';
import { getRepLimit } from './prescription';
import { describeLoad, formatRepRange } from './presentation/formatTarget';
import type { Prescription, RepRange } from './progression';

/** An offer to follow what was lifted in a session that the engine did not follow. */
export interface ProgressionAdvice {
  message: string;
  actionLabel: string;
  weight: Weight;
  reps: number;
  /** Null keeps the exercise's rep range. */
  repRange: RepRange | null;
}

function buildLightDayAdvice(sets: EvaluatedSet[], prescription: Prescription): ProgressionAdvice {
  const weight = findBaseWeight(sets, null, prescription);
  const lowestReps = getLowestReps(listSetsAtOrAbove(sets, weight, prescription));
  return {
    message: 'You went lighter than planned, so your target stays where it was.',
    actionLabel: `Continue from ${describeLoad(weight, prescription)}`,
    weight,
    reps: clamp(lowestReps, prescription.repMin, getRepLimit(prescription, weight)),
    repRange: null,
  };
}

function buildRepRangeAdvice(sets: EvaluatedSet[], prescription: Prescription): ProgressionAdvice {
  const weight = findBaseWeight(sets, null, prescription);
  const repMin = getLowestReps(sets);
  const repMax = clamp(
    repMin + MIN_SUGGESTED_RANGE_WIDTH,
    Math.max(...sets.map(set => set.reps)),
    prescription.repMax,
  );
  const load = describeLoad(weight, prescription);
  return {
    message: `Your heavier sets were below ${formatRepRange(prescription)}, so your target did not follow them.`,
    actionLabel: `Switch to ${formatRepRange({ ...prescription, repMin, repMax })} at ${load}`,
    weight,
    reps: repMin,
    repRange: { repMin, repMax },
  };
}

/** Returns advice after a light day or mostly heavy sets below the rep range; otherwise null. */
export function getProgressionAdvice(
  performed: Pick<SessionExercise, 'plan' | 'sets' | 'isJustToday'>,
): ProgressionAdvice | null {
  const { plan } = performed;
  const workingWeight = plan?.state.workingWeight;
  if (!workingWeight) {
    return null;
  }
  const { prescription } = plan;
  const sets = listEvaluatedSets(performed.sets, prescription);
  const exclusion = findExclusion(plan, sets, performed.isJustToday);
  if (exclusion) {
    return exclusion === 'lightDay' ? buildLightDayAdvice(sets, prescription) : null;
  }
  const heavySets = sets.filter(
    ({ weight, reps }) =>
      reps > 0 &&
      reps < prescription.repMin &&
      compareWeights(weight, workingWeight, prescription) > 0,
  );
  return heavySets.length > sets.length / 2 ? buildRepRangeAdvice(heavySets, prescription) : null;
}

/** Returns `exercise` after the lifter accepted `advice` at the timestamp `now`. */
export function applyAdvice(exercise: Exercise, advice: ProgressionAdvice, now: number): Exercise {
  const override = buildTargetOverride(advice, advice.repRange ?? exercise, now);
  return { ...exercise, ...advice.repRange, override };
}
