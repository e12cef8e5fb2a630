import { showToast } from '../../../components/states/showToast';
import { formatRecordValue, RECORD_LABELS } from '../../../domain/statistics/personalRecords';
import type { WorkoutSet } from '../../../domain/workout/activeWorkout';
import type { SetEdit } from '../../../domain/workout/logSet';
import { useAppDispatch, useAppSelector } from '../../../hooks/storeHooks';
import { useSaveAction, type SaveAction } from '../../../hooks/useSaveAction';
import { useServices } from '../../../hooks/useServices';
import { selectExerciseUnit } from '../../../store/workout/workoutSelectors';
import { logWorkoutSet } from '../../../store/workout/workoutThunks';
import { useWorkoutControls } from '../WorkoutControls';

interface LogSetAction extends Pick<SaveAction, 'errorMessage'> {
  logSet(edit?: SetEdit): Promise<boolean>;
}

export function useLogSet({ exercise, set }: WorkoutSet, errorDisplay?: 'inline'): LogSetAction {
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const { notifySetLogged } = useWorkoutControls();
  const unit = useAppSelector(state => selectExerciseUnit(state, exercise));
  const { runSave, errorMessage } = useSaveAction(errorDisplay);

  async function logSet(edit?: SetEdit): Promise<void> {
    const record = await dispatch(logWorkoutSet(set.id, edit));
    notifySetLogged(set.id);
    haptics.play(record ? 'success' : 'medium');
    if (record) {
      const message = `Record · ${RECORD_LABELS[record.kind]}, ${formatRecordValue(record, unit)}`;
      showToast({ tone: 'record', message });
    }
  }

  return { logSet: edit => runSave(() => logSet(edit)), errorMessage };
}
