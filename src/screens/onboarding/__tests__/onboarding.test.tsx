import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import {
  acceptDefaultAnswers,
  renderFreshInstall,
} from '../../../../test/support/screens/onboardingActions';
import { pressControl, renderApp } from '../../../../test/support/renderApp';
import { buildStarterPlan } from '../../../data/templates/starterPlan';
import { DEFAULT_PREFERENCES } from '../../../domain/preferences/preferences';
import { selectPreferences, selectPrograms } from '../../../store/log/logSelectors';
import { createProgram } from '../../../store/plan/programThunks';
import { selectActiveWorkout } from '../../../store/workout/workoutSlice';

afterEach(() => jest.restoreAllMocks());

describe('onboarding', () => {
  it('disables Continue when no gym day is selected', async () => {
    await renderApp();
    for (const name of ['Get started', 'Continue', 'Continue']) {
      await pressControl(name);
    }

    for (const name of ['Monday', 'Wednesday', 'Friday']) {
      await pressControl(name, 'checkbox');
    }

    expect(screen.getByText('Pick at least one day.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  it('shows the previous question when the Android back button is pressed', async () => {
    await renderApp();
    jest.replaceProperty(Platform, 'OS', 'android');
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    await pressControl('Get started');
    await pressControl('Continue');

    const [, handleBackPress] = addEventListener.mock.lastCall;
    await act(handleBackPress);

    expect(screen.getByText('1 of 6')).toBeOnTheScreen();
  });

  it('offers the next gym day’s reminder when today’s morning time has passed', async () => {
    await renderFreshInstall('2027-01-11T12:00:00');

    await acceptDefaultAnswers();

    expect(screen.getByText('Monday 11 January')).toBeOnTheScreen();
    expect(screen.getByText('Wednesday at 07:30')).toBeOnTheScreen();
  });

  it('opens workout one on Start now outside gym hours', async () => {
    const { store } = await renderFreshInstall('2027-01-11T21:30:00');
    await acceptDefaultAnswers();

    await pressControl('Start now');

    expect(await screen.findByRole('button', { name: 'Finish' })).toBeOnTheScreen();
    expect(selectActiveWorkout(store.getState()).session.scheduledFor).toBe('2027-01-13');
  });

  it('opens the Plan tab on Adjust the plan', async () => {
    await renderApp();
    await acceptDefaultAnswers();

    await pressControl(/Adjust the plan/);

    expect(await screen.findByRole('tab', { name: 'Plan', selected: true })).toBeOnTheScreen();
  });

  it('shows the no-plan state when the starter plan is skipped', async () => {
    await renderApp();
    await acceptDefaultAnswers();

    await pressControl(/Skip the starter plan/);

    expect(await screen.findByText('No plan yet')).toBeOnTheScreen();
  });

  it('keeps an imported program and takes its gym days', async () => {
    const { store } = await renderApp();
    const outline = {
      ...buildStarterPlan({ ...DEFAULT_PREFERENCES, gymDays: [2, 4] }),
      name: 'Imported plan',
    };
    await act(() => store.dispatch(createProgram(outline, { source: 'manual', active: true })));
    await acceptDefaultAnswers();
    await screen.findByText('Imported plan');

    await pressControl('Go to Today');

    expect(selectPrograms(store.getState())).toMatchObject([
      { name: 'Imported plan', active: true },
    ]);
    expect(selectPreferences(store.getState()).gymDays).toEqual([2, 4]);
  });

  it('finishes on Retry after a failed save', async () => {
    const { services } = await renderApp();
    await acceptDefaultAnswers();
    services.keyValueStore.remainingWriteCount = 0;
    await pressControl('Go to Today');
    services.keyValueStore.remainingWriteCount = Infinity;

    await pressControl('Retry');

    expect(await screen.findByRole('button', { name: 'Start' })).toBeOnTheScreen();
  });
});
