import { groupBy, sumBy } from 'es-toolkit';
import { matchMovementName } from '../movement/matchMovementName';
import type { LoadType, Movement, MovementDefinition } from '../movement/movement';
import type { MovementLibrary } from '../movement/movementLibrary';
import type { ImportedExercise, ImportedWorkout } from './importedHistory';
import {
  findCategoryMuscleGroup,
  findNamedEquipment,
  isAssistedName,
  translateLiftName,
} from './liftNames';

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

function matchLift(
  lift: ImportedExercise,
  occurrences: ImportedExercise[],
  library: MovementLibrary,
): LiftMatch {
  const { liftKey, name, isTimed, category } = lift;
  const nameMatch = matchLiftName(name, library);
  const hasConflict = nameMatch !== undefined && !isCompatibleMovement(lift, nameMatch);
  const customName = hasConflict ? `${name} (${isTimed ? 'Timed' : 'Reps'})` : name;
  const movement = hasConflict
    ? [...library.values()].find(
        other => [name, customName].includes(other.name) && isCompatibleMovement(lift, other),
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
      equipment: findNamedEquipment(name) ?? (hasWeight ? 'machine' : 'bodyweight'),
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
