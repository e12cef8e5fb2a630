import type { OnboardingDraft } from '../../domain/onboarding/onboardingDraft';
import { saveDeviceSettings } from '../device/deviceSettingsThunks';
import { flushSettings } from '../persistence/storageThunks';
import type { AppThunk } from '../types';
import { saveAnswers } from './answerThunks';
import { selectAnswers, selectHasExistingSetup, selectPlanAction } from './onboardingSelectors';
import {
  destinationChanged,
  draftChanged,
  selectDraftAnswers,
  type OnboardingDestination,
} from './onboardingSlice';

export interface CompletionOptions {
  isPlanSkipped?: boolean;
  destination?: OnboardingDestination;
}

export function saveDraft(changes: Partial<Omit<OnboardingDraft, 'id' | 'updatedAt'>>): AppThunk {
  return (dispatch, _getState, { services }) => {
    dispatch(draftChanged({ ...changes, updatedAt: services.clock.now() }));
    return dispatch(flushSettings());
  };
}

export function completeOnboarding({
  isPlanSkipped,
  destination,
}: CompletionOptions = {}): AppThunk {
  return async (dispatch, getState) => {
    const planAction = isPlanSkipped ? 'keep' : selectPlanAction(getState());
    const hasAnswers = Object.keys(selectDraftAnswers(getState())).length > 0;
    // Rewriting restored preferences would outrank another device's edit of them.
    if (hasAnswers || !selectHasExistingSetup(getState())) {
      await dispatch(saveAnswers(selectAnswers(getState()), planAction));
    }
    dispatch(destinationChanged(destination ?? null));
    await dispatch(saveDeviceSettings({ hasCompletedOnboarding: true }));
  };
}
