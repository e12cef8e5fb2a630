import { screen } from '@testing-library/react-native';
import { pressControl, relaunchApp, renderApp } from '../support/renderApp';

const PRICE_PATTERN = /\$\d/;

function queryPrices() {
  return screen.queryAllByText(PRICE_PATTERN, { includeHiddenElements: true });
}

async function finishWorkout() {
  for (const name of [/^Set 1,/, 'Done', 'Finish', 'Finish anyway']) {
    await pressControl(name);
  }
  await screen.findByText('Workout complete');
}

async function renderThirdSummary() {
  const app = await renderApp({ scenario: 'two-workouts' });
  await pressControl('Start');
  await finishWorkout();
  return app;
}

describe('acceptance check 9: Pro visibility', () => {
  it('offers Restore and no price behind the Pro row before the first workout', async () => {
    await renderApp({ scenario: 'first-workout' });
    await pressControl('Settings');

    await pressControl(/Ironsage Pro/);

    expect(await screen.findByRole('button', { name: 'Restore purchases' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'See plans' })).toBeNull();
    expect(queryPrices()).toHaveLength(0);
  });

  it('shows prices only behind the Pro row after two workouts', async () => {
    await renderApp({ scenario: 'two-workouts' });
    await pressControl('Settings');
    expect(queryPrices()).toHaveLength(0);

    await pressControl(/Ironsage Pro/);
    await pressControl('See plans');

    expect(await screen.findAllByRole('radio', { name: PRICE_PATTERN })).toHaveLength(2);
  });

  it.each(['first-workout', 'two-workouts'])(
    'leads to no price after a 402 in %s',
    async scenario => {
      const { services } = await renderApp({ scenario });
      services.plannerNetwork.outcome = '402';
      await pressControl('Plan', 'tab');
      await pressControl(/AI Planner/);
      await screen.findByText('See the exact text');

      await pressControl('Generate');

      expect(await screen.findByText('What Pro adds')).toBeOnTheScreen();
      expect(screen.queryByRole('button', { name: 'See plans' })).toBeNull();
      expect(queryPrices()).toHaveLength(0);
    },
  );

  it('shows the intro, and then prices, after the third Summary', async () => {
    await renderThirdSummary();

    await pressControl('Done');

    expect(await screen.findByText('Three workouts in')).toBeOnTheScreen();
    expect(queryPrices()).toHaveLength(0);
    await pressControl('See plans');
    expect(await screen.findAllByRole('radio', { name: PRICE_PATTERN })).toHaveLength(2);
  });

  it('does not repeat a dismissed intro after the fourth Summary', async () => {
    const app = await renderThirdSummary();
    await pressControl('Done');
    await pressControl('Not now');
    app.services.clock.setTime('2027-01-18T17:42:00');
    await relaunchApp(app);
    await pressControl('Start');
    await finishWorkout();

    await pressControl('Done');

    expect(await screen.findByRole('button', { name: 'Settings' })).toBeOnTheScreen();
    expect(screen.queryByText('Three workouts in')).toBeNull();
  });
});
