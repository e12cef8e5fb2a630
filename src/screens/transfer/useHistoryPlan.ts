import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { showToast } from '../../components/states/showToast';
import { buildHistoryOutline } from '../../domain/import/plan/buildHistoryOutline';
import type { ProgramOutline } from '../../domain/program/programOutline';
import type { TrainingContext } from '../../domain/session/plannedExercise';
import type { WeightUnit } from '../../domain/weight/weight';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useSaveAction } from '../../hooks/useSaveAction';
import { selectDeviceSettings } from '../../store/device/deviceSettingsSlice';
import { selectActiveProgram, selectTrainingContext } from '../../store/log/logSelectors';
import { createProgram } from '../../store/plan/programThunks';
import { useGetRoutineSessionsQuery } from '../../store/transfer/importApi';

interface HistoryPlan {
  isLoading: boolean;
  outline: ProgramOutline | null;
  context: TrainingContext;
  activeProgramName: string | undefined;
  isSaving: boolean;
  errorMessage: string | null;
  acceptOutline(outline: ProgramOutline): Promise<void>;
}

/** `fileUnit` stands in for the unit preference until onboarding has asked for it. */
export function useHistoryPlan(fileUnit: WeightUnit): HistoryPlan {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { runSave, isSaving, errorMessage } = useSaveAction('inline');
  const { data: sessions, isLoading } = useGetRoutineSessionsQuery();
  const { hasCompletedOnboarding } = useAppSelector(selectDeviceSettings);
  const context = useAppSelector(selectTrainingContext);
  const { movements, preferences } = context;
  const units = hasCompletedOnboarding ? preferences.units : fileUnit;

  return {
    isLoading,
    outline: useMemo(
      () => buildHistoryOutline(sessions ?? [], movements, { ...preferences, units }),
      [sessions, movements, preferences, units],
    ),
    context: { ...context, preferences: { ...preferences, units } },
    activeProgramName: useAppSelector(selectActiveProgram)?.name,
    isSaving,
    errorMessage,
    async acceptOutline(outline) {
      if (
        await runSave(() => dispatch(createProgram(outline, { source: 'manual', active: true })))
      ) {
        showToast({ message: `“${outline.name}” is now your plan`, tone: 'success' });
        navigation.goBack();
      }
    },
  };
}
