import { formatReps } from '../session/formatSet';
import { getRepLimit } from './prescription';
import type { Prescription, Target } from './progression';
import { isWeightRequired } from './weightSteps';

export type TargetValues = Pick<Target, 'weight' | 'reps'>;

function getRepsError({ weight, reps }: TargetValues, prescription: Prescription): string | null {
  const { loadType, unit } = prescription;
  const repLimit = getRepLimit(prescription, weight ?? { value: '0', unit });
  if (reps > repLimit) {
    return `This exercise’s range ends at ${formatReps(repLimit, loadType)}.`;
  }
  return reps < 1 ? `Aim for at least ${formatReps(1, loadType)}.` : null;
}

/** Validates a target that the lifter entered. Each field holds its message, or null. */
export function getTargetErrors(
  values: TargetValues,
  prescription: Prescription,
): Record<keyof TargetValues, string | null> {
  return {
    weight: !values.weight && isWeightRequired(prescription.loadType) ? 'Enter a weight.' : null,
    reps: getRepsError(values, prescription),
  };
}
