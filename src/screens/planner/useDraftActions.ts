import { useNavigation } from '@react-navigation/native';
import { showToast } from '../../components/states/showToast';
import { useAppDispatch } from '../../hooks/storeHooks';
import { useSaveAction, type SaveAction } from '../../hooks/useSaveAction';
import { draftDiscarded } from '../../store/planner/plannerSlice';
import { acceptDraft } from '../../store/planner/plannerThunks';

interface DraftActions extends Pick<SaveAction, 'isSaving' | 'errorMessage'> {
  accept(): void;
  discard(): void;
  goBack(): void;
}

export function useDraftActions(programName: string): DraftActions {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { save, isSaving, errorMessage } = useSaveAction('inline');

  async function activateDraft(): Promise<void> {
    await dispatch(acceptDraft());
    showToast({ tone: 'success', message: `${programName} is now your plan` });
    navigation.goBack();
  }

  return {
    isSaving,
    errorMessage,
    accept: () => save(activateDraft),
    discard: () => dispatch(draftDiscarded()),
    goBack: () => navigation.goBack(),
  };
}
