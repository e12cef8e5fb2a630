import { buildFoodEntry } from '../../../../test/builders/foodBuilders';
import { createTestStore } from '../../../../test/support/createTestStore';
import { readFoodDay, readFoodHistory } from '../../../storage/food/foodRepository';
import { collections } from '../../../storage/records/collections';
import { readAllRecords } from '../../../storage/records/readRecords';
import { addFoodEntries, deleteFoodEntries, updateFoodEntry } from '../foodThunks';

async function createFoodLog(dates) {
  const app = await createTestStore();
  await app.store.dispatch(addFoodEntries(dates.map(date => buildFoodEntry({ date }))));
  app.services.keyValueStore.readKeys = [];
  return { ...app, readEntries: () => readAllRecords(app.database, collections.food) };
}

test('moves an entry to another month under a new id', async () => {
  const { store, readEntries } = await createFoodLog(['2027-01-01']);
  const [entry] = await readEntries();
  await store.dispatch(updateFoodEntry(entry, { date: '2026-12-31' }));
  expect(await readEntries()).toMatchObject([
    { date: '2026-12-31', id: expect.not.stringMatching(entry.id) },
  ]);
});

test('undoing a move to another month restores the one original entry', async () => {
  const { store, readEntries } = await createFoodLog(['2027-01-01']);
  const [entry] = await readEntries();
  const undo = await store.dispatch(updateFoodEntry(entry, { date: '2026-12-31', servings: 4 }));
  await undo();
  expect(await readEntries()).toEqual([{ ...entry, updatedAt: expect.any(Number) }]);
});

describe('an entry that changed after it was opened', () => {
  async function createStaleEntry() {
    const log = await createFoodLog(['2027-01-11']);
    const [staleEntry] = await log.readEntries();
    await log.store.dispatch(updateFoodEntry(staleEntry, { servings: 3 }));
    return { ...log, staleEntry };
  }

  test('an edit of another field keeps the newer amount', async () => {
    const { store, readEntries, staleEntry } = await createStaleEntry();
    await store.dispatch(updateFoodEntry(staleEntry, { ...staleEntry, meal: 'lunch' }));
    expect(await readEntries()).toMatchObject([{ meal: 'lunch', servings: 3 }]);
  });

  test('undoing its deletion restores the newer amount', async () => {
    const { store, readEntries, staleEntry } = await createStaleEntry();
    const undo = await store.dispatch(deleteFoodEntries([staleEntry]));
    await undo();
    expect(await readEntries()).toMatchObject([{ servings: 3 }]);
  });
});

test('opening a day reads only its month', async () => {
  const { database, services } = await createFoodLog(['2026-12-31', '2027-01-11']);
  await readFoodDay(database, '2027-01-11');
  expect(services.keyValueStore.readKeys).toEqual(['food:2027-01', 'water:2027-01']);
});

test('recents read only the last three months that have entries', async () => {
  const { database, services } = await createFoodLog([
    '2025-01-01',
    '2025-02-01',
    '2025-03-01',
    '2026-06-01',
  ]);
  await readFoodHistory(database, 'dinner', '2027-01-11');
  expect(services.keyValueStore.readKeys).toEqual(['food:2025-02', 'food:2025-03', 'food:2026-06']);
});

test('recents read a future month in addition to the last three', async () => {
  const months = ['2026-11', '2026-12', '2027-01', '2027-02'];
  const { database, services } = await createFoodLog(months.map(month => `${month}-01`));
  await readFoodHistory(database, 'dinner', '2027-01-31');
  expect(services.keyValueStore.readKeys).toEqual(months.map(month => `food:${month}`));
});
