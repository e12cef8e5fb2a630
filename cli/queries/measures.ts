import {
  toDisplayWeight,
  toEstimateWeight,
  toUnitValue,
} from '../../src/domain/weight/convertWeight';
import type { Milligrams } from '../../src/domain/weight/milligrams';
import type { WeightUnit } from '../../src/domain/weight/weight';

/** Rounds a lifted weight as the app shows it. */
export function toWeightNumber(mass: Milligrams, unit: WeightUnit): number {
  return Number(toDisplayWeight(mass, unit).value);
}

/** Rounds an estimated 1RM as the app shows it. */
export function toEstimateNumber(estimate: Milligrams, unit: WeightUnit): number {
  return Number(toEstimateWeight(estimate, unit).value);
}

/** Rounds a volume as the app shows it. */
export function toVolumeNumber(volume: Milligrams, unit: WeightUnit): number {
  return Math.round(toUnitValue(volume, unit));
}
