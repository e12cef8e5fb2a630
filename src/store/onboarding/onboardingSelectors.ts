import { createSelector } from '@reduxjs/toolkit';
import { answersSchema } from '../../domain/onboarding/onboardingDraft';
import { selectPreferences } from '../log/logSelectors';
import { selectDraftAnswers } from './onboardingSlice';

export const selectAnswers = createSelector(
  [selectPreferences, selectDraftAnswers],
  (preferences, answers) => answersSchema.parse({ ...preferences, ...answers }),
);
