import type { Movement } from '../movement/movement';
import type { Preferences } from '../preferences/preferences';
import type { Exercise } from '../program/exercise';
import { toMilligrams } from '../weight/milligrams';
import type { Weight, WeightUnit } from '../weight/weight';
import { MAX_TARGET_REPS, MAX_TARGET_SECONDS } from './constants';
import type { Prescription, RepRange } from './progression';

/** The steps that plates, dumbbells and stacks come in. */
const STANDARD_INCREMENTS: Record<WeightUnit, string[]> = {
  kg: ['0.25', '0.5', '1', '1.25', '2', '2.5', '5', '7.5', '10', '20'],
  lb: ['0.5', '1', '2.5', '5', '10', '15', '20', '45'],
};

/** Returns the standard increment in `unit` that is nearest to `increment`: 2.5 kg becomes 5 lb. */
export function convertIncrement(increment: Weight, unit: WeightUnit): Weight {
  if (increment.unit === unit) {
    return increment;
  }
  const getDistance = (value: string): number =>
    Math.abs(toMilligrams({ value, unit }) - toMilligrams(increment));
  const value = STANDARD_INCREMENTS[unit].reduce((nearest, candidate) =>
    getDistance(candidate) < getDistance(nearest) ? candidate : nearest,
  );
  return { value, unit };
}

export function buildPrescription(
  exercise: Pick<Exercise, 'setCount' | 'repMin' | 'repMax' | 'increment' | 'unit'>,
  { loadType, equipment }: Pick<Movement, 'loadType' | 'equipment'>,
  preferences: Pick<Preferences, 'units' | 'barbell'>,
): Prescription {
  const unit = exercise.unit ?? preferences.units;
  if (toMilligrams(exercise.increment) <= 0) {
    throw new RangeError(`increment must be greater than 0; received ${exercise.increment.value}`);
  }
  const isBarbellLift = equipment === 'barbell' && loadType === 'external';
  return {
    loadType,
    setCount: exercise.setCount,
    repMin: exercise.repMin,
    repMax: exercise.repMax,
    unit,
    increment: convertIncrement(exercise.increment, unit).value,
    minWeight: isBarbellLift ? preferences.barbell[unit].barWeight : '0',
  };
}

export function isSameRepRange(a: RepRange, b: RepRange): boolean {
  return a.repMin === b.repMin && a.repMax === b.repMax;
}

/** Returns the highest rep target. Timed and unloaded bodyweight movements pass `repMax`. */
export function getRepLimit({ loadType, repMax }: Prescription, weight: Weight): number {
  if (loadType === 'timed') {
    return MAX_TARGET_SECONDS;
  }
  return loadType === 'bodyweight' && toMilligrams(weight) === 0 ? MAX_TARGET_REPS : repMax;
}
