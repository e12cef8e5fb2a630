import { orderBy, sumBy } from 'es-toolkit';
import { muscleGroupSchema, type MuscleGroup } from '../movement/movement';
import type { MovementLibrary } from '../movement/movementLibrary';
import { getTrainedMuscles, type TrainedMuscles } from '../movement/trainedMuscles';
import type { SessionTotals } from './sessionDigest';

export interface MuscleSets {
  /** Every muscle group, the most trained first. */
  groups: Array<{ muscleGroup: MuscleGroup; setCount: number }>;
  muscles: TrainedMuscles;
}

/** Counts each set of `sessions` once, for the muscle group of its movement. */
export function countMuscleSets(
  sessions: readonly SessionTotals[],
  library: MovementLibrary,
): MuscleSets {
  const results = sessions
    .flatMap(session => Object.entries(session.setCountByMovement))
    .flatMap(([movementId, setCount]) => {
      const movement = library.get(movementId);
      return movement ? { movement, setCount } : [];
    });
  const groups = muscleGroupSchema.options.map(muscleGroup => ({
    muscleGroup,
    setCount: sumBy(results, ({ movement, setCount }) =>
      movement.muscleGroup === muscleGroup ? setCount : 0,
    ),
  }));
  return {
    groups: orderBy(groups, ['setCount'], ['desc']),
    muscles: getTrainedMuscles(results.map(({ movement }) => movement)),
  };
}
