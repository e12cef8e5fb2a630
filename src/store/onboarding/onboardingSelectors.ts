import { createSelector } from '@reduxjs/toolkit';
import { answersSchema } from '../../domain/onboarding/onboardingDraft';
import { DEFAULT_PREFERENCES } from '../../domain/preferences/preferences';
import { selectActiveProgram, selectPreferences } from '../log/logSelectors';
import type { RootState } from '../types';
import { selectDraftAnswers } from './onboardingSlice';

export const selectAnswers = createSelector(
  [selectPreferences, selectDraftAnswers],
  (preferences, answers) => answersSchema.parse({ ...preferences, ...answers }),
);

/** An import or a restore supplied both a program and preferences, so no question is needed. */
export function selectHasExistingSetup(state: RootState): boolean {
  return (
    selectActiveProgram(state) !== undefined && selectPreferences(state) !== DEFAULT_PREFERENCES
  );
}
