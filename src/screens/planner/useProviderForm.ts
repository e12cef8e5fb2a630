import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { showToast } from '../../components/states/showToast';
import {
  createProviderFormSchema,
  PROVIDER_PRESETS,
  type OwnProvider,
  type PresetId,
  type ProviderConnection,
} from '../../domain/planner/ownProvider';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useSaveAction, type SaveAction } from '../../hooks/useSaveAction';
import {
  useUnsavedChangesGuard,
  type UnsavedChangesGuard,
} from '../../hooks/useUnsavedChangesGuard';
import { selectAiProvider, selectOwnProvider } from '../../store/planner/plannerSlice';
import { removeOwnProvider, saveOwnProvider } from '../../store/planner/ownProviderThunks';
import type { AppThunk } from '../../store/types';

export interface ProviderForm extends Pick<SaveAction, 'isSaving' | 'errorMessage'> {
  control: Control<ProviderConnection>;
  guard: UnsavedChangesGuard;
  isOwnSelected: boolean;
  presetId: PresetId;
  hasSavedProvider: boolean;
  /** The form's endpoint is the one that the saved key was entered for. */
  isSavedEndpoint: boolean;
  selectPreset(presetId: PresetId): void;
  submitForm(): void;
  removeKey(): void;
}

function getPresetValues(presetId: PresetId, saved: OwnProvider | null): ProviderConnection {
  const { baseUrl, model } = saved?.presetId === presetId ? saved : PROVIDER_PRESETS[presetId];
  return { presetId, baseUrl, model, apiKey: '' };
}

export function useProviderForm(): ProviderForm {
  const dispatch = useAppDispatch();
  const saved = useAppSelector(selectOwnProvider);
  const isOwnSelected = useAppSelector(selectAiProvider) === 'own';
  const { runSave, isSaving, errorMessage } = useSaveAction('inline');
  const { control, formState, handleSubmit, reset } = useForm<ProviderConnection>({
    resolver: zodResolver(createProviderFormSchema(saved?.baseUrl)),
    defaultValues: getPresetValues(saved?.presetId ?? 'openai', saved),
  });
  const [presetId, baseUrl] = useWatch({ control, name: ['presetId', 'baseUrl'] });
  const guard = useUnsavedChangesGuard(formState.isDirty);

  function saveAndLeave(thunk: AppThunk, message: string): Promise<boolean> {
    return runSave(async () => {
      await dispatch(thunk);
      showToast({ tone: 'success', message });
      guard.leaveScreen();
    });
  }

  return {
    control,
    guard,
    isOwnSelected,
    presetId,
    isSaving,
    errorMessage,
    hasSavedProvider: saved !== null,
    isSavedEndpoint: saved?.baseUrl === baseUrl,
    selectPreset(selectedId) {
      // A typed key is dropped, so that it is never saved for another provider.
      if (selectedId !== presetId) {
        guard.confirmDiscard(() => reset(getPresetValues(selectedId, saved)));
      }
    },
    submitForm: () =>
      handleSubmit(values => saveAndLeave(saveOwnProvider(values), 'Provider saved'))(),
    removeKey: () => saveAndLeave(removeOwnProvider(), 'Key removed from this phone'),
  };
}
