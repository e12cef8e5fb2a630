import { formatCount } from '../../../utils/formatNumber';
import { formatReps } from '../../session/formatSet';
import {
  COMEBACK_DAY_COUNT,
  EFFORT_GATE_RPE,
  MAX_RPE_FOR_INCREASE,
  RAMP_PERCENTAGES,
  SECONDS_INCREMENT,
  STALL_FAIL_STREAK,
  STALL_PERCENTAGE,
  WEIGHT_TOLERANCE_PERCENTAGE,
} from '../constants';
import type { ExercisePlan } from '../progression';
import type { Reason, SuccessReason } from '../reason';
import { isSameWeight, isWeightRequired } from '../weightSteps';
import { describeLoad, formatRepRange, formatTargetSet } from './formatTarget';

export interface ReasonExplanation {
  /** Such as `Double progression · 8–12 reps`. */
  ruleName: string;
  /** One or two sentences. */
  explanation: string;
}

/** Any other code belongs to the exercise's regular progression. */
const RULE_NAMES: Partial<Record<Reason['code'], string>> = {
  firstSession: 'First session',
  startingWeight: 'First session',
  seededFromTopSet: 'From your history',
  seededFromEstimate: 'From your history',
  override: 'Your own target',
  comeback: 'Comeback ramp',
  secondSessionBack: 'Comeback ramp',
  rampInProgress: 'Comeback ramp',
  rampCompleted: 'Comeback ramp',
  noWorkingSets: 'Session not counted',
  justToday: 'Session not counted',
  lightDay: 'Session not counted',
  stallReset: 'Stall reset',
  stallRepReset: 'Stall reset',
  effortGate: 'Effort gate',
};

function explainRamp({ state, target, prescription }: ExercisePlan): string {
  const fullTarget = formatTargetSet(
    { weight: state.workingWeight, reps: state.targetReps },
    prescription,
  );
  if (prescription.loadType === 'assisted') {
    return `Two sessions with extra assistance lead back to ${fullTarget}.`;
  }
  const scaledMeasure = isSameWeight(target.weight, state.workingWeight)
    ? 'target, rounded down'
    : 'weight, as near as your equipment allows';
  return `Two sessions at ${RAMP_PERCENTAGES[1]}% and ${RAMP_PERCENTAGES[2]}% of your ${scaledMeasure}, lead back to ${fullTarget}.`;
}

function explainSuccess(reason: SuccessReason, { prescription, target }: ExercisePlan): string {
  const { loadType } = prescription;
  const isAssisted = loadType === 'assisted';
  const result = `Every set reached ${formatReps(reason.lowestReps, loadType)}`;
  switch (reason.code) {
    case 'weightAdded': {
      const effort = reason.highestRpe === null ? '' : ` at RPE ${MAX_RPE_FOR_INCREASE} or less`;
      const change = isAssisted ? 'the assistance goes down' : 'the weight goes up';
      const restart =
        target.reps < reason.lowestReps ? ` and reps start again at ${target.reps}` : '';
      return `${result}${effort}, so ${change}${restart}.`;
    }
    case 'repAdded':
      return loadType === 'timed'
        ? `${result}. Holding the target on every set adds ${SECONDS_INCREMENT} s to it.`
        : `${result}. The target climbs one rep a session, up to the top of the range.`;
    case 'effortGate':
      return `${result}, but the hardest was RPE ${reason.highestRpe}. At ${EFFORT_GATE_RPE} or more the effort gate holds the weight.`;
    case 'highEffort':
      return `${result}, but the hardest was RPE ${reason.highestRpe}. The same sets at RPE ${MAX_RPE_FOR_INCREASE} or less earn the increase.`;
    case 'loadSuggested':
      return `${result}, so you have outgrown the range. Keep going with bodyweight, or add some weight and start again at ${prescription.repMin}.`;
    case 'weightLimit':
      return isAssisted
        ? `${result} with no assistance left to remove. You are ready for the unassisted exercise.`
        : `${result} at the heaviest weight that Ironsage can set.`;
  }
}

function getExplanation(plan: ExercisePlan): string {
  const { prescription, target } = plan;
  const { loadType } = prescription;
  const { reason } = target;
  const targetReps = formatReps(target.reps, loadType);
  switch (reason.code) {
    case 'firstSession':
      return isWeightRequired(loadType)
        ? `Pick a weight that lets you do ${targetReps} with two or three to spare. Your next target builds on it.`
        : `Aim for ${targetReps} on each set. Your next target builds on how it goes.`;
    case 'startingWeight':
      return 'This is the starting weight in your plan. Your next target builds on what you lift.';
    case 'seededFromTopSet':
      return 'You have done this exercise before, so it starts from the top set of your latest session.';
    case 'seededFromEstimate':
      return `Your latest top set was outside this rep range. The weight is what your estimated 1RM predicts for ${targetReps}, rounded down to one you can load.`;
    case 'override':
      return 'You chose this target yourself. Progression carries on from it after your next session.';
    case 'repRangeChanged':
      return `You changed the range to ${formatRepRange(prescription)}, and the target stays inside it.`;
    case 'comeback':
      return `You last did this exercise ${formatCount(reason.dayCount, 'day')} ago. ${explainRamp(plan)}`;
    case 'secondSessionBack':
    case 'rampInProgress':
      return `You are easing in after a break of ${COMEBACK_DAY_COUNT} days or more. ${explainRamp(plan)}`;
    case 'rampCompleted':
      return 'Both comeback sessions are done, so you are back at your target from before the break.';
    case 'noWorkingSets':
      return 'No planned set was logged. Warm-up, drop and added sets never move a target.';
    case 'justToday':
      return 'You marked the last session “Just today”, so it did not move your target.';
    case 'lightDay':
      return `Every set was more than ${WEIGHT_TOLERANCE_PERCENTAGE}% easier than planned. A light day is neither a miss nor progress.`;
    case 'failure':
      return `A set fell short of ${formatReps(reason.requiredReps, loadType)}, so the target stays. That is miss ${reason.failStreak} of the ${STALL_FAIL_STREAK} that lead to a reset.`;
    case 'stallReset':
      return loadType === 'assisted'
        ? `You missed the target ${STALL_FAIL_STREAK} times, so the assistance goes up and you build back from there.`
        : `You missed the target ${STALL_FAIL_STREAK} times. The weight drops to ${STALL_PERCENTAGE}%, as near as your equipment allows, so you can build back up.`;
    case 'stallRepReset':
      return `You missed the target ${STALL_FAIL_STREAK} times and the weight cannot go lower. Reps build back up from your lowest set.`;
    case 'partial':
      return `${reason.completedSetCount} of ${formatCount(reason.setCount, 'planned set')} reached ${formatReps(reason.baseline.reps, loadType)} at ${describeLoad(reason.baseline.weight, prescription)}. The target moves up once every set does.`;
    default:
      return explainSuccess(reason, plan);
  }
}

/** Names and explains the rule behind the plan's target, for the reason sheet. */
export function explainReason(plan: ExercisePlan): ReasonExplanation {
  const { prescription, target } = plan;
  const regularRuleName =
    prescription.loadType === 'timed'
      ? 'Timed progression'
      : `Double progression · ${formatRepRange(prescription)}`;
  return {
    ruleName: RULE_NAMES[target.reason.code] ?? regularRuleName,
    explanation: getExplanation(plan),
  };
}
