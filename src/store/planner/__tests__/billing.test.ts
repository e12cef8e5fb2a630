import { setImmediate as flushTasks } from 'node:timers/promises';
import { buildErrorResponse } from '../../../../dev/planner/fakePlannerServer';
import { createTestStore } from '../../../../test/support/createTestStore';
import { createPlannerStore } from '../../../../test/support/store/plannerStore';
import { flushSettings } from '../../persistence/storageThunks';
import { purchasePro, refreshEntitlement, restorePro } from '../billingThunks';
import {
  selectEntitlement,
  selectLastReceiptTransmission,
  selectProStatus,
} from '../entitlementSlice';

const MS_PER_HOUR = 3_600_000;

it('never calls the server for a lifter without a purchase', async () => {
  const { store, services } = await createTestStore({ scenario: 'comeback' });

  services.lifecycle.emit('active');
  await store.dispatch(restorePro());

  expect(services.plannerNetwork.requests).toEqual([]);
  expect(selectLastReceiptTransmission(store.getState())).toBeNull();
});

it.each(['trial', 'active', 'expired'])('restores a subscription that is %s', async status => {
  const { store, services } = await createPlannerStore();
  services.storeClient.subscription = status;

  await store.dispatch(restorePro());

  expect(selectProStatus(store.getState())).toBe(status);
  expect(selectLastReceiptTransmission(store.getState()).host).toBe('127.0.0.1:5055');
});

it.each([
  ['yearly', 'trial'],
  ['monthly', 'active'],
])('starts the %s plan as %s and finishes its transaction', async (plan, expected) => {
  const { store, services } = await createPlannerStore();

  await store.dispatch(purchasePro(plan));

  expect(selectProStatus(store.getState())).toBe(expected);
  expect(services.storeClient.hasUnfinishedPurchase).toBe(false);
});

it('grants no Pro for a receipt that the server rejects', async () => {
  const { store, network } = await createPlannerStore();
  network.queuedResponses.push(buildErrorResponse(422, 'invalid_receipt'));

  expect(await store.dispatch(purchasePro('monthly'))).toBe('rejected');
  expect(selectProStatus(store.getState())).toBe('none');
});

it('verifies a purchase once the server is reachable again', async () => {
  const { store, services, network } = await createPlannerStore();
  network.isReachable = false;
  await store.dispatch(purchasePro('monthly'));
  network.isReachable = true;

  services.connectivity.setOnline(true);
  await flushTasks();

  expect(selectProStatus(store.getState())).toBe('active');
});

it('buys no second plan while the first purchase is unverified', async () => {
  const { store, services, network } = await createPlannerStore();
  network.isReachable = false;
  await store.dispatch(purchasePro('yearly'));

  expect(await store.dispatch(purchasePro('monthly'))).toBe('unreachable');
  expect(services.storeClient.subscription).toBe('trial');
});

it('buys a plan after a subscription has expired', async () => {
  const { store } = await createPlannerStore({ subscription: 'expired' });

  expect(await store.dispatch(purchasePro('monthly'))).toBe('pro');
});

it.each([
  ['our server', ({ plannerNetwork }) => (plannerNetwork.isReachable = false)],
  [
    'the store’s server',
    ({ plannerNetwork }) =>
      plannerNetwork.queuedResponses.push(buildErrorResponse(503, 'store_unavailable')),
  ],
  ['the store app', ({ storeClient }) => (storeClient.isAvailable = false)],
  ['the keychain', ({ secureStore }) => (secureStore.isAvailable = false)],
])(
  'keeps the last good entitlement at launch when %s is unavailable',
  async (_name, injectFault) => {
    const app = await createPlannerStore({ subscription: 'active' });
    await app.store.dispatch(flushSettings());
    app.services.clock.advanceTime(72 * MS_PER_HOUR);
    injectFault(app.services);

    const { store } = await createTestStore({ services: app.services });
    await flushTasks();

    expect(store.getState().entitlement).toMatchObject({
      entitlement: selectEntitlement(app.store.getState()),
      isVerificationUnreachable: true,
    });
  },
);

it('ends Pro when the store no longer lists the subscription', async () => {
  const { store, services } = await createPlannerStore({ subscription: 'active' });
  services.storeClient.subscription = null;

  await store.dispatch(refreshEntitlement());

  expect(selectProStatus(store.getState())).toBe('expired');
});

it.each([
  [23, 0],
  [24, 1],
])('on resuming after %i hours, sends %i receipts', async (hourCount, expected) => {
  const { services, network } = await createPlannerStore({ subscription: 'active' });
  services.clock.advanceTime(hourCount * MS_PER_HOUR);

  services.lifecycle.emit('active');
  await flushTasks();

  expect(network.requests).toHaveLength(expected);
});
