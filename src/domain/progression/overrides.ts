import { toLocalDate } from '../calendar/localDate';
import type { TargetOverride } from '../program/exercise';
import type { ExercisePlan, RepRange, Target } from './progression';

/** Builds the override that sets a target at the timestamp `now`, under the current rep range. */
export function buildTargetOverride(
  { weight, reps }: Pick<Target, 'weight' | 'reps'>,
  { repMin, repMax }: RepRange,
  now: number,
): TargetOverride {
  return { weight, reps, repRange: { repMin, repMax }, date: toLocalDate(now), createdAt: now };
}

/** Builds the override that ends a comeback ramp and restores the full target. */
export function buildSkipRampOverride(
  { state, prescription }: ExercisePlan,
  now: number,
): TargetOverride {
  const target = { weight: state.workingWeight, reps: state.targetReps };
  return buildTargetOverride(target, prescription, now);
}
