import { useAppDispatch } from '../../../hooks/storeHooks';
import { useSaveAction, type SaveAction } from '../../../hooks/useSaveAction';
import type { AppThunk } from '../../../store/types';
import { updateWorkout, type WorkoutUpdate } from '../../../store/workout/workoutThunks';

interface SheetSave extends Pick<SaveAction, 'isSaving' | 'errorMessage'> {
  /** Dispatches `thunk` and then calls `onSaved`, unless it fails. */
  saveThunk(thunk: AppThunk, onSaved?: () => void): Promise<void>;
}

/** Returns the function that saves an update. A failure shows a toast with Retry. */
export function useWorkoutUpdate(): (update: WorkoutUpdate) => Promise<boolean> {
  const dispatch = useAppDispatch();
  const { runSave } = useSaveAction();
  return update => runSave(() => dispatch(updateWorkout(update)));
}

/** Saves from a sheet, which covers toasts and so renders `errorMessage` itself. */
export function useSheetSave(): SheetSave {
  const dispatch = useAppDispatch();
  const { runSave, isSaving, errorMessage } = useSaveAction('inline');
  return {
    isSaving,
    errorMessage,
    async saveThunk(thunk, onSaved) {
      if (await runSave(() => dispatch(thunk))) {
        onSaved?.();
      }
    },
  };
}
