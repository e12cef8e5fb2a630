import { buildWeight } from '../../../../test/builders/recordBuilders';
import { createTestStore } from '../../../../test/support/createTestStore';
import { bodyWeightApi } from '../bodyWeightApi';
import { saveBodyWeight } from '../bodyWeightThunks';

let store;
let services;

function readLog() {
  const request = { today: '2027-01-11' };
  return store
    .dispatch(bodyWeightApi.endpoints.getBodyWeights.initiate(request, { forceRefetch: true }))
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

it.each([
  ['2026-12-28', '2027-01-04'],
  ['2026-12-27', undefined],
])('finds the entry within seven days of %s: %s', async (date, expectedDate) => {
  const query = bodyWeightApi.endpoints.getNearestBodyWeight.initiate(date);
  expect((await store.dispatch(query).unwrap())?.date).toBe(expectedDate);
});

it('reads the last three months with entries as recent, oldest first', async () => {
  for (const date of ['2026-09-01', '2026-10-01', '2026-11-01']) {
    await store.dispatch(saveBodyWeight({ date, weight: buildWeight(80) }));
  }
  services.keyValueStore.values.set('bodyWeights:2026-12', '{');
  const query = bodyWeightApi.endpoints.getRecentBodyWeights.initiate();
  const { entries } = await store.dispatch(query).unwrap();
  expect(entries.map(entry => entry.date)).toEqual(['2026-10-01', '2026-11-01', '2027-01-04']);
});
