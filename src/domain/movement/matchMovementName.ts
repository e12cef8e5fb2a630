import { memoize, once } from 'es-toolkit';
import { MOVEMENT_CATALOG, type CatalogMovement } from '../../data/movements/catalog';
import type { Equipment, Movement } from './movement';
import type { MovementLibrary } from './movementLibrary';
import { buildNameKey } from './nameTokens';

/** The word that states the equipment in a name, as in "Bench Press (Barbell)". */
const EQUIPMENT_QUALIFIERS: Record<Equipment, string> = {
  barbell: 'barbell',
  specialtyBar: 'bar',
  dumbbell: 'dumbbell',
  machine: 'machine',
  cable: 'cable',
  kettlebell: 'kettlebell',
  band: 'band',
  pullUpBar: 'bodyweight',
  bodyweight: 'bodyweight',
};

const getCustomNameKey = memoize(buildNameKey);

function listNameKeys(movement: CatalogMovement): string[] {
  const qualifiers = ['', EQUIPMENT_QUALIFIERS[movement.equipment]];
  if (movement.loadType === 'bodyweight' || movement.loadType === 'timed') {
    qualifiers.push('weighted');
  }
  return [movement.name, ...movement.aliases].flatMap(name =>
    qualifiers.map(qualifier => buildNameKey(`${name} ${qualifier}`)),
  );
}

const getCatalogIdsByKey = once(
  () =>
    new Map(
      [...MOVEMENT_CATALOG.values()].flatMap(movement =>
        listNameKeys(movement).map(key => [key, movement.id] as const),
      ),
    ),
);

function findByName(name: string, library: MovementLibrary): Movement | undefined {
  const key = buildNameKey(name);
  const customMovements = [...library.values()].filter(movement => movement.isCustom);
  const catalogId = getCatalogIdsByKey().get(key);
  return (
    customMovements.find(movement => movement.name === name) ??
    customMovements.find(movement => key !== '' && getCustomNameKey(movement.name) === key) ??
    (catalogId === undefined ? undefined : library.get(catalogId))
  );
}

function usesEquipment(movement: Movement, equipment: Equipment): boolean {
  return EQUIPMENT_QUALIFIERS[movement.equipment] === EQUIPMENT_QUALIFIERS[equipment];
}

/**
 * Finds the movement that `name` denotes, preferring a custom one. Every word must be accounted
 * for, so an unknown variation or other equipment gives no match. Pass `equipment` when the source
 * states it apart from the name.
 */
export function matchMovementName(
  name: string,
  library: MovementLibrary,
  equipment?: Equipment,
): Movement | undefined {
  const movement = findByName(name, library);
  if (!equipment || (movement && (movement.isCustom || usesEquipment(movement, equipment)))) {
    return movement;
  }
  return findByName(`${name} ${EQUIPMENT_QUALIFIERS[equipment]}`, library);
}
