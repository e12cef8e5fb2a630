import { RAMP_PERCENTAGES } from './constants';
import type { ExercisePlan, ExerciseState, Prescription, Target } from './progression';
import { isSameWeight, reduceWeight } from './weightSteps';

function getTarget(prescription: Prescription, state: ExerciseState): Target {
  const { workingWeight, targetReps, rampStep, reason } = state;
  if (workingWeight === null || rampStep === null) {
    return { weight: workingWeight, reps: targetReps, reason };
  }
  const percentage = RAMP_PERCENTAGES[rampStep];
  const weight = reduceWeight(workingWeight, percentage, prescription);
  const scaledReps = Math.max(1, Math.floor((targetReps * percentage) / 100));
  const isRampReason = reason.code === 'comeback' || reason.code === 'secondSessionBack';
  return {
    weight,
    reps: isSameWeight(weight, workingWeight) ? scaledReps : targetReps,
    reason: isRampReason ? reason : { code: 'rampInProgress' },
  };
}

/** Builds the plan for `state`, whose working weight must be in the prescription's unit. */
export function buildPlan(prescription: Prescription, state: ExerciseState): ExercisePlan {
  return { prescription, state, target: getTarget(prescription, state) };
}
