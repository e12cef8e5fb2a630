import { buildWeight } from '../../../../test/builders/recordBuilders';
import { createTestStore } from '../../../../test/support/createTestStore';
import { bodyWeightApi } from '../bodyWeightApi';
import { saveBodyWeight } from '../bodyWeightThunks';

let store;
let services;

function readLog() {
  return store
    .dispatch(bodyWeightApi.endpoints.getBodyWeights.initiate(undefined, { forceRefetch: true }))
    .unwrap();
}

beforeEach(async () => {
  ({ store, services } = await createTestStore());
  await store.dispatch(saveBodyWeight({ date: '2027-01-04', weight: buildWeight(80) }));
});

it('replaces the entry of the same date', async () => {
  await store.dispatch(saveBodyWeight({ date: '2027-01-04', weight: buildWeight(79) }));
  expect((await readLog()).entries).toMatchObject([{ weight: { value: '79' } }]);
});

it.each(['2027-01-05', '2026-12-31'])('moves an entry to %s', async date => {
  const [entry] = (await readLog()).entries;
  await store.dispatch(saveBodyWeight({ ...entry, date }, entry));
  expect((await readLog()).entries).toMatchObject([{ date }]);
});

it('reads the other months when one is damaged', async () => {
  services.keyValueStore.values.set('bodyWeights:2026-12', '{');
  expect(await readLog()).toMatchObject({
    entries: [{ date: '2027-01-04' }],
    failures: [{ key: 'bodyWeights:2026-12' }],
  });
});
