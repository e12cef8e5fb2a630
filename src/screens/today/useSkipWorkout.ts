import { showToast } from '../../components/states/showToast';
import type { PlannedWorkout } from '../../domain/schedule/plannedWorkouts';
import { useAppDispatch } from '../../hooks/storeHooks';
import { useSaveAction } from '../../hooks/useSaveAction';
import { skipWorkout, undoSkip } from '../../store/schedule/scheduleThunks';

/** Returns a function that skips a planned workout and offers Undo. */
export function useSkipWorkout(): (workout: PlannedWorkout) => void {
  const dispatch = useAppDispatch();
  const { runSave } = useSaveAction();
  return workout =>
    runSave(async () => {
      const session = await dispatch(skipWorkout(workout));
      showToast({
        message: `${workout.day.name} skipped.`,
        action: { label: 'Undo', onPress: () => runSave(() => dispatch(undoSkip(session))) },
      });
    });
}
