import { useState } from 'react';
import type { DiscardChangesSheetProps } from '../../components/sheets/DiscardChangesSheet';
import { showToast } from '../../components/states/showToast';
import { formatDate } from '../../domain/calendar/formatDate';
import type { LocalDate } from '../../domain/calendar/localDate';
import {
  createPastSession,
  fillMissingWeights,
  findPastSessionError,
} from '../../domain/history/pastSession';
import type { Session } from '../../domain/session/session';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useSaveAction } from '../../hooks/useSaveAction';
import { useServices } from '../../hooks/useServices';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { selectActiveProgram, selectTrainingContext } from '../../store/log/logSelectors';
import { savePastSession } from '../../store/progress/sessionThunks';
import type { ApplySessionEdit } from './editor/useSetEditor';
import { formatChangeNotice } from './formatChangeNotice';

export type PastWorkoutParams = {
  date: LocalDate;
  /** The day of the active program to prefill. Omitted for an empty workout. */
  programDayId?: string;
};

interface PastWorkout {
  draft: Session;
  errorMessage: string | null;
  isSaving: boolean;
  discardSheetProps: DiscardChangesSheetProps;
  applyEdit: ApplySessionEdit;
  saveDraft(): Promise<void>;
}

export function usePastWorkout({ date, programDayId }: PastWorkoutParams): PastWorkout {
  const dispatch = useAppDispatch();
  const { clock, createId } = useServices();
  const context = useAppSelector(selectTrainingContext);
  const day = useAppSelector(selectActiveProgram)?.days.find(({ id }) => id === programDayId);
  const [initialDraft] = useState(() =>
    createPastSession(context, { date, day, now: clock.now(), createId }),
  );
  const [draft, setDraft] = useState(initialDraft);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { runSave, isSaving, errorMessage } = useSaveAction('inline');
  const guard = useUnsavedChangesGuard(draft !== initialDraft);
  const draftError = findPastSessionError(draft);

  async function saveDraft(): Promise<void> {
    setIsSubmitted(true);
    if (draftError === null) {
      await runSave(async () => {
        const targetChanges = await dispatch(savePastSession(draft));
        showToast({
          message: formatChangeNotice(`Saved to ${formatDate(draft.date, 'long')}`, targetChanges),
        });
        guard.leaveScreen();
      });
    }
  }

  return {
    draft,
    errorMessage: isSubmitted ? (draftError ?? errorMessage) : null,
    isSaving,
    discardSheetProps: guard.sheetProps,
    applyEdit: async (_heading, update) => setDraft(current => fillMissingWeights(update(current))),
    saveDraft,
  };
}
