import { screen, waitFor } from '@testing-library/react-native';
import { toTimestamp } from '../../src/domain/calendar/localDate';
import { acceptDefaultAnswers, renderFreshInstall } from '../support/screens/onboardingActions';
import { pressControl, relaunchApp, renderApp } from '../support/renderApp';

describe('acceptance check 1', () => {
  it('resumes onboarding at the same step with the earlier answers after a kill', async () => {
    const app = await renderApp();
    await pressControl('Get started');
    await pressControl(/Get stronger/, 'radio');
    await pressControl('Continue');
    await pressControl(/Advanced/, 'radio');
    await pressControl('Continue');
    await pressControl('Saturday', 'checkbox');

    await relaunchApp(app);

    expect(await screen.findByText('3 of 6')).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Saturday' })).toBeChecked();
    await pressControl('Back');
    expect(screen.getByRole('radio', { name: /Advanced/ })).toBeChecked();
    await pressControl('Back');
    expect(screen.getByRole('radio', { name: /Get stronger/ })).toBeChecked();
  });
});

describe('acceptance check 2', () => {
  it('dates workout one the next gym day and sets its reminder after setup outside gym hours', async () => {
    const { services } = await renderFreshInstall('2027-01-11T21:30:00');
    await acceptDefaultAnswers();
    await pressControl(/Morning reminder/, 'switch');

    await pressControl('Go to Today');

    expect(await screen.findByText('Workout one')).toBeOnTheScreen();
    expect(screen.getByText('Wednesday 13 January')).toBeOnTheScreen();
    await waitFor(() =>
      expect(services.notifications.reminders[0]).toMatchObject({
        timestamp: toTimestamp('2027-01-13', '07:30'),
        title: 'Today: Full Body B',
      }),
    );
  });
});
