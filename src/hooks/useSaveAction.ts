import { useRef, useState } from 'react';
import { showToast } from '../components/states/showToast';
import { describeError } from '../store/describeError';

export interface SaveAction {
  /**
   * Runs `action` and resolves whether it succeeded. A call while another is running is ignored,
   * so a double tap acts once.
   */
  runSave(action: () => Promise<unknown>): Promise<boolean>;
  isSaving: boolean;
  /** Why the last action failed, for the lifter. */
  errorMessage: string | null;
  clearError(): void;
}

/**
 * With `toast`, a failure shows a toast with Retry. A sheet covers toasts on a phone, so a form in
 * a sheet uses `inline` and renders `errorMessage` itself.
 */
export function useSaveAction(errorDisplay: 'toast' | 'inline' = 'toast'): SaveAction {
  const isRunning = useRef(false);
  const [isSaving, setIsSaving] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function runSave(action: () => Promise<unknown>): Promise<boolean> {
    if (isRunning.current) {
      return false;
    }
    isRunning.current = true;
    setIsSaving(true);
    setErrorMessage(null);
    try {
      await action();
      return true;
    } catch (error) {
      const message = describeError(error);
      setErrorMessage(message);
      if (errorDisplay === 'toast') {
        showToast({
          message,
          tone: 'error',
          action: { label: 'Retry', onPress: () => runSave(action) },
        });
      }
      return false;
    } finally {
      isRunning.current = false;
      setIsSaving(false);
    }
  }

  return { runSave, isSaving, errorMessage, clearError: () => setErrorMessage(null) };
}
