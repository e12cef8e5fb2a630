import { act, screen } from '@testing-library/react-native';
import { pressControl, renderApp } from '../../../../test/support/renderApp';

async function renderPlans(storeState = {}) {
  const app = await renderApp({ scenario: 'two-workouts' });
  Object.assign(app.services.storeClient, storeState);
  await pressControl('Settings');
  await pressControl(/Ironsage Pro/);
  await pressControl('See plans');
  return app;
}

it('returns to Settings with Pro active after a monthly purchase', async () => {
  await renderPlans();
  await pressControl(/Monthly/, 'radio');

  await pressControl('Subscribe');

  expect(await screen.findByRole('button', { name: /Ironsage Pro.*Active/ })).toBeOnTheScreen();
});

it('offers no trial to a former subscriber', async () => {
  await renderPlans({ subscription: 'expired' });

  expect(await screen.findByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
  expect(screen.queryByText(/trial/)).toBeNull();
});

it.each([
  ['cancelled', 'You weren’t charged.'],
  ['pending', 'Purchase pending'],
  ['failed', 'That didn’t go through'],
])('explains a purchase that is %s', async (purchaseStatus, expected) => {
  await renderPlans({ purchaseStatus });

  await pressControl('Start free trial');

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('starts Pro when a pending purchase is approved', async () => {
  const { services } = await renderPlans({ purchaseStatus: 'pending' });
  await pressControl('Start free trial');

  await act(() => services.storeClient.changeSubscription('trial'));

  expect(await screen.findByRole('button', { name: /Ironsage Pro.*Trial/ })).toBeOnTheScreen();
});

it('loads the prices on Retry', async () => {
  const { services } = await renderPlans({ isAvailable: false });
  await screen.findByText('Prices unavailable');
  services.storeClient.isAvailable = true;

  await pressControl('Retry');

  expect(await screen.findByRole('radio', { name: /Yearly.*Save 33%/ })).toBeChecked();
});

it('shows the age of the entitlement when verification is unreachable', async () => {
  const { services } = await renderPlans();
  await pressControl('Start free trial');
  await pressControl(/Ironsage Pro/);
  services.plannerNetwork.isReachable = false;
  services.clock.setTime('2027-01-14T18:00:00');

  await act(() => services.lifecycle.emit('active'));

  expect(await screen.findByText('Pro stays on in the meantime.')).toBeOnTheScreen();
  expect(screen.getByText(/Last verified 3 days ago/)).toBeOnTheScreen();
});
