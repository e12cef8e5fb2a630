import { intersection, orderBy, sortBy } from 'es-toolkit';
import { MOVEMENT_CATALOG } from '../../data/movements/catalog';
import { isEquipmentAvailable } from './equipment';
import type { Equipment, Movement, Muscle } from './movement';
import type { MovementLibrary } from './movementLibrary';
import type { MovementPattern } from './movementPattern';

const OPPOSING_PATTERNS: [MovementPattern, MovementPattern][] = [
  ['horizontalPush', 'horizontalPull'],
  ['inclinePush', 'horizontalPull'],
  ['verticalPush', 'verticalPull'],
  ['chestFly', 'rearDelt'],
  ['curl', 'tricepsExtension'],
  ['kneeExtension', 'kneeFlexion'],
  ['hipAbduction', 'hipAdduction'],
  ['trunkFlexion', 'backExtension'],
];

const OPPOSING_MUSCLES: [Muscle, Muscle][] = [
  ['chest', 'upperBack'],
  ['shoulders', 'upperBack'],
  ['biceps', 'triceps'],
  ['quads', 'hamstrings'],
  ['abs', 'lowerBack'],
];

/** Empty for a custom movement, which has no pattern. */
function listPatterns(movement: Movement): MovementPattern[] {
  const pattern = MOVEMENT_CATALOG.get(movement.id)?.pattern;
  return pattern ? [pattern] : [];
}

function countSharedMuscles(a: Movement, b: Movement): number {
  return intersection(a.primaryMuscles, b.primaryMuscles).length;
}

function hasOpposingPair<T>(pairs: [T, T][], a: T[], b: T[]): boolean {
  return pairs.some(
    ([first, second]) =>
      (a.includes(first) && b.includes(second)) || (a.includes(second) && b.includes(first)),
  );
}

/** Returns 2 for opposing patterns, 1 for opposing muscles only, and otherwise 0. */
function getAntagonistScore(a: Movement, b: Movement): number {
  if (countSharedMuscles(a, b) > 0) {
    return 0;
  }
  if (hasOpposingPair(OPPOSING_PATTERNS, listPatterns(a), listPatterns(b))) {
    return 2;
  }
  return hasOpposingPair(OPPOSING_MUSCLES, a.primaryMuscles, b.primaryMuscles) ? 1 : 0;
}

export function areAntagonists(a: Movement, b: Movement): boolean {
  return getAntagonistScore(a, b) > 0;
}

/** Orders `candidates` as partners for `movement`: closest antagonists first, then input order. */
export function rankPairCandidates<T extends { movement: Movement }>(
  movement: Movement,
  candidates: readonly T[],
): T[] {
  return sortBy(candidates, [candidate => -getAntagonistScore(movement, candidate.movement)]);
}

/**
 * Lists the unarchived movements that share a primary muscle with `movement`: those with
 * `availableEquipment` first, then the most similar. Empty when its muscles are unknown.
 */
export function listSwapCandidates(
  movement: Movement,
  library: MovementLibrary,
  availableEquipment: readonly Equipment[],
): Movement[] {
  const candidates = [...library.values()].filter(
    candidate =>
      candidate.id !== movement.id &&
      !candidate.isArchived &&
      countSharedMuscles(candidate, movement) > 0,
  );
  return orderBy(
    candidates,
    [
      candidate => isEquipmentAvailable(candidate.equipment, availableEquipment),
      candidate => intersection(listPatterns(candidate), listPatterns(movement)).length,
      candidate => countSharedMuscles(candidate, movement),
      candidate => candidate.loadType === movement.loadType,
      // A lifter usually swaps because the equipment is occupied.
      candidate => candidate.equipment !== movement.equipment,
    ],
    ['desc'],
  );
}
