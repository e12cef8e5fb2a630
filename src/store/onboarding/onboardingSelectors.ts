import { createSelector } from '@reduxjs/toolkit';
import { answersSchema, getGymDaysError } from '../../domain/onboarding/onboardingDraft';
import { DEFAULT_PREFERENCES } from '../../domain/preferences/preferences';
import { selectActiveProgram, selectPreferences } from '../log/logSelectors';
import type { RootState } from '../types';
import type { PlanAction } from './answerThunks';
import { selectDraftAnswers } from './onboardingSlice';

/** A program that was imported without preferences supplies the gym days. */
const selectDefaultAnswers = createSelector(
  [selectPreferences, selectActiveProgram],
  (preferences, program) => ({
    ...preferences,
    gymDays:
      preferences === DEFAULT_PREFERENCES && program?.days.length
        ? program.days.map(day => day.weekday)
        : preferences.gymDays,
  }),
);

export const selectAnswers = createSelector(
  [selectDefaultAnswers, selectDraftAnswers],
  (defaultAnswers, answers) => answersSchema.parse({ ...defaultAnswers, ...answers }),
);

/** An import or a restore supplied both a program and preferences, so no question is needed. */
export function selectHasExistingSetup(state: RootState): boolean {
  return (
    selectActiveProgram(state) !== undefined &&
    selectPreferences(state) !== DEFAULT_PREFERENCES &&
    getGymDaysError(selectAnswers(state)) === null
  );
}

/** An active program, whether imported, restored or saved before a kill, is never replaced. */
export function selectPlanAction(state: RootState): PlanAction {
  if (!selectActiveProgram(state)) {
    return 'create';
  }
  return selectDraftAnswers(state).gymDays ? 'reschedule' : 'keep';
}
