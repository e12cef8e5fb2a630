import type { Barbell } from '../../../domain/weight/plates';
import { findExercise } from '../../../domain/workout/activeWorkout';
import { addSets, type NewSet } from '../../../domain/workout/editSets';
import { suggestWarmups } from '../../../domain/workout/warmups';
import { useServices } from '../../../hooks/useServices';
import { useWorkoutUpdate } from './useWorkoutUpdate';

type AddSets = (kind: NewSet['kind'], setCount?: number) => Promise<boolean>;

/** Returns the function that adds sets to the exercise `id`. Warm-ups take the suggested values. */
export function useAddSets(id: string, barbell: Barbell | null): AddSets {
  const { createId } = useServices();
  const applyUpdate = useWorkoutUpdate();
  return (kind, setCount = 1) =>
    applyUpdate(workout => {
      const exercise = findExercise(workout.session, id);
      const suggestions = exercise && kind === 'warmup' ? suggestWarmups(exercise, barbell) : [];
      const newSets = Array.from({ length: setCount }, (_, index) => ({
        id: createId(),
        kind,
        values: suggestions[index],
      }));
      return addSets(workout, id, newSets);
    });
}
