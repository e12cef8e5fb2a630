import type { Movement } from '../movement/movement';
import { formatReason } from '../progression/presentation/formatReason';
import { formatLoad } from '../session/formatSet';
import type { SessionExercise } from '../session/session';
import { getMaxAmount, isMainSet, isWeightMissing } from '../session/setInput';
import type { WeightUnit } from '../weight/weight';
import type { ActiveWorkout, WorkoutSet } from '../workout/activeWorkout';
import {
  describeExercise,
  formatSetName,
  getExerciseUnit,
  getSetNumber,
} from '../workout/describeWorkout';
import { listRemainingSets } from '../workout/setOrder';
import { getPlannedWorkoutId } from './plannedIds';
import { getSessionHeader } from './sessionHeader';
import type { ExerciseSnapshot, SetSnapshot, WorkoutSnapshot } from './snapshots';

function buildSetSnapshot(entry: WorkoutSet, unit: WeightUnit): SetSnapshot {
  const { exercise, set } = entry;
  const name = formatSetName(entry);
  return {
    ...set,
    title: isMainSet(set) ? `${name} of ${exercise.sets.filter(isMainSet).length}` : name,
    number: getSetNumber(entry),
    load: formatLoad(set.weight, exercise.loadType, unit),
    isWeightMissing: isWeightMissing(set, exercise.loadType),
  };
}

export function buildExerciseSnapshot(
  exercise: SessionExercise,
  movements: ReadonlyMap<string, Movement>,
  defaultUnit: WeightUnit,
): ExerciseSnapshot {
  const { id, pairId, name, restSec, plan } = exercise;
  const unit = getExerciseUnit(exercise, defaultUnit);
  return {
    id,
    pairId,
    name,
    muscleGroup: movements.get(exercise.movementId)?.muscleGroup ?? null,
    target: describeExercise(exercise),
    reason: plan && formatReason(plan),
    restSec,
    maxAmount: getMaxAmount(exercise.loadType),
    sets: exercise.sets.map(set => buildSetSnapshot({ exercise, set }, unit)),
    sessionExercise: JSON.stringify({ ...exercise, note: '' }),
  };
}

/** `buildExercise` is a parameter so that a caller can memoize it between sets. */
export function buildWorkoutSnapshot(
  workout: ActiveWorkout,
  buildExercise: (exercise: SessionExercise) => ExerciseSnapshot,
): WorkoutSnapshot {
  const { session, setTimestamps, rest } = workout;
  return {
    id: session.id,
    plannedId: getPlannedWorkoutId(session),
    name: session.name,
    date: session.date,
    startedAt: session.startedAt,
    exercises: session.exercises.map(exercise => buildExercise(exercise)),
    queue: listRemainingSets(workout).map(({ set, restSec }) => ({ setId: set.id, restSec })),
    setTimestamps,
    rest,
    sessionHeader: JSON.stringify(getSessionHeader(session)),
  };
}
