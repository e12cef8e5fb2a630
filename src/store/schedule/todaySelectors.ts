import { createSelector } from '@reduxjs/toolkit';
import type { LocalDate } from '../../domain/calendar/localDate';
import { buildTodayOverview } from '../../domain/schedule/todayOverview';
import { buildWeekStrip } from '../../domain/schedule/weekStrip';
import { selectTrainingContext } from '../log/logSelectors';
import type { RootState } from '../types';
import { selectSchedule } from './scheduleSelectors';

function selectDateArgument(_state: RootState, today: LocalDate): LocalDate {
  return today;
}

export const selectWeekStrip = createSelector([selectSchedule, selectDateArgument], buildWeekStrip);

export const selectTodayOverview = createSelector(
  [selectSchedule, selectTrainingContext, () => null, selectDateArgument],
  buildTodayOverview,
);
