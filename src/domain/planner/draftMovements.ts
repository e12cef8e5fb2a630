import { matchMovementName } from '../movement/matchMovementName';
import type { Equipment, Movement, MovementDefinition } from '../movement/movement';
import { EQUIPMENT_LABELS, LOAD_TYPE_LABELS } from '../movement/movementLabels';
import type { MovementLibrary } from '../movement/movementLibrary';
import type { DraftExercise } from './planDraft';

/** Equipment that a model may name for the same movement: a lat pulldown is a cable machine. */
const EQUIVALENT_EQUIPMENT: Partial<Record<Equipment, Equipment>> = {
  machine: 'cable',
  cable: 'machine',
  barbell: 'specialtyBar',
  specialtyBar: 'barbell',
};

/** Qualifies a name that already denotes a different movement: `Deadlift (Bands)`. */
function getCustomName(exercise: DraftExercise, library: MovementLibrary): string {
  const { movementName, equipment, loadType } = exercise;
  const existingMovement = matchMovementName(movementName, library);
  if (!existingMovement) {
    return movementName;
  }
  const isSameEquipment = existingMovement.equipment === equipment;
  return `${movementName} (${isSameEquipment ? LOAD_TYPE_LABELS[loadType] : EQUIPMENT_LABELS[equipment]})`;
}

/** Finds the movement that `exercise` names. One that counts seconds never matches one that counts reps. */
export function findDraftMovement(
  exercise: DraftExercise,
  library: MovementLibrary,
  plannedMovements: readonly Movement[],
): Movement | undefined {
  const { movementName, equipment, loadType } = exercise;
  const candidates = [
    plannedMovements.find(
      ({ name, equipment: used }) => name === movementName && used === equipment,
    ),
    matchMovementName(movementName, library, equipment),
    matchMovementName(movementName, library, EQUIVALENT_EQUIPMENT[equipment] ?? equipment),
    matchMovementName(getCustomName(exercise, library), library, equipment),
  ];
  return candidates.find(
    movement => movement && (movement.loadType === 'timed') === (loadType === 'timed'),
  );
}

export function defineDraftMovement(
  exercise: DraftExercise,
  library: MovementLibrary,
): MovementDefinition {
  return {
    name: getCustomName(exercise, library),
    muscleGroup: exercise.muscleGroup,
    primaryMuscles: [],
    secondaryMuscles: [],
    equipment: exercise.equipment,
    loadType: exercise.loadType,
    cue: '',
  };
}
