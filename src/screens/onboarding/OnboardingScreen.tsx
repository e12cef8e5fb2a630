import type { ReactElement } from 'react';
import { Button } from '../../components/buttons/Button';
import {
  getGymDaysError,
  QUESTION_IDS,
  WELCOME_STEP,
} from '../../domain/onboarding/onboardingDraft';
import { ReadyPage } from './components/ReadyPage';
import { SplitPreview } from './components/SplitPreview';
import { StepPage } from './components/StepPage';
import { WelcomePage } from './components/WelcomePage';
import { QUESTIONS } from './questions/questions';
import { useOnboarding } from './useOnboarding';

export function OnboardingScreen(): ReactElement {
  const { step, answers, hasActiveProgram, changeAnswers, goToStep } = useOnboarding();
  const questionId = QUESTION_IDS[step - 1];
  if (step === WELCOME_STEP) {
    return <WelcomePage onContinue={goToStep} />;
  }
  if (!questionId) {
    return <ReadyPage answers={answers} onBack={() => goToStep(step - 1)} />;
  }

  const { Fields, ...heading } = QUESTIONS[questionId];
  const isValid = questionId !== 'gymDays' || getGymDaysError(answers) === null;
  return (
    <StepPage
      key={questionId}
      step={step}
      onBack={() => goToStep(step - 1)}
      footer={<Button label="Continue" isDisabled={!isValid} onPress={() => goToStep(step + 1)} />}
      {...heading}
    >
      <Fields answers={answers} onChange={changeAnswers} />
      {questionId === 'gymDays' && isValid && !hasActiveProgram && (
        <SplitPreview answers={answers} />
      )}
    </StepPage>
  );
}
