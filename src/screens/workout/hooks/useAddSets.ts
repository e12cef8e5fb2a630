import type { SessionExercise } from '../../../domain/session/session';
import type { SetAmounts } from '../../../domain/session/setInput';
import { addSets, type NewSet } from '../../../domain/workout/editSets';
import { suggestWarmups } from '../../../domain/workout/warmups';
import { useServices } from '../../../hooks/useServices';
import { useExerciseDetails } from './useExerciseDetails';
import { useWorkoutUpdate } from './useWorkoutUpdate';

interface AddSetActions {
  suggestedWarmups: SetAmounts[];
  /** A warm-up takes the values of the first suggestion, if there is one. */
  addSet(kind: NewSet['kind']): void;
  addSuggestedWarmups(): void;
}

export function useAddSets(exercise: SessionExercise): AddSetActions {
  const { createId } = useServices();
  const applyUpdate = useWorkoutUpdate();
  const suggestedWarmups = suggestWarmups(exercise, useExerciseDetails(exercise).barbell);

  function saveSets(kind: NewSet['kind'], setValues: Array<NewSet['values']>): void {
    const newSets = setValues.map(values => ({ id: createId(), kind, values }));
    void applyUpdate(workout => addSets(workout, exercise.id, newSets));
  }

  return {
    suggestedWarmups,
    addSet: kind => saveSets(kind, [kind === 'warmup' ? suggestedWarmups[0] : undefined]),
    addSuggestedWarmups: () => saveSets('warmup', suggestedWarmups),
  };
}
