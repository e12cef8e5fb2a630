import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../../test/fakes/createFakeServices';
import { pressControl, renderApp } from '../../../../test/support/renderApp';

async function enableHealthSync(healthOverrides = {}) {
  const services = createFakeServices();
  Object.assign(services.healthSource, healthOverrides);
  const app = await renderApp({ scenario: 'first-workout', services });
  await pressControl('Settings');
  await pressControl(/^Health sync/, 'switch');
  await pressControl('Back');
  return app;
}

test('reads nothing while health sync is off', async () => {
  const services = createFakeServices();
  const readDailySamples = jest.spyOn(services.healthSource, 'readDailySamples');

  await renderApp({ scenario: 'first-workout', services });

  expect(readDailySamples).not.toHaveBeenCalled();
});

test('shows a value on Today without storing it', async () => {
  const { store, services } = await enableHealthSync({
    readDailySamples: async (quantity, { endAt }) =>
      quantity === 'steps' ? [{ timestamp: endAt - 1, value: 6420.25 }] : [],
  });

  expect(await screen.findByText('6,420')).toBeOnTheScreen();
  expect(JSON.stringify([store.getState(), services.keyValueStore.writes])).not.toContain(
    '6420.25',
  );
});

test('does not compare today’s steps with whole days', async () => {
  await enableHealthSync({
    readDailySamples: async (quantity, { endAt }) =>
      quantity === 'steps'
        ? [
            { timestamp: endAt - 48 * 3_600_000, value: 9000 },
            { timestamp: endAt - 1, value: 1234 },
          ]
        : [],
  });

  expect(await screen.findByText('1,234')).toBeOnTheScreen();
  expect(screen.queryByText(/7,766/)).toBeNull();
});

test.each([
  ['denied access', { isDenied: true }],
  ['a failed read', { readSleepIntervals: () => Promise.reject(new Error('Database locked')) }],
])('hides the card after %s', async (_name, healthOverrides) => {
  const { services } = await enableHealthSync(healthOverrides);

  expect(services.healthSource.accessRequestCount).toBe(1);
  expect(screen.queryByText('From Health')).toBeNull();
});

test('shows the heart rate during a workout', async () => {
  await enableHealthSync({
    readHeartRates: async ({ endAt }) => [{ timestamp: endAt, value: 131 }],
  });

  await pressControl('Start');

  expect(
    await screen.findByRole('img', { name: 'Heart rate 131 beats a minute' }),
  ).toBeOnTheScreen();
});
