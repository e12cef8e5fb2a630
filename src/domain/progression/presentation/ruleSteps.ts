import { clamp, range, uniq } from 'es-toolkit';
import { RAMP_PERCENTAGES, STALL_FAIL_STREAK } from '../constants';
import { getRepLimit } from '../prescription';
import type { ExercisePlan } from '../progression';

/** The sequence that a rule moves through, and the exercise's position in it. */
export interface RuleSteps {
  labels: string[];
  currentIndex: number;
  /** What follows the last step. */
  outcome: string;
  isOutcomeReached: boolean;
}

const MAX_STEP_COUNT = 6;

function getStallSteps(failStreak: number): RuleSteps {
  return {
    labels: range(STALL_FAIL_STREAK).map(index => `Miss ${index + 1}`),
    currentIndex: failStreak - 1,
    outcome: 'Reset',
    isOutcomeReached: failStreak === STALL_FAIL_STREAK,
  };
}

/** A long range keeps its ends and `currentReps`, with an ellipsis for each gap. */
function listRepLabels(repMin: number, currentReps: number, repMax: number): string[] {
  if (repMax - repMin < MAX_STEP_COUNT) {
    return range(repMin, repMax + 1).map(String);
  }
  return uniq([repMin, currentReps, repMax]).flatMap((reps, index, values) =>
    reps - (values[index - 1] ?? reps) > 1 ? ['…', String(reps)] : [String(reps)],
  );
}

function getRepSteps({ prescription, target }: ExercisePlan): RuleSteps | null {
  const { repMin, repMax, increment, unit, loadType } = prescription;
  const isRepsOnly = target.weight && getRepLimit(prescription, target.weight) > repMax;
  if (isRepsOnly || target.reason.code === 'weightLimit') {
    return null;
  }
  const isOutcomeReached = target.reason.code === 'weightAdded';
  const currentReps = isOutcomeReached ? repMax : clamp(target.reps, repMin, repMax);
  const labels = listRepLabels(repMin, currentReps, repMax);
  return {
    labels,
    currentIndex: labels.indexOf(String(currentReps)),
    outcome: loadType === 'assisted' ? 'Less assistance' : `+${increment} ${unit}`,
    isOutcomeReached,
  };
}

/** Returns null for an exercise whose target rises without a last step. */
export function getRuleSteps(plan: ExercisePlan): RuleSteps | null {
  const { rampStep } = plan.state;
  const { reason } = plan.target;
  if (rampStep !== null) {
    return {
      labels: Object.values(RAMP_PERCENTAGES).map(percentage => `${percentage}%`),
      currentIndex: rampStep - 1,
      outcome: 'Full target',
      isOutcomeReached: false,
    };
  }
  if (reason.code === 'failure') {
    return getStallSteps(reason.failStreak);
  }
  const isReset = reason.code === 'stallReset' || reason.code === 'stallRepReset';
  return isReset ? getStallSteps(STALL_FAIL_STREAK) : getRepSteps(plan);
}
