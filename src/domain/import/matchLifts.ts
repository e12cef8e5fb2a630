import { groupBy, median, sumBy } from 'es-toolkit';
import { matchMovementName } from '../movement/matchMovementName';
import type { LoadType, Movement, MovementDefinition } from '../movement/movement';
import type { MovementLibrary } from '../movement/movementLibrary';
import { getSetWeight } from '../statistics/setMeasures';
import { toMilligrams } from '../weight/milligrams';
import type { ImportedExercise, ImportedWorkout } from './importedHistory';
import {
  findCategoryMuscleGroup,
  findNamedEquipment,
  isAssistedName,
  isWeightedName,
  translateLiftName,
} from './liftNames';

/** Few lifters routinely add this much to a bodyweight lift, and few weigh less. */
const MIN_TOTAL_WEIGHT = toMilligrams({ value: '40', unit: 'kg' });

/** A lift as the file names it, and the movement that its sets will belong to. */
export interface LiftMatch extends Pick<ImportedExercise, 'liftKey' | 'name' | 'isTimed'> {
  setCount: number;
  /** Null creates a custom movement from `definition`. */
  movementId: string | null;
  definition: MovementDefinition;
}

/** One movement's history cannot mix seconds with reps. */
export function isCompatibleMovement(
  { isTimed }: Pick<LiftMatch, 'isTimed'>,
  { loadType }: Movement,
): boolean {
  return isTimed === (loadType === 'timed');
}

/** Finds the movement that `name` denotes, as written or translated to English. */
export function matchLiftName(name: string, library: MovementLibrary): Movement | undefined {
  return matchMovementName(name, library) ?? matchMovementName(translateLiftName(name), library);
}

function inferLoadType({ name, isTimed }: ImportedExercise, hasWeight: boolean): LoadType {
  if (isTimed) {
    return 'timed';
  }
  if (isAssistedName(name)) {
    return 'assisted';
  }
  return hasWeight ? 'external' : 'bodyweight';
}

/** Returns whether the weights of a bodyweight lift seem to include the lifter's own. */
function includesBodyWeight(name: string, occurrences: ImportedExercise[]): boolean {
  const weights = occurrences.flatMap(({ sets }) => sets.map(getSetWeight));
  return !isWeightedName(name) && !weights.includes(0) && median(weights) >= MIN_TOTAL_WEIGHT;
}

/** Names the measure of `lift` when `movement` uses another, so that they cannot share a history. */
function findConflictingMeasure(
  lift: ImportedExercise,
  occurrences: ImportedExercise[],
  movement: Movement,
): string | null {
  if (!isCompatibleMovement(lift, movement)) {
    return lift.isTimed ? 'Timed' : 'Reps';
  }
  const liftsBodyWeight = movement.loadType === 'bodyweight' && movement.equipment !== 'band';
  return liftsBodyWeight && includesBodyWeight(lift.name, occurrences) ? 'Total Weight' : null;
}

function matchLift(
  lift: ImportedExercise,
  occurrences: ImportedExercise[],
  library: MovementLibrary,
): LiftMatch {
  const { liftKey, name, isTimed, category } = lift;
  const nameMatch = matchLiftName(name, library);
  const measure = nameMatch && findConflictingMeasure(lift, occurrences, nameMatch);
  const customName = measure ? `${name} (${measure})` : name;
  const movement = measure
    ? [...library.values()].find(
        other =>
          [name, customName].includes(other.name) &&
          !findConflictingMeasure(lift, occurrences, other),
      )
    : nameMatch;
  const hasWeight = occurrences.some(({ sets }) => sets.some(set => set.weight !== null));
  return {
    liftKey,
    name,
    isTimed,
    setCount: sumBy(occurrences, ({ sets }) => sets.length),
    movementId: movement?.id ?? null,
    definition: {
      name: customName,
      muscleGroup: nameMatch?.muscleGroup ?? findCategoryMuscleGroup(category),
      primaryMuscles: [],
      secondaryMuscles: [],
      equipment:
        findNamedEquipment(name) ?? nameMatch?.equipment ?? (hasWeight ? 'machine' : 'bodyweight'),
      loadType: inferLoadType(lift, hasWeight),
      cue: '',
    },
  };
}

/**
 * Matches each lift of `workouts` against `library`, most sets first. `earlierMovementIds`, keyed by
 * lift, repeats the choices of earlier imports.
 */
export function matchLifts(
  workouts: ImportedWorkout[],
  library: MovementLibrary,
  earlierMovementIds: Record<string, string> = {},
): LiftMatch[] {
  const exercises = workouts.flatMap(workout => workout.exercises);
  return Object.values(groupBy(exercises, exercise => exercise.liftKey))
    .flatMap(occurrences => (occurrences[0] ? matchLift(occurrences[0], occurrences, library) : []))
    .map(lift => {
      const movement = library.get(earlierMovementIds[lift.liftKey] ?? '');
      return movement && isCompatibleMovement(lift, movement)
        ? { ...lift, movementId: movement.id }
        : lift;
    })
    .sort((a, b) => b.setCount - a.setCount);
}
