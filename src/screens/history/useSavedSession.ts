import { isEqual } from 'es-toolkit';
import { useState } from 'react';
import { showToast } from '../../components/states/showToast';
import type { Session } from '../../domain/session/session';
import { useAppDispatch } from '../../hooks/storeHooks';
import { useSaveAction } from '../../hooks/useSaveAction';
import { deleteSession, editSession, saveSession } from '../../store/progress/sessionThunks';
import type { ApplySessionEdit } from './editor/useSetEditor';
import { formatChangeNotice } from './formatChangeNotice';

interface EditNotice {
  message: string;
  editedSession: Session;
  onUndo: () => void;
}

interface SavedSessionOptions {
  /** A form can outlive its pane when the window narrows. Its edit is then reported in a toast. */
  isPaneHidden: boolean;
  onDeleted: () => void;
}

interface SavedSessionActions {
  /** The outcome of the latest edit, until a change from elsewhere that Undo would overwrite. */
  notice: EditNotice | null;
  dismissNotice(): void;
  applyEdit: ApplySessionEdit;
  deleteWithUndo(): void;
}

/** Saves each edit of `session` at once, and reports the targets that it changed. */
export function useSavedSession(
  session: Session,
  { isPaneHidden, onDeleted }: SavedSessionOptions,
): SavedSessionActions {
  const dispatch = useAppDispatch();
  const { runSave } = useSaveAction();
  const [notice, setNotice] = useState<EditNotice | null>(null);
  const isNoticeCurrent = isEqual(session, {
    ...notice?.editedSession,
    updatedAt: session.updatedAt,
  });

  // The closure holds the session as it was before the edit or the deletion.
  function restoreSession(): Promise<boolean> {
    return runSave(async () => {
      await dispatch(saveSession(session));
      setNotice(null);
    });
  }

  async function removeSession(): Promise<void> {
    const targetChanges = await dispatch(deleteSession(session));
    showToast({
      message: formatChangeNotice('Workout deleted', targetChanges),
      action: { label: 'Undo', onPress: restoreSession },
    });
    onDeleted();
  }

  return {
    notice: isNoticeCurrent ? notice : null,
    dismissNotice: () => setNotice(null),
    deleteWithUndo: () => runSave(removeSession),
    applyEdit: async (heading, update) => {
      const editedSession = update(session);
      if (session.exercises.length > 0 && editedSession.exercises.length === 0) {
        return removeSession();
      }
      const targetChanges = await dispatch(editSession(session.id, update));
      const message = formatChangeNotice(heading, targetChanges);
      if (isPaneHidden) {
        showToast({ message, action: { label: 'Undo', onPress: restoreSession } });
      } else {
        setNotice({ message, editedSession, onUndo: restoreSession });
      }
    },
  };
}
