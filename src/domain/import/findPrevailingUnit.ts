import { sumBy } from 'es-toolkit';
import type { WeightUnit } from '../weight/weight';
import type { ImportedWorkout } from './importedHistory';

/** Returns the unit that most weights of `workouts` are in, and kg on a tie. */
export function findPrevailingUnit(workouts: ImportedWorkout[]): WeightUnit {
  const sets = workouts.flatMap(workout => workout.exercises).flatMap(exercise => exercise.sets);
  const countSets = (unit: WeightUnit): number =>
    sumBy(sets, set => Number(set.weight?.unit === unit));
  return countSets('lb') > countSets('kg') ? 'lb' : 'kg';
}
