import { buildErrorResponse } from '../../../../dev/planner/fakePlannerServer';
import { buildOneDayDraft } from '../../../../test/builders/draftBuilders';
import { createTestStore } from '../../../../test/support/createTestStore';
import { createPlannerStore } from '../../../../test/support/store/plannerStore';
import { flushSettings } from '../../persistence/storageThunks';
import { requestTextChanged, selectLastPlanTransmission } from '../plannerSlice';

function listIdempotencyKeys(network) {
  return network.requests.map(({ headers }) => headers['Idempotency-Key']);
}

async function generateAfterDelay(app, delayMs) {
  const status = app.generatePlan();
  await jest.advanceTimersByTimeAsync(delayMs);
  return status;
}

it('sends the previewed body with the install token from the keychain', async () => {
  const app = await createPlannerStore();

  await app.generatePlan();

  const [{ url, headers, body }] = app.network.requests;
  expect(url).toBe('http://127.0.0.1:5055/plan');
  expect(body).toBe((await app.buildRequest()).body);
  expect(headers.Authorization).toBe(
    `Bearer ${app.services.secureStore.secrets.get('installToken')}`,
  );
});

it('keeps the text, the draft and the transmission after a relaunch', async () => {
  const app = await createPlannerStore();
  app.store.dispatch(requestTextChanged('Three days'));
  await app.generatePlan();
  await app.store.dispatch(flushSettings());

  const { store, services } = await createTestStore({ services: app.services });

  expect(store.getState().planner).toMatchObject({
    requestText: 'Three days',
    savedDraft: { draft: { name: 'Three-Day Full Body' } },
  });
  expect(selectLastPlanTransmission(store.getState())).toEqual({
    sentAt: services.clock.now(),
    host: '127.0.0.1:5055',
  });
});

it.each([
  [buildErrorResponse(402, 'pro_required'), 'proRequired'],
  [buildErrorResponse(413, 'body_too_large'), 'requestRejected'],
  [buildErrorResponse(429, 'free_limit_reached'), 'freeLimit'],
  [buildErrorResponse(429, 'ip_limit_reached'), 'dailyLimit'],
  [buildErrorResponse(429, 'monthly_limit_reached'), 'monthlyLimit'],
  [buildErrorResponse(502, 'unusable_draft'), 'unusableDraft'],
  [buildErrorResponse(503, 'budget_exhausted'), 'unavailable'],
  [{ status: 502, body: '<html>Bad Gateway</html>' }, 'unavailable'],
])('reports %j as %s', async (response, expected) => {
  const app = await createPlannerStore();
  app.network.queuedResponses.push(response);

  expect(await app.generatePlan()).toBe(expected);
});

it('sends a subscriber’s receipt after a 402 and repeats the request', async () => {
  const app = await createPlannerStore({ scenario: 'comeback', subscription: 'active' });
  app.network.queuedResponses.push(buildErrorResponse(402, 'pro_required'));

  expect(await app.generatePlan()).toBe('drafted');
  expect(app.network.requests.map(({ url }) => new URL(url).pathname)).toEqual([
    '/plan',
    '/entitlement',
    '/plan',
  ]);
});

it('sends nothing after three workouts without Pro', async () => {
  const app = await createPlannerStore({ scenario: 'comeback' });

  expect(await app.generatePlan()).toBe('proRequired');
  expect(app.network.requests).toEqual([]);
});

it('sends nothing while offline', async () => {
  const app = await createPlannerStore();
  app.services.connectivity.setOnline(false);

  expect(await app.generatePlan()).toBe('offline');
  expect(selectLastPlanTransmission(app.store.getState())).toBeNull();
});

it('times out after 30 s', async () => {
  const app = await createPlannerStore();
  app.network.outcome = 'timeout';

  expect(await generateAfterDelay(app, 30_000)).toBe('timeout');
});

it('collects a timed-out plan by polling with the same key', async () => {
  const app = await createPlannerStore();
  app.network.queuedResponses.push(
    new Promise(() => {}),
    { ...buildErrorResponse(409, 'plan_in_progress'), retryAfterSec: 3 },
    { ...buildErrorResponse(503, 'server_busy'), retryAfterSec: 1 },
  );
  await generateAfterDelay(app, 30_000);

  expect(await generateAfterDelay(app, 4000)).toBe('drafted');
  const keys = listIdempotencyKeys(app.network);
  expect(keys).toEqual(Array(4).fill(keys[0]));
});

it('uses a new key when the request changes', async () => {
  const app = await createPlannerStore();
  app.network.isReachable = false;
  await app.generatePlan();
  app.store.dispatch(requestTextChanged('Four days'));

  await app.generatePlan();

  expect(new Set(listIdempotencyKeys(app.network)).size).toBe(2);
});

it('uses a new key after a draft that only the app rejects', async () => {
  const app = await createPlannerStore();
  app.network.queuedResponses.push({
    status: 200,
    body: buildOneDayDraft({ movementName: 'x'.repeat(100) }),
  });
  await app.generatePlan();

  await app.generatePlan();

  expect(new Set(listIdempotencyKeys(app.network)).size).toBe(2);
});

it('sends nothing when cancelled before it starts', async () => {
  const app = await createPlannerStore();

  expect(await app.generatePlan({ signal: AbortSignal.abort() })).toBe('cancelled');
  expect(app.network.requests).toEqual([]);
});
