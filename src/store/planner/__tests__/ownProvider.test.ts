import { buildDraft } from '../../../../test/builders/draftBuilders';
import { createPlannerStore } from '../../../../test/support/store/plannerStore';
import { COACH_PROMPT, PLAN_OUTPUT_SCHEMA } from '../../../services/api/coachPrompt.generated';
import { exportRawValues } from '../../../storage/database/recovery';
import { flushSettings } from '../../persistence/storageThunks';
import { removeOwnProvider, saveOwnProvider } from '../ownProviderThunks';

const CONNECTION = {
  presetId: 'custom',
  baseUrl: 'https://llm.example/v1',
  model: 'coach',
  apiKey: 'secret-key',
};

async function createOwnProviderStore(overrides = {}, options = {}) {
  const app = await createPlannerStore(options);
  await app.store.dispatch(saveOwnProvider({ ...CONNECTION, ...overrides }));
  return app;
}

function buildCompletion(message, finishReason = 'stop') {
  return { status: 200, body: { choices: [{ finish_reason: finishReason, message }] } };
}

const DRAFT_MESSAGE = { content: JSON.stringify(buildDraft()) };

it('sends only the previewed body to a chat completions endpoint', async () => {
  const app = await createOwnProviderStore();
  const { body } = await app.buildRequest();

  await app.generatePlan();

  expect(Object.keys(body)).toEqual(['requestText', 'context']);
  expect(app.network.requests).toMatchObject([
    {
      url: 'https://llm.example/v1/chat/completions',
      headers: { Authorization: 'Bearer secret-key' },
      body: {
        messages: [{ content: COACH_PROMPT }, { content: JSON.stringify(body) }],
        response_format: { json_schema: { strict: true, schema: PLAN_OUTPUT_SCHEMA } },
        store: false,
      },
    },
  ]);
});

it('uses the Messages protocol for Anthropic', async () => {
  const app = await createOwnProviderStore({ presetId: 'anthropic' });

  expect(await app.generatePlan()).toBe('drafted');
  expect(app.network.requests[0]).toMatchObject({
    url: 'https://llm.example/v1/messages',
    headers: { 'x-api-key': 'secret-key' },
    body: { system: COACH_PROMPT, output_config: { format: { schema: PLAN_OUTPUT_SCHEMA } } },
  });
});

it('drafts a plan after three workouts without Pro', async () => {
  const app = await createOwnProviderStore({}, { scenario: 'comeback' });

  expect(await app.generatePlan()).toBe('drafted');
});

it.each([
  ['401', { status: 401 }, 'keyRejected'],
  ['402', { status: 402 }, 'providerLimit'],
  ['404', { status: 404 }, 'modelRejected'],
  ['500', { status: 500 }, 'unavailable'],
  ['a refusal', buildCompletion({ ...DRAFT_MESSAGE, refusal: 'No' }), 'unusableDraft'],
  ['a truncated reply', buildCompletion(DRAFT_MESSAGE, 'length'), 'unusableDraft'],
  ['prose', buildCompletion({ content: 'Here is your plan' }), 'unusableDraft'],
])('reports a failure for %s', async (_name, response, expected) => {
  const app = await createOwnProviderStore();
  app.network.queuedResponses.push(response);

  expect(await app.generatePlan()).toBe(expected);
});

it('calls the provider again after a failure', async () => {
  const app = await createOwnProviderStore();
  app.network.queuedResponses.push({ status: 500 });
  await app.generatePlan();

  expect(await app.generatePlan()).toBe('drafted');
});

it('collects a slow reply on retry without a second call', async () => {
  const app = await createOwnProviderStore();
  app.network.queuedResponses.push(
    new Promise(resolve => setTimeout(resolve, 40_000, buildCompletion(DRAFT_MESSAGE))),
  );
  const firstStatus = app.generatePlan();
  await jest.advanceTimersByTimeAsync(40_000);

  expect([await firstStatus, await app.generatePlan()]).toEqual(['timeout', 'drafted']);
  expect(app.network.requests).toHaveLength(1);
});

it('never sends a key to an endpoint that it was not entered for', async () => {
  const app = await createOwnProviderStore();
  await app.store.dispatch(
    saveOwnProvider({ ...CONNECTION, baseUrl: 'https://other.example/v1', apiKey: '' }),
  );

  expect(await app.generatePlan()).toBe('keyMissing');
  expect(app.network.requests).toEqual([]);
});

it('keeps the key out of the state and the stored data', async () => {
  const { store, services, generatePlan } = await createOwnProviderStore();

  await generatePlan();
  await store.dispatch(flushSettings());

  expect(JSON.stringify(store.getState())).not.toContain('secret-key');
  expect(await exportRawValues(services.keyValueStore)).not.toContain('secret-key');
});

it('deletes the key and returns to the hosted planner on removal', async () => {
  const app = await createOwnProviderStore();

  await app.store.dispatch(removeOwnProvider());

  expect(app.services.secureStore.secrets.has('aiKey')).toBe(false);
  expect((await app.buildRequest()).provider).toBe('hosted');
});
