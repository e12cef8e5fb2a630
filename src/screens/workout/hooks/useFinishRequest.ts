import type { ActiveWorkout } from '../../../domain/workout/activeWorkout';
import { getIdleEndTime, getLastSetTime } from '../../../domain/workout/finishWorkout';
import { listRemainingSets } from '../../../domain/workout/setOrder';
import { useAppDispatch } from '../../../hooks/storeHooks';
import { useSaveAction } from '../../../hooks/useSaveAction';
import { useServices } from '../../../hooks/useServices';
import { finishWorkout } from '../../../store/workout/workoutThunks';
import { useWorkoutControls } from '../WorkoutControls';

/** Returns the handler of Finish. It asks first unless every set has just been logged. */
export function useFinishRequest(workout: ActiveWorkout): () => void {
  const dispatch = useAppDispatch();
  const { clock } = useServices();
  const { openSheet } = useWorkoutControls();
  const { save } = useSaveAction();

  return () => {
    const isComplete = getLastSetTime(workout) !== null && listRemainingSets(workout).length === 0;
    if (isComplete && getIdleEndTime(workout, clock.now()) === null) {
      void save(() => dispatch(finishWorkout(workout.session.id)));
    } else {
      openSheet({ name: 'finish' });
    }
  };
}
