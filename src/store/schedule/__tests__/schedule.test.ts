import { setImmediate as waitForListeners } from 'node:timers/promises';
import { createTestStore } from '../../../../test/support/createTestStore';
import { toTimestamp } from '../../../domain/calendar/localDate';
import { deviceSettingsChanged } from '../../device/deviceSettingsSlice';
import { saveAnswers } from '../../onboarding/answerThunks';
import { startWorkout } from '../../workout/startWorkout';
import { skipWorkout } from '../scheduleThunks';
import { selectTodayOverview } from '../todaySelectors';

async function createBriefStore({ scenario = 'two-workouts', permission = 'granted' } = {}) {
  const { store, services } = await createTestStore({ scenario });
  services.notifications.permission = permission;
  store.dispatch(deviceSettingsChanged({ morningBrief: true }));

  async function readReminders() {
    await waitForListeners();
    return services.notifications.reminders;
  }
  await waitForListeners();
  return { store, services, readReminders };
}

describe('Morning brief', () => {
  it('lists the targets of each planned day', async () => {
    const { readReminders } = await createBriefStore();

    expect(await readReminders()).toContainEqual({
      timestamp: toTimestamp('2027-01-14', '07:30'),
      title: 'Today: Upper B',
      body: expect.stringMatching(/^Bench Press 3 × \d · [\d.]+ kg\n.+\n.+\nand 2 more exercises$/),
    });
  });

  it('uses the gym days when no plan is active', async () => {
    const { readReminders } = await createBriefStore({ scenario: 'no-plan' });

    const [reminder] = await readReminders();

    expect(reminder).toMatchObject({
      timestamp: toTimestamp('2027-01-13', '07:30'),
      title: 'Gym day',
    });
  });

  it('moves with the plan when the gym days change', async () => {
    const { store, readReminders } = await createBriefStore();

    await store.dispatch(saveAnswers({ gymDays: [1, 3, 4, 5] }, 'reschedule'));

    const [reminder] = await readReminders();
    expect(reminder).toMatchObject({
      timestamp: toTimestamp('2027-01-13', '07:30'),
      title: 'Today: Lower A',
    });
  });

  it('moves when morningTime changes', async () => {
    const { store, readReminders } = await createBriefStore();

    store.dispatch(deviceSettingsChanged({ morningTime: '06:05' }));

    const [reminder] = await readReminders();
    expect(reminder.timestamp).toBe(toTimestamp('2027-01-12', '06:05'));
  });

  it('drops the brief of a skipped workout', async () => {
    const { store, readReminders } = await createBriefStore();
    const { workout } = selectTodayOverview(store.getState(), '2027-01-12');

    await store.dispatch(skipWorkout(workout));

    const [reminder] = await readReminders();
    expect(reminder.title).toBe('Today: Upper B');
  });

  it('drops today’s brief when a workout starts before morningTime', async () => {
    const { store, services, readReminders } = await createBriefStore();
    services.clock.setTime('2027-01-12T06:45:00');

    await store.dispatch(startWorkout({ kind: 'empty' }));

    const [reminder] = await readReminders();
    expect(reminder.timestamp).toBe(toTimestamp('2027-01-14', '07:30'));
  });

  it('cancels every brief when it is turned off', async () => {
    const { store, readReminders } = await createBriefStore();

    store.dispatch(deviceSettingsChanged({ morningBrief: false }));

    expect(await readReminders()).toEqual([]);
  });

  it('starts on resume after a denied permission is granted', async () => {
    const { services, readReminders } = await createBriefStore({ permission: 'denied' });
    expect(await readReminders()).toEqual([]);
    services.notifications.permission = 'granted';

    services.lifecycle.emit('active');

    expect(await readReminders()).toHaveLength(7);
  });
});

describe('selectTodayOverview', () => {
  it('lists the targets after a launch that reads no sessions key', async () => {
    const { services } = await createTestStore({ scenario: 'two-workouts' });
    services.keyValueStore.readKeys = [];

    const { store } = await createTestStore({ services });

    expect(
      selectTodayOverview(store.getState(), '2027-01-14').targets[0].lastResult,
    ).not.toBeNull();
    expect(services.keyValueStore.readKeys.filter(key => key.startsWith('sessions:'))).toEqual([]);
  });
});
