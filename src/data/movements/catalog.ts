import { getDefaultLoadType } from '../../domain/movement/equipment';
import type { Movement, MuscleGroup } from '../../domain/movement/movement';
import type { MovementPattern } from '../../domain/movement/movementPattern';
import { ARMS_FAMILIES } from './arms';
import { BACK_FAMILIES } from './back';
import { CHEST_FAMILIES } from './chest';
import { CORE_FAMILIES } from './core';
import { LEGS_FAMILIES } from './legs';
import type { MovementFamily } from './movementFamily';
import { SHOULDERS_FAMILIES } from './shoulders';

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
    ...listMovements('chest', CHEST_FAMILIES),
    ...listMovements('back', BACK_FAMILIES),
    ...listMovements('shoulders', SHOULDERS_FAMILIES),
    ...listMovements('arms', ARMS_FAMILIES),
    ...listMovements('legs', LEGS_FAMILIES),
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
