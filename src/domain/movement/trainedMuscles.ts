import { difference, uniq } from 'es-toolkit';
import type { MovementDefinition, MuscleGroup } from './movement';
import { MUSCLE_GROUP_LABELS, MUSCLE_LABELS } from './movementLabels';

export type TrainedMuscles = Pick<MovementDefinition, 'primaryMuscles' | 'secondaryMuscles'>;

/** Merges the muscles of `movements`. A muscle that is primary in any of them is not secondary. */
export function getTrainedMuscles(movements: readonly TrainedMuscles[]): TrainedMuscles {
  const primaryMuscles = uniq(movements.flatMap(movement => movement.primaryMuscles));
  const secondaryMuscles = uniq(movements.flatMap(movement => movement.secondaryMuscles));
  return { primaryMuscles, secondaryMuscles: difference(secondaryMuscles, primaryMuscles) };
}

/** Lists each muscle group of `movements` once, in order of first appearance. */
export function listMuscleGroups(
  movements: readonly Pick<MovementDefinition, 'muscleGroup'>[],
): MuscleGroup[] {
  return uniq(movements.flatMap(movement => movement.muscleGroup ?? []));
}

/** Names what `movements` train by muscle group, and by muscle for the legs, which fill whole days. */
export function listMuscleLabels(movements: readonly MovementDefinition[]): string[] {
  const labels = movements.flatMap(({ muscleGroup, primaryMuscles: [muscle] }) => {
    if (muscleGroup === 'legs' && muscle) {
      return MUSCLE_LABELS[muscle];
    }
    return muscleGroup ? MUSCLE_GROUP_LABELS[muscleGroup] : [];
  });
  return uniq(labels);
}
