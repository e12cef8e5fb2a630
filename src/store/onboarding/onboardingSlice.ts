import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { WELCOME_STEP, type OnboardingDraft } from '../../domain/onboarding/onboardingDraft';
import { LOG_DOCUMENTS } from '../log/logSlice';
import { storageKeysWritten } from '../persistence/storageSlice';

/** A screen to open once the tabs have replaced onboarding. */
export type OnboardingDestination = 'workout' | 'plan';

export interface OnboardingState extends OnboardingDraft {
  /** Not persisted. */
  destination: OnboardingDestination | null;
}

const initialState: OnboardingState = {
  id: 'onboarding',
  answers: {},
  step: WELCOME_STEP,
  updatedAt: 0,
  cloudCheck: 'pending',
  destination: null,
};

export const onboardingSlice = createSlice({
  name: 'onboarding',
  initialState,
  reducers: {
    draftChanged(state, action: PayloadAction<Partial<OnboardingDraft>>) {
      const { answers, ...fields } = action.payload;
      Object.assign(state, fields);
      Object.assign(state.answers, answers);
    },
    destinationChanged(state, action: PayloadAction<OnboardingDestination | null>) {
      state.destination = action.payload;
    },
  },
  extraReducers: builder =>
    // Imported or restored preferences supersede the answers that were given before them.
    builder.addCase(storageKeysWritten, (state, action) => {
      if (action.payload.includes(LOG_DOCUMENTS.preferences.key)) {
        state.answers = initialState.answers;
      }
    }),
  selectors: {
    selectDraftAnswers: state => state.answers,
    selectOnboardingStep: state => state.step,
    selectOnboardingDestination: state => state.destination,
  },
});

export const { draftChanged, destinationChanged } = onboardingSlice.actions;
export const { selectDraftAnswers, selectOnboardingStep, selectOnboardingDestination } =
  onboardingSlice.selectors;
