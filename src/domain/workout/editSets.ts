import Decimal from 'decimal.js';
import { partition } from 'es-toolkit';
import { toWeight } from '../progression/weightSteps';
import type { SessionExercise, SetKind, SetLog } from '../session/session';
import { getIncrement, isMainSet, toSetAmount, type SetAmounts } from '../session/setInput';
import type { Weight } from '../weight/weight';
import { findSet, updateSets, type ActiveWorkout } from './activeWorkout';
import { focusExercise } from './logSet';
import { advanceExercise } from './setOrder';
import { cancelSetTimers } from './timers';

export interface NewSet {
  id: string;
  kind: Exclude<SetKind, 'working'>;
  /** Replaces the values that are derived from the exercise's other sets. */
  values?: SetAmounts;
}

const DEFAULT_REPS = 10;
const WARMUP_FRACTION = 0.5;
const DROP_FRACTION = 0.8;

/** Returns an easier load in whole increments: less weight, or more assistance. */
function scaleWeight(weight: Weight, fraction: number, exercise: SessionExercise): Weight {
  const increment = getIncrement(exercise, weight.unit);
  const value =
    exercise.loadType === 'assisted'
      ? Decimal.mul(weight.value, 2 - fraction).toNearest(increment, Decimal.ROUND_UP)
      : Decimal.mul(weight.value, fraction).toNearest(increment, Decimal.ROUND_DOWN);
  const minWeight = Decimal.min(exercise.plan?.prescription.minWeight ?? 0, weight.value);
  return toWeight(Decimal.max(value, minWeight), weight.unit);
}

function deriveValues(exercise: SessionExercise, kind: NewSet['kind']): SetAmounts {
  const mainSets = exercise.sets.filter(isMainSet);
  const lastSet = exercise.sets.at(-1);
  const source = { warmup: mainSets[0], added: mainSets.at(-1), drop: lastSet }[kind] ?? lastSet;
  if (!source) {
    const target = exercise.plan?.target;
    const amount = toSetAmount(target?.reps ?? DEFAULT_REPS, exercise.loadType);
    return { weight: target?.weight ?? null, ...amount };
  }
  const { weight, reps, seconds } = source;
  if (kind === 'added' || !weight) {
    return { weight, reps, seconds };
  }
  const fraction = kind === 'warmup' ? WARMUP_FRACTION : DROP_FRACTION;
  return { weight: scaleWeight(weight, fraction, exercise), reps, seconds };
}

export function insertSet(exercise: SessionExercise, { id, kind, values }: NewSet): SetLog[] {
  const { sets, plan } = exercise;
  // A set that takes the position of a removed working set is evaluated like it.
  const workingSetCount = sets.filter(set => set.kind === 'working').length;
  const isWorking = kind === 'added' && workingSetCount < (plan?.prescription.setCount ?? Infinity);
  const newSet: SetLog = {
    ...(values ?? deriveValues(exercise, kind)),
    id,
    kind: isWorking ? 'working' : kind,
    rpe: null,
    done: false,
  };
  const [warmups, otherSets] = partition(sets, set => set.kind === 'warmup');
  return kind === 'warmup' ? [...warmups, newSet, ...otherSets] : [...sets, newSet];
}

/** Adds sets to the exercise `id`: warm-ups before its other sets, and the rest after them. */
export function addSets(workout: ActiveWorkout, id: string, newSets: NewSet[]): ActiveWorkout {
  return newSets.reduce(
    (result, newSet) => updateSets(result, id, exercise => insertSet(exercise, newSet)),
    focusExercise(workout, id),
  );
}

export function removeSet(workout: ActiveWorkout, setId: string): ActiveWorkout {
  const entry = findSet(workout.session, setId);
  if (!entry) {
    return workout;
  }
  const result = updateSets(cancelSetTimers(workout, setId), entry.exercise.id, ({ sets }) =>
    sets.filter(set => set.id !== setId),
  );
  return entry.set.done ? result : advanceExercise(result);
}
