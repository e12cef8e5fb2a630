import { createSelector } from '@reduxjs/toolkit';
import type { LocalDate } from '../../domain/calendar/localDate';
import { buildTodayOverview } from '../../domain/schedule/todayOverview';
import { buildWeekStrip } from '../../domain/schedule/weekStrip';
import type { Session } from '../../domain/session/session';
import { selectTrainingContext } from '../log/logSelectors';
import type { RootState } from '../types';
import { selectActiveWorkout } from '../workout/workoutSlice';
import { selectSchedule } from './scheduleSelectors';

function selectDateArgument(_state: RootState, today: LocalDate): LocalDate {
  return today;
}

function selectGymDateArgument(
  _state: RootState,
  today: LocalDate,
  gymDate: LocalDate = today,
): LocalDate {
  return gymDate;
}

function selectActiveSession(state: RootState): Session | null {
  return selectActiveWorkout(state)?.session ?? null;
}

export const selectWeekStrip = createSelector([selectSchedule, selectDateArgument], buildWeekStrip);

export const selectTodayOverview = createSelector(
  [
    selectSchedule,
    selectTrainingContext,
    selectActiveSession,
    selectDateArgument,
    selectGymDateArgument,
  ],
  buildTodayOverview,
);
