import Decimal from 'decimal.js';
import { formatReps } from '../../session/formatSet';
import { formatWeight } from '../../weight/formatWeight';
import type { Weight } from '../../weight/weight';
import { RAMP_PERCENTAGES } from '../constants';
import type { ExercisePlan } from '../progression';
import type { Baseline } from '../reason';
import { isSameWeight, toWeight } from '../weightSteps';
import { describeLoad, formatTargetSet } from './formatTarget';

export const UNCHANGED_TARGET_TEXT = 'Same again';

/** A ramp weight that rounds further below its percentage than this is named by weight. */
const MAX_ROUNDING_PERCENTAGE = 5;

/** Names the new weight, since rounding into another unit adds an amount that no rule awarded. */
function describeConvertedChange(
  baseline: Baseline,
  weight: Weight,
  { target, prescription }: ExercisePlan,
): string {
  const { loadType } = prescription;
  const load = describeLoad(weight, prescription);
  if (target.reason.code === 'weightAdded') {
    return loadType === 'assisted' ? 'less assistance' : `move up to ${load}`;
  }
  const addedReps = target.reps - baseline.reps;
  return addedReps > 0 ? `+${formatReps(addedReps, loadType)} at ${load}` : `stay at ${load}`;
}

/** Describes the actual difference from `baseline` to the plan's target: `+2.5 kg`, `+1 rep`. */
export function describeChange(baseline: Baseline, plan: ExercisePlan): string {
  const { target, prescription } = plan;
  const { loadType, unit } = prescription;
  const isWeightUnchanged = isSameWeight(target.weight, baseline.weight);
  const addedReps = target.reps - baseline.reps;
  if (isWeightUnchanged && addedReps > 0) {
    return `+${formatReps(addedReps, loadType)}`;
  }
  if (isWeightUnchanged && addedReps === 0) {
    const isNewWeight = 'isNewWeight' in target.reason && target.reason.isNewWeight;
    return isNewWeight ? `aim for ${formatTargetSet(target, prescription)}` : UNCHANGED_TARGET_TEXT;
  }
  if (target.weight && baseline.weight.unit !== unit) {
    return describeConvertedChange(baseline, target.weight, plan);
  }
  if (target.reason.code === 'weightAdded' && target.weight) {
    const difference = Decimal.sub(target.weight.value, baseline.weight.value).abs();
    const amount = formatWeight(toWeight(difference, unit));
    return loadType === 'assisted' ? `${amount} less assistance` : `+${amount}`;
  }
  return `aim for ${formatTargetSet(target, prescription)}`;
}

/** Describes a ramp target as `80%`, or by its reps or weight where the percentage is inexact. */
export function describeRampTarget({ state, target, prescription }: ExercisePlan): string {
  const { workingWeight, rampStep } = state;
  if (!target.weight || !workingWeight || !rampStep || isSameWeight(target.weight, workingWeight)) {
    return formatReps(target.reps, prescription.loadType);
  }
  const percentage = RAMP_PERCENTAGES[rampStep];
  const actualPercentage = Decimal.div(target.weight.value, workingWeight.value).times(100);
  const isAccurate =
    actualPercentage.lte(percentage) && actualPercentage.gte(percentage - MAX_ROUNDING_PERCENTAGE);
  return isAccurate ? `${percentage}%` : describeLoad(target.weight, prescription);
}
