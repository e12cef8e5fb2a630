import { getDefaultLoadType } from '../../domain/movement/equipment';
import type { Movement, MuscleGroup } from '../../domain/movement/movement';
import type { MovementPattern } from '../../domain/movement/movementPattern';
import { BICEPS_FAMILIES } from './arms/biceps';
import { FOREARM_FAMILIES } from './arms/forearms';
import { TRICEPS_FAMILIES } from './arms/triceps';
import { LAT_FAMILIES } from './back/lats';
import { LOWER_BACK_FAMILIES } from './back/lowerBack';
import { TRAP_FAMILIES } from './back/traps';
import { UPPER_BACK_FAMILIES } from './back/upperBack';
import { CHEST_FLY_FAMILIES } from './chest/flyes';
import { CHEST_PRESS_FAMILIES } from './chest/presses';
import { CORE_FAMILIES } from './core';
import { ADDUCTOR_FAMILIES } from './legs/adductors';
import { CALF_FAMILIES } from './legs/calves';
import { GLUTE_FAMILIES } from './legs/glutes';
import { HAMSTRING_FAMILIES } from './legs/hamstrings';
import { LUNGE_FAMILIES } from './legs/lunges';
import { OLYMPIC_LIFT_FAMILIES } from './legs/olympicLifts';
import { QUAD_FAMILIES } from './legs/quads';
import { SQUAT_FAMILIES } from './legs/squats';
import type { MovementFamily } from './movementFamily';
import { DELT_RAISE_FAMILIES } from './shoulders/deltRaises';
import { OVERHEAD_PRESS_FAMILIES } from './shoulders/overheadPresses';

export interface CatalogMovement extends Movement {
  pattern: MovementPattern;
  aliases: string[];
}

function listMovements(muscleGroup: MuscleGroup, families: MovementFamily[]): CatalogMovement[] {
  return families.flatMap(({ pattern, primaryMuscles, secondaryMuscles, variants }) =>
    variants.map(({ id, name, equipment, loadType, cue, aliases = [] }) => ({
      id,
      name,
      aliases,
      pattern,
      muscleGroup,
      primaryMuscles,
      secondaryMuscles,
      equipment,
      loadType: loadType ?? getDefaultLoadType(equipment),
      cue,
      note: '',
      isCustom: false,
      isArchived: false,
    })),
  );
}

/** The built-in movements by id. Within a family, the more common movements come first. */
export const MOVEMENT_CATALOG: ReadonlyMap<string, CatalogMovement> = new Map(
  [
    ...listMovements('chest', [...CHEST_PRESS_FAMILIES, ...CHEST_FLY_FAMILIES]),
    ...listMovements('back', [
      ...UPPER_BACK_FAMILIES,
      ...LAT_FAMILIES,
      ...TRAP_FAMILIES,
      ...LOWER_BACK_FAMILIES,
    ]),
    ...listMovements('shoulders', [...OVERHEAD_PRESS_FAMILIES, ...DELT_RAISE_FAMILIES]),
    ...listMovements('arms', [...BICEPS_FAMILIES, ...TRICEPS_FAMILIES, ...FOREARM_FAMILIES]),
    ...listMovements('legs', [
      ...SQUAT_FAMILIES,
      ...LUNGE_FAMILIES,
      ...QUAD_FAMILIES,
      ...HAMSTRING_FAMILIES,
      ...GLUTE_FAMILIES,
      ...ADDUCTOR_FAMILIES,
      ...CALF_FAMILIES,
      ...OLYMPIC_LIFT_FAMILIES,
    ]),
    ...listMovements('core', CORE_FAMILIES),
  ].map(movement => [movement.id, movement]),
);

export function getCatalogMovement(movementId: string): CatalogMovement {
  const movement = MOVEMENT_CATALOG.get(movementId);
  if (!movement) {
    throw new Error(`movementId must be in the catalog; received ${movementId}`);
  }
  return movement;
}
