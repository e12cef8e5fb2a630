import { createSelector } from '@reduxjs/toolkit';
import type { LocalDate } from '../../domain/calendar/localDate';
import { buildDraftPreview } from '../../domain/planner/draftPreview';
import type { TrainingState } from '../../domain/planner/resolveDraft';
import type { Session } from '../../domain/session/session';
import {
  buildPlannerContext,
  type PlannerContext,
} from '../../services/planner/context/buildPlannerContext';
import type { PlanRequest } from '../../services/planner/Planner';
import {
  selectActiveProgram,
  selectFreeWorkoutsUsed,
  selectTrainingContext,
  selectTrainingSummary,
} from '../log/logSelectors';
import type { RootState } from '../types';
import {
  selectAiProvider,
  selectExcludedParts,
  selectRequestText,
  selectSavedDraft,
} from './plannerSlice';

export const selectTrainingState = createSelector(
  [selectTrainingContext, selectActiveProgram, (_state: RootState, today: LocalDate) => today],
  (context, activeProgram, today): TrainingState => ({ context, activeProgram, today }),
);

export const selectPlannerContext = createSelector(
  [
    selectTrainingState,
    selectTrainingSummary,
    selectExcludedParts,
    (_state: RootState, _today: LocalDate, sessions: readonly Session[]) => sessions,
    (_state: RootState, _today: LocalDate, _sessions: readonly Session[], isAdjustment: boolean) =>
      isAdjustment,
  ],
  (training, { recentSessions: sessionDigests }, excludedParts, sessions, isAdjustment) =>
    buildPlannerContext({ ...training, sessions, sessionDigests, excludedParts, isAdjustment }),
);

export const selectPlanRequest = createSelector(
  [
    selectAiProvider,
    selectRequestText,
    selectFreeWorkoutsUsed,
    (_state: RootState, context: PlannerContext) => context,
  ],
  (provider, requestText, freeWorkoutsUsed, context): PlanRequest => {
    const body = { requestText: requestText.trim(), context };
    return provider === 'own'
      ? { provider, body }
      : { provider, body: { ...body, freeWorkoutsUsed } };
  },
);

export const selectDraftPreview = createSelector(
  [selectSavedDraft, selectTrainingState],
  (saved, training) => saved && buildDraftPreview(saved.draft, training, saved.isAdjustment),
);
