import { showToast } from '../../../components/states/showToast';
import { useAppDispatch } from '../../../hooks/storeHooks';
import { useSaveAction, type SaveAction } from '../../../hooks/useSaveAction';
import { useServices } from '../../../hooks/useServices';
import type { UndoableThunk } from '../../../store/food/foodThunks';

export interface UndoableAction extends Pick<SaveAction, 'isSaving' | 'errorMessage'> {
  /** Runs `thunk`, then shows `message` with Undo. */
  runThunk(thunk: UndoableThunk, message: string, onSuccess?: () => void): Promise<boolean>;
}

export function useUndoableAction(errorDisplay: 'toast' | 'inline' = 'toast'): UndoableAction {
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const { runSave, isSaving, errorMessage } = useSaveAction(errorDisplay);
  const undoAction = useSaveAction();
  return {
    isSaving,
    errorMessage,
    runThunk: (thunk, message, onSuccess) =>
      runSave(async () => {
        const undo = await dispatch(thunk);
        haptics.play('light');
        showToast({ message, action: { label: 'Undo', onPress: () => undoAction.runSave(undo) } });
        onSuccess?.();
      }),
  };
}
