import { createSelector } from '@reduxjs/toolkit';
import type { Schedule } from '../../domain/schedule/plannedWorkouts';
import { selectActiveProgram, selectTrainingSummary } from '../log/logSelectors';

export const selectSchedule = createSelector(
  [selectActiveProgram, selectTrainingSummary],
  (program, summary): Schedule => ({ program, sessions: summary.recentSessions }),
);
