import { act, screen, waitFor } from '@testing-library/react-native';
import { buildWeight } from '../../../../test/builders/recordBuilders';
import { pressControl, renderApp } from '../../../../test/support/renderApp';
import { completeWorkout } from '../../../../test/support/store/workoutActions';
import { updatePreferences } from '../../../store/log/logThunks';
import { selectTodayOverview } from '../../../store/schedule/todaySelectors';
import { startWorkout } from '../../../store/workout/startWorkout';
import { selectActiveWorkout } from '../../../store/workout/workoutSlice';

async function resumeApp(services, time) {
  services.clock.setTime(time);
  await act(() => services.lifecycle.emit('active'));
}

/** The scenarios plan Upper A on Monday 11, Lower A on Tuesday and Upper B on Thursday. */
async function renderToday(date = '2027-01-11', scenario = 'two-workouts') {
  const app = await renderApp({ scenario });
  await resumeApp(app.services, `${date}T17:42:00`);
  return {
    ...app,
    getActiveSession: () => selectActiveWorkout(app.store.getState())?.session,
    getFirstPlan: () => selectTodayOverview(app.store.getState(), date).targets[0].plan,
  };
}

describe('Today', () => {
  it('starts the due workout on Start', async () => {
    const { getActiveSession } = await renderToday();

    await pressControl('Start');

    expect(getActiveSession()).toMatchObject({ name: 'Upper A', scheduledFor: '2027-01-11' });
  });

  it.each([
    [/^Lower B/, 'Lower B'],
    [/Empty workout/, 'Workout'],
  ])('starts %s from the workout menu', async (label, name) => {
    const { getActiveSession } = await renderToday();
    await pressControl(/Do another workout/);

    await pressControl(label);

    expect(getActiveSession().name).toBe(name);
  });

  it('names the next workout on a rest day', async () => {
    await renderToday('2027-01-10');

    expect(screen.getByText('Rest day')).toBeOnTheScreen();
    expect(screen.getByText('Tomorrow: Upper A')).toBeOnTheScreen();
  });

  it('shows the next targets after today’s workout', async () => {
    await renderToday('2027-01-08');

    expect(screen.getByText('Done today')).toBeOnTheScreen();
    expect(screen.getByText('Upper A · Monday')).toBeOnTheScreen();
  });

  it.each([
    ['2027-01-12', 'Do it', { name: 'Upper A', scheduledFor: '2027-01-11' }],
    ['2027-01-13', 'Do it today', { name: 'Lower A', scheduledFor: '2027-01-12' }],
  ])('starts the missed workout on %s', async (date, label, expected) => {
    const { getActiveSession } = await renderToday(date);

    await pressControl(label);

    expect(getActiveSession()).toMatchObject(expected);
  });

  it('shows a rest day after the missed workout is skipped', async () => {
    await renderToday('2027-01-13');

    await pressControl('Skip it');

    expect(await screen.findByText('Rest day')).toBeOnTheScreen();
  });

  it('restores a skipped workout on Undo', async () => {
    await renderToday();
    await pressControl(/Do another workout/);
    await pressControl(/Skip today/);

    await pressControl('Undo');

    expect(await screen.findByRole('button', { name: 'Start' })).toBeOnTheScreen();
  });

  it('starts today’s workout after another one was completed', async () => {
    const app = await renderToday('2027-01-12');
    await act(() => completeWorkout(app, { weight: buildWeight(40) }));

    await pressControl('Do it');

    expect(app.getActiveSession()).toMatchObject({ name: 'Lower A', scheduledFor: '2027-01-12' });
  });

  it('dates a workout that was started on an earlier day', async () => {
    const { store, services } = await renderToday();
    await act(() => store.dispatch(startWorkout({ kind: 'empty' })));

    await resumeApp(services, '2027-01-13T08:00:00');

    expect(screen.getByText('Started Mon 11 Jan at 17:42')).toBeOnTheScreen();
  });

  it('keeps a workout due after midnight while its gym hours run', async () => {
    const { store, services } = await renderToday('2027-01-12');
    await act(() => store.dispatch(updatePreferences({ gymStart: '22:00', gymEnd: '02:00' })));

    await resumeApp(services, '2027-01-13T00:30:00');

    expect(screen.getByText('Up next')).toBeOnTheScreen();
  });

  it('ends every ramp of the workout on Skip ramps', async () => {
    await renderToday('2027-01-28');

    await pressControl('Skip ramps');

    expect(screen.queryByText(/ease in/)).not.toBeOnTheScreen();
  });

  it('restores the ramps on Undo', async () => {
    await renderToday('2027-01-28');
    await pressControl('Skip ramps');

    await pressControl('Undo');

    expect(await screen.findByText('Welcome back')).toBeOnTheScreen();
  });

  it('opens the Plan tab from the no-plan state', async () => {
    await renderApp({ scenario: 'no-plan' });

    await pressControl('Choose a program');

    expect(await screen.findByRole('tab', { name: 'Plan', selected: true })).toBeOnTheScreen();
  });
});

describe('reason sheet', () => {
  async function openTargetEditor(date, scenario) {
    const app = await renderToday(date, scenario);
    await pressControl(/^Bench Press/);
    await pressControl('Change target');
    return app;
  }

  it('is read-only during a workout', async () => {
    const { store } = await renderToday();
    const { workout } = selectTodayOverview(store.getState(), '2027-01-11');
    await act(() => store.dispatch(startWorkout({ kind: 'day', programDayId: workout.day.id })));

    await pressControl(/^Bench Press 3/);

    expect(await screen.findByText('The rule')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Change target' })).not.toBeOnTheScreen();
  });

  it('shows the previous target in the current unit', async () => {
    const { store } = await renderToday('2027-01-11', 'trained');
    await act(() => store.dispatch(updatePreferences({ units: 'lb' })));

    await pressControl(/^Bench Press/);

    expect(await screen.findByText(/^was .* lb$/)).toBeOnTheScreen();
  });

  it('stays closed when its target leaves Today and returns', async () => {
    const { services } = await renderToday();
    await pressControl(/^Bench Press/);
    await resumeApp(services, '2027-01-12T17:42:00');

    await resumeApp(services, '2027-01-18T17:42:00');

    await waitFor(() => expect(screen.queryByText('The rule')).not.toBeOnTheScreen());
  });

  it('restores the full target on Skip ramp', async () => {
    const { getFirstPlan } = await renderToday('2027-01-28');
    const { workingWeight } = getFirstPlan().state;
    await pressControl(/^Bench Press/);

    await pressControl('Skip ramp');

    expect(getFirstPlan().target.weight).toEqual(workingWeight);
    expect(screen.queryByRole('button', { name: 'Skip ramp' })).not.toBeOnTheScreen();
  });

  it('saves the changed target on a second attempt after a failed save', async () => {
    const { services, getFirstPlan } = await openTargetEditor('2027-01-14');
    const { reps } = getFirstPlan().target;
    await pressControl('Decrease reps');
    services.keyValueStore.remainingWriteCount = 0;
    await pressControl('Save target');
    await screen.findByText(/Couldn’t save/);
    services.keyValueStore.remainingWriteCount = Infinity;

    await pressControl('Save target');

    expect(getFirstPlan().target).toMatchObject({ reps: reps - 1, reason: { code: 'override' } });
  });

  it('rejects a target without a required weight', async () => {
    await openTargetEditor('2027-01-11', 'first-workout');

    await pressControl('Save target');

    expect(screen.getByText('Enter a weight.')).toBeOnTheScreen();
  });

  it('rejects reps above the range', async () => {
    await openTargetEditor('2027-01-14');
    for (let count = 0; count < 3; count += 1) {
      await pressControl('Increase reps');
    }

    await pressControl('Save target');

    expect(screen.getByText('This exercise’s range ends at 6 reps.')).toBeOnTheScreen();
  });
});
