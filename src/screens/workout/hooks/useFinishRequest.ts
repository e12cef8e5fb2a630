import { getIdleEndTime, getLastSetTime } from '../../../domain/workout/finishWorkout';
import { listRemainingSets } from '../../../domain/workout/setOrder';
import { useAppDispatch } from '../../../hooks/storeHooks';
import { useSaveAction } from '../../../hooks/useSaveAction';
import { useServices } from '../../../hooks/useServices';
import { finishWorkout } from '../../../store/workout/workoutThunks';
import { useWorkoutControls } from '../WorkoutControls';
import { useWorkoutReader } from './useWorkoutReader';

/** Returns the handler of Finish. It asks first unless every set has just been logged. */
export function useFinishRequest(): () => void {
  const dispatch = useAppDispatch();
  const { clock } = useServices();
  const { openSheet } = useWorkoutControls();
  const { runSave } = useSaveAction();
  const readWorkout = useWorkoutReader();

  return () => {
    const workout = readWorkout();
    if (!workout) {
      return;
    }
    const isComplete = getLastSetTime(workout) !== null && listRemainingSets(workout).length === 0;
    if (isComplete && getIdleEndTime(workout, clock.now()) === null) {
      void runSave(() => dispatch(finishWorkout(workout.session.id)));
    } else {
      openSheet({ name: 'finish' });
    }
  };
}
