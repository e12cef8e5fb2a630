import { clamp } from 'es-toolkit';
import { toMilligrams } from '../weight/milligrams';
import type { Weight } from '../weight/weight';
import {
  EFFORT_GATE_RPE,
  MAX_RPE_FOR_INCREASE,
  SECONDS_INCREMENT,
  STALL_FAIL_STREAK,
  STALL_PERCENTAGE,
} from './constants';
import {
  compareWeights,
  compareWithTolerance,
  findBaseWeight,
  getLowestReps,
  listSetsAtOrAbove,
  type EvaluatedSet,
} from './evaluatedSets';
import { getRepLimit } from './prescription';
import type { ExerciseState, Prescription } from './progression';
import type { Baseline, SuccessReason } from './reason';
import { increaseWeight, isSameWeight, reduceWeight } from './weightSteps';

type Outcome = Omit<ExerciseState, 'lastDone' | 'rampStep'>;

interface Evaluation {
  state: ExerciseState;
  sets: EvaluatedSet[];
  prescription: Prescription;
  baseline: Baseline;
  isNewWeight: boolean;
}

function isFailure({ sets, prescription, baseline }: Evaluation, targetWeight: Weight): boolean {
  return (
    prescription.loadType !== 'timed' &&
    sets.some(
      set =>
        set.reps < baseline.reps &&
        compareWithTolerance(set.weight, targetWeight, prescription) <= 0,
    )
  );
}

function applyFailure(evaluation: Evaluation, targetWeight: Weight): Outcome {
  const { state, sets, prescription } = evaluation;
  const { targetReps } = state;
  const baseline = { weight: targetWeight, reps: targetReps };
  const failStreak = state.failStreak + 1;
  if (failStreak < STALL_FAIL_STREAK) {
    return {
      workingWeight: targetWeight,
      targetReps,
      failStreak,
      reason: { code: 'failure', baseline, requiredReps: evaluation.baseline.reps, failStreak },
    };
  }
  const workingWeight = reduceWeight(targetWeight, STALL_PERCENTAGE, prescription);
  const isWeightReduced = !isSameWeight(workingWeight, targetWeight);
  return {
    workingWeight,
    targetReps: isWeightReduced ? targetReps : clamp(getLowestReps(sets), 1, targetReps),
    failStreak: 0,
    reason: { code: isWeightReduced ? 'stallReset' : 'stallRepReset', baseline },
  };
}

function applyPartial(evaluation: Evaluation, completedSetCount: number): Outcome {
  const { state, baseline, isNewWeight } = evaluation;
  const { setCount } = evaluation.prescription;
  return {
    workingWeight: baseline.weight,
    targetReps: baseline.reps,
    failStreak: isNewWeight ? 0 : state.failStreak,
    reason: { code: 'partial', baseline, isNewWeight, setCount, completedSetCount },
  };
}

function classifySuccess(
  { sets, prescription, baseline: { weight } }: Evaluation,
  highestRpe: number,
): SuccessReason['code'] {
  if (prescription.loadType === 'timed') {
    return 'repAdded';
  }
  if (highestRpe >= EFFORT_GATE_RPE) {
    return 'effortGate';
  }
  if (getLowestReps(sets) < prescription.repMax) {
    return 'repAdded';
  }
  if (prescription.loadType === 'bodyweight' && toMilligrams(weight) === 0) {
    return 'loadSuggested';
  }
  if (isSameWeight(increaseWeight(weight, prescription), weight)) {
    return 'weightLimit';
  }
  return highestRpe > MAX_RPE_FOR_INCREASE ? 'highEffort' : 'weightAdded';
}

function applySuccess(evaluation: Evaluation): Outcome {
  const { sets, prescription, baseline, isNewWeight } = evaluation;
  const ratings = sets.flatMap(set => set.rpe ?? []);
  const highestRpe = ratings.length > 0 ? Math.max(...ratings) : null;
  const reason: SuccessReason = {
    code: classifySuccess(evaluation, highestRpe ?? 0),
    baseline,
    isNewWeight,
    setCount: sets.length,
    lowestReps: getLowestReps(sets),
    highestRpe,
  };
  if (reason.code === 'weightAdded') {
    const workingWeight = increaseWeight(baseline.weight, prescription);
    return { workingWeight, targetReps: prescription.repMin, failStreak: 0, reason };
  }
  const repStep = prescription.loadType === 'timed' ? SECONDS_INCREMENT : 1;
  const targetReps = Math.min(baseline.reps + repStep, getRepLimit(prescription, baseline.weight));
  return { workingWeight: baseline.weight, targetReps, failStreak: 0, reason };
}

/** Applies the first matching rule of failure, partial, add weight and add a rep to `sets`. */
export function applyProgressionRules(
  state: ExerciseState,
  sets: EvaluatedSet[],
  prescription: Prescription,
): Outcome {
  const targetWeight = state.workingWeight;
  const weight = findBaseWeight(sets, targetWeight, prescription);
  const isRestart = !targetWeight || compareWeights(weight, targetWeight, prescription) > 0;
  const reps = isRestart ? prescription.repMin : state.targetReps;
  const isNewWeight = !isSameWeight(weight, targetWeight);
  const evaluation = { state, sets, prescription, baseline: { weight, reps }, isNewWeight };

  if (targetWeight && isFailure(evaluation, targetWeight)) {
    return applyFailure(evaluation, targetWeight);
  }
  const completedSets = listSetsAtOrAbove(sets, weight, prescription).filter(
    set => set.reps >= reps,
  );
  return completedSets.length < prescription.setCount
    ? applyPartial(evaluation, completedSets.length)
    : applySuccess(evaluation);
}
