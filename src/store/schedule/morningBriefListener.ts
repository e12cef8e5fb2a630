import { createSelector } from '@reduxjs/toolkit';
import type { LocalDate } from '../../domain/calendar/localDate';
import { formatMorningBrief } from '../../domain/schedule/formatMorningBrief';
import { listMorningBriefs } from '../../domain/schedule/morningBriefs';
import type { Reminder } from '../../services/device/Notifications';
import { selectDeviceSettings } from '../device/deviceSettingsSlice';
import { lifecycleChanged } from '../device/deviceStatusSlice';
import { selectTrainingContext } from '../log/logSelectors';
import { appLaunched, selectIsLaunched } from '../persistence/storageSlice';
import type { RootState, StartListening } from '../types';
import { selectActiveWorkout } from '../workout/workoutSlice';
import { selectSchedule } from './scheduleSelectors';

function selectBriefTime(state: RootState): string | null {
  const { hasCompletedOnboarding, morningBrief, morningTime } = selectDeviceSettings(state);
  return hasCompletedOnboarding && morningBrief ? morningTime : null;
}

function selectActiveDate(state: RootState): LocalDate | undefined {
  return selectActiveWorkout(state)?.session.date;
}

/** Everything that the briefs depend on; null while Morning brief is off. */
const selectBriefInput = createSelector(
  [selectBriefTime, selectSchedule, selectTrainingContext, selectActiveDate],
  (morningTime, schedule, context, activeDate) =>
    morningTime ? { morningTime, schedule, context, activeDate } : null,
);

function buildReminders(state: RootState, now: number): Reminder[] {
  const input = selectBriefInput(state);
  if (!input) {
    return [];
  }
  const { morningTime, schedule, context, activeDate } = input;
  const { gymDays } = context.preferences;
  return listMorningBriefs(schedule, { gymDays, morningTime, now })
    .filter(brief => brief.date !== activeDate)
    .map(brief => ({
      timestamp: brief.timestamp,
      ...formatMorningBrief(context, brief),
    }));
}

/** Launching and resuming extend the window of briefs and apply a new permission or time zone. */
export function registerMorningBriefListener(startListening: StartListening): void {
  startListening({
    predicate: (action, state, previousState) =>
      selectIsLaunched(state) &&
      (appLaunched.match(action) ||
        (lifecycleChanged.match(action) && action.payload === 'active') ||
        selectBriefInput(previousState) !== selectBriefInput(state)),
    effect: async (_action, { getState, extra }) => {
      const { notifications, clock } = extra.services;
      const isGranted = (await notifications.getPermission()) === 'granted';
      await notifications.scheduleReminders(
        isGranted ? buildReminders(getState(), clock.now()) : [],
      );
    },
  });
}
