import { useNavigation } from '@react-navigation/native';
import { READY_STEP, type OnboardingDraft } from '../../../domain/onboarding/onboardingDraft';
import { listWorkoutDates } from '../../../domain/statistics/trainingSummary';
import type { SyncFailure } from '../../../domain/sync/syncStatus';
import { useAppDispatch, useAppSelector } from '../../../hooks/storeHooks';
import { useSaveAction } from '../../../hooks/useSaveAction';
import { selectPrograms, selectTrainingSummary } from '../../../store/log/logSelectors';
import { selectHasExistingSetup } from '../../../store/onboarding/onboardingSelectors';
import { saveDraft } from '../../../store/onboarding/onboardingThunks';
import { checkCloud } from '../../../store/sync/checkCloud';
import { selectCloudCheck } from '../../../store/sync/syncSelectors';
import { setLogSync } from '../../../store/sync/syncSettingsThunks';
import { restoreOfferDismissed } from '../../../store/sync/syncSlice';
import { useSyncStatus } from '../useSyncStatus';

export type RestorePhase = OnboardingDraft['cloudCheck'] | 'restoring' | 'completed';

interface RestoreModel {
  phase: RestorePhase;
  failure: SyncFailure | null;
  /** Null until the restore has started. */
  progress: { workoutCount: number; programCount: number; recordCount: number } | null;
  /** Runs the main action of `phase`. */
  runAction(): void;
}

export function useRestore(): RestoreModel {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const status = useSyncStatus('log');
  const cloudCheck = useAppSelector(selectCloudCheck);
  const hasExistingSetup = useAppSelector(selectHasExistingSetup);
  const workoutCount = listWorkoutDates(useAppSelector(selectTrainingSummary)).length;
  const programCount = useAppSelector(selectPrograms).length;
  const { runSave } = useSaveAction();
  const syncPhase = status?.hasMerged ? 'completed' : 'restoring';
  const phase = status?.isEnabled ? syncPhase : cloudCheck;

  function runAction(): void {
    if (phase === 'found') {
      void runSave(() => dispatch(setLogSync(true)));
    } else if (phase === 'completed') {
      dispatch(restoreOfferDismissed());
      if (hasExistingSetup) {
        void dispatch(saveDraft({ step: READY_STEP }));
      }
      navigation.goBack();
    } else {
      void dispatch(checkCloud());
    }
  }

  return {
    phase,
    failure: phase === 'restoring' ? (status?.failure ?? null) : null,
    progress: status?.isEnabled
      ? { workoutCount, programCount, recordCount: status.pulledRecordCount }
      : null,
    runAction,
  };
}
