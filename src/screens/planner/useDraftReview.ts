import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { showToast } from '../../components/states/showToast';
import type { DraftPreview } from '../../domain/planner/draftPreview';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useCurrentDate } from '../../hooks/useClockValue';
import { useSaveAction, type SaveAction } from '../../hooks/useSaveAction';
import { selectDraftPreview } from '../../store/planner/plannerSelectors';
import { draftDiscarded, draftReceived, selectSavedDraft } from '../../store/planner/plannerSlice';
import { acceptDraft } from '../../store/planner/acceptDraft';

export interface DraftActions extends Pick<SaveAction, 'isSaving' | 'errorMessage'> {
  confirmDraft(): void;
  discardDraft(): void;
  goBack(): void;
}

export function useDraftReview(): DraftActions & { preview: DraftPreview | null } {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const today = useCurrentDate();
  const preview = useAppSelector(state => selectDraftPreview(state, today));
  const savedDraft = useAppSelector(selectSavedDraft);
  const { runSave, isSaving, errorMessage } = useSaveAction('inline');
  // Accepting clears the draft, and this keeps it on the page while the page slides out.
  const [acceptedPreview, setAcceptedPreview] = useState<DraftPreview | null>(null);

  async function activateDraft(draft: DraftPreview): Promise<void> {
    setAcceptedPreview(draft);
    await dispatch(acceptDraft());
    showToast({ tone: 'success', message: `${draft.name} is now your plan` });
    navigation.goBack();
  }

  return {
    preview: acceptedPreview ?? preview,
    isSaving,
    errorMessage: acceptedPreview && errorMessage,
    confirmDraft: () => preview && runSave(() => activateDraft(preview)),
    discardDraft() {
      setAcceptedPreview(null);
      dispatch(draftDiscarded());
      showToast({
        message: 'Draft discarded',
        action: { label: 'Undo', onPress: () => dispatch(draftReceived(savedDraft)) },
      });
    },
    goBack: () => navigation.goBack(),
  };
}
