import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';
import { WELCOME_STEP, type Answers } from '../../domain/onboarding/onboardingDraft';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { selectActiveProgram } from '../../store/log/logSelectors';
import { selectAnswers } from '../../store/onboarding/onboardingSelectors';
import { selectOnboardingStep } from '../../store/onboarding/onboardingSlice';
import { saveDraft } from '../../store/onboarding/onboardingThunks';
import { useCloudCheck } from '../sync/restore/useCloudCheck';

interface OnboardingModel {
  step: number;
  answers: Answers;
  hasActiveProgram: boolean;
  changeAnswers(changes: Partial<Answers>): void;
  goToStep(step: number): void;
}

export function useOnboarding(): OnboardingModel {
  const dispatch = useAppDispatch();
  const step = useAppSelector(selectOnboardingStep);
  const answers = useAppSelector(selectAnswers);
  const hasActiveProgram = useAppSelector(selectActiveProgram) !== undefined;
  const goToStep = useCallback(
    (nextStep: number) => dispatch(saveDraft({ step: nextStep })),
    [dispatch],
  );

  useCloudCheck();
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android' || step === WELCOME_STEP) {
        return undefined;
      }
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        void goToStep(step - 1);
        return true;
      });
      return () => subscription.remove();
    }, [goToStep, step]),
  );

  return {
    step,
    answers,
    hasActiveProgram,
    changeAnswers: changes => dispatch(saveDraft({ answers: changes })),
    goToStep,
  };
}
