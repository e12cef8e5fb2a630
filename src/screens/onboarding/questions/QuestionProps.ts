import type { Answers } from '../../../domain/onboarding/onboardingDraft';

export interface QuestionProps {
  answers: Answers;
  onChange: (changes: Partial<Answers>) => void;
}
