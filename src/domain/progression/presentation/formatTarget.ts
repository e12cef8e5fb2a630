import type { LoadType } from '../../movement/movement';
import { formatLoad, formatReps, formatSet } from '../../session/formatSet';
import type { Weight } from '../../weight/weight';
import type { ExercisePlan, Prescription, Target } from '../progression';
import { isSameWeight } from '../weightSteps';

/** Formats `3 × 8`, or `3 × 45 s` for a timed movement. */
export function formatSetsAndReps(setCount: number, reps: number, loadType: LoadType): string {
  return `${setCount} × ${loadType === 'timed' ? formatReps(reps, loadType) : reps}`;
}

/** Formats `8–12 reps`, `5 reps` or `30–60 s`. */
export function formatRepRange({
  repMin,
  repMax,
  loadType,
}: Pick<Prescription, 'repMin' | 'repMax' | 'loadType'>): string {
  const upperBound = formatReps(repMax, loadType);
  return repMin === repMax ? upperBound : `${repMin}–${upperBound}`;
}

/** Formats a load for a sentence, in which no load reads `bodyweight`. */
export function describeLoad(weight: Weight | null, { loadType, unit }: Prescription): string {
  return formatLoad(weight, loadType, unit) ?? 'bodyweight';
}

/** Formats one set of a target: `62.5 kg × 8`. */
export function formatTargetSet(
  { weight, reps }: Pick<Target, 'weight' | 'reps'>,
  { loadType, unit }: Prescription,
): string {
  return formatSet({ weight, reps, seconds: null }, loadType, unit);
}

/** Formats `3 × 8 · 62.5 kg`, `3 × 12`, `3 × 8 · +10 kg`, `3 × 8 · −30 kg` or `3 × 45 s`. */
export function formatTarget({ prescription, target }: ExercisePlan): string {
  const { setCount, loadType, unit } = prescription;
  const setsAndReps = formatSetsAndReps(setCount, target.reps, loadType);
  const load = formatLoad(target.weight, loadType, unit);
  return load === null ? setsAndReps : `${setsAndReps} · ${load}`;
}

/** Formats the part of `previous` that `next` changed, `55 kg` or `3 × 8`; null when none did. */
export function formatPreviousTarget(previous: ExercisePlan, next: ExercisePlan): string | null {
  const { target, prescription } = previous;
  if (target.weight && !isSameWeight(target.weight, next.target.weight)) {
    return describeLoad(target.weight, next.prescription);
  }
  return target.reps === next.target.reps
    ? null
    : formatSetsAndReps(prescription.setCount, target.reps, prescription.loadType);
}
