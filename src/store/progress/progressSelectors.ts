import { createSelector } from '@reduxjs/toolkit';
import type { LocalDate } from '../../domain/calendar/localDate';
import { listMovementTrends } from '../../domain/statistics/movementTrends';
import { buildOverview } from '../../domain/statistics/overview';
import { selectMovementLibrary, selectTrainingSummary } from '../log/logSelectors';
import type { RootState } from '../types';

export const selectMovementTrends = createSelector(
  [selectTrainingSummary, selectMovementLibrary],
  listMovementTrends,
);

export const selectOverview = createSelector(
  [selectTrainingSummary, selectMovementLibrary, (_state: RootState, today: LocalDate) => today],
  buildOverview,
);
