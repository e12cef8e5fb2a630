import { createSelector } from '@reduxjs/toolkit';
import type { LocalDate } from '../../domain/calendar/localDate';
import { listNextTargets } from '../../domain/history/nextTargets';
import { listMovementTrends } from '../../domain/statistics/movementTrends';
import { buildOverview } from '../../domain/statistics/overview';
import {
  selectMovementLibrary,
  selectTrainingContext,
  selectTrainingSummary,
} from '../log/logSelectors';
import { selectSchedule } from '../schedule/scheduleSelectors';
import type { RootState } from '../types';

function selectDate(_state: RootState, today: LocalDate): LocalDate {
  return today;
}

export const selectMovementTrends = createSelector(
  [selectTrainingSummary, selectMovementLibrary],
  listMovementTrends,
);

export const selectOverview = createSelector(
  [selectTrainingSummary, selectMovementLibrary, selectDate],
  buildOverview,
);

export const selectNextTargets = createSelector(
  [selectTrainingContext, selectSchedule, selectDate],
  listNextTargets,
);
