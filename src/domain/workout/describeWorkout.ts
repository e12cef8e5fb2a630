import { formatCount } from '../../utils/formatNumber';
import { formatTarget } from '../progression/presentation/formatTarget';
import { formatSet } from '../session/formatSet';
import type { SessionExercise, SetKind, SetLog } from '../session/session';
import { isMainSet } from '../session/setInput';
import type { WeightUnit } from '../weight/weight';
import type { ActiveWorkout, WorkoutSet } from './activeWorkout';
import { listRemainingSets } from './setOrder';

const SET_NOUNS: Record<SetKind, string> = {
  working: 'Set',
  added: 'Set',
  warmup: 'Warm-up',
  drop: 'Drop set',
};

/** Returns the exercise's own unit, or `defaultUnit` when it has no target. */
export function getExerciseUnit({ plan }: SessionExercise, defaultUnit: WeightUnit): WeightUnit {
  return plan?.prescription.unit ?? defaultUnit;
}

/** Main sets, warm-ups and drop sets are numbered separately. */
function filterSameSeries(sets: readonly SetLog[], { kind }: SetLog): SetLog[] {
  return sets.filter(set => SET_NOUNS[set.kind] === SET_NOUNS[kind]);
}

export function getSetNumber({ exercise, set }: WorkoutSet): number {
  return filterSameSeries(exercise.sets, set).indexOf(set) + 1;
}

/** Formats `Set 2`, `Warm-up 1` or `Drop set 1`. */
export function formatSetName(entry: WorkoutSet): string {
  return `${SET_NOUNS[entry.set.kind]} ${getSetNumber(entry)}`;
}

/** Finds the set in `lastSets` that has the name of `entry`. */
export function findMatchingSet(
  entry: WorkoutSet,
  lastSets: readonly SetLog[],
): SetLog | undefined {
  return filterSameSeries(lastSets, entry.set)[getSetNumber(entry) - 1];
}

/** Formats the target, `3 × 8 · 62.5 kg`, or the set count of an exercise without one. */
export function describeExercise({ plan, sets }: SessionExercise): string {
  return plan ? formatTarget(plan) : formatCount(sets.filter(isMainSet).length, 'set');
}

/** Counts the sets other than warm-ups. */
export function countSets({ sets }: SessionExercise): { doneCount: number; totalCount: number } {
  const countedSets = sets.filter(set => set.kind !== 'warmup');
  return { doneCount: countedSets.filter(set => set.done).length, totalCount: countedSets.length };
}

/** Formats `3 × 8 · 35 kg · 2 of 3 done`. */
export function describeProgress(exercise: SessionExercise, isSkipped: boolean): string {
  const { doneCount, totalCount } = countSets(exercise);
  const status = isSkipped ? 'Skipped' : describeExercise(exercise);
  return doneCount > 0 ? `${status} · ${doneCount} of ${totalCount} done` : status;
}

/** Formats `Bench Press · 62.5 kg × 8`, or the workout's name when no set remains. */
export function describeNextSet(workout: ActiveWorkout, defaultUnit: WeightUnit): string {
  const [nextSet] = listRemainingSets(workout);
  if (!nextSet) {
    return workout.session.name;
  }
  const { exercise, set } = nextSet;
  const unit = getExerciseUnit(exercise, defaultUnit);
  return `${exercise.name} · ${formatSet(set, exercise.loadType, unit)}`;
}
