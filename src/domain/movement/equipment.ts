import type { Equipment, LoadType } from './movement';

// A band has no weight to increment, so it progresses by reps as a bodyweight movement does.
const UNWEIGHTED_EQUIPMENT: readonly Equipment[] = ['band', 'pullUpBar', 'bodyweight'];

export function getDefaultLoadType(equipment: Equipment): LoadType {
  return UNWEIGHTED_EQUIPMENT.includes(equipment) ? 'bodyweight' : 'external';
}

/** `bodyweight` is available whether or not `availableEquipment` lists it. */
export function isEquipmentAvailable(
  equipment: Equipment,
  availableEquipment: readonly Equipment[],
): boolean {
  return equipment === 'bodyweight' || availableEquipment.includes(equipment);
}
