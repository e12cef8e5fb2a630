import { buildSession } from '../../../test/builders/recordBuilders';
import { createTestDatabase } from '../../../test/support/createTestDatabase';
import { exportRawValues } from '../database/recovery';
import { trainingSummaryDocument } from '../derived/derivedDocuments';
import { getMovementHistoryDocument } from '../derived/movementHistoryDocument';
import { collections } from '../records/collections';
import { readAllRecords, readRecords } from '../records/readRecords';

const { sessions } = collections;
const JANUARY_KEY = 'sessions:2027-01';
const TRUNCATED_VALUE = '{"version":1,"data":{"rec';

describe.each([
  ['truncated JSON', TRUNCATED_VALUE, 'damaged'],
  ['an invalid record', '{"version":1,"data":{"records":[{}],"tombstones":[]}}', 'damaged'],
  ['a newer format', '{"version":2,"data":{}}', 'newer'],
])('a key that holds %s', (_description, storedValue, expectedKind) => {
  it(`fails a read as ${expectedKind}`, async () => {
    const { database, keyValueStore } = createTestDatabase();
    keyValueStore.values.set(JANUARY_KEY, storedValue);
    await expect(readRecords(database, sessions, '2027-01')).rejects.toMatchObject({
      failure: { key: JANUARY_KEY, kind: expectedKind },
    });
  });

  it('is not overwritten by a save', async () => {
    const { commitSave, keyValueStore } = createTestDatabase();
    keyValueStore.values.set(JANUARY_KEY, storedValue);
    await Promise.allSettled([commitSave(sessions, buildSession())]);
    expect(keyValueStore.values.get(JANUARY_KEY)).toBe(storedValue);
  });
});

describe('a damaged month', () => {
  async function createDamagedDatabase() {
    const storage = createTestDatabase();
    await storage.commitSave(sessions, buildSession({ date: '2026-12-01' }), buildSession());
    storage.keyValueStore.values.set(JANUARY_KEY, TRUNCATED_VALUE);
    return storage;
  }

  it('leaves the other months readable', async () => {
    const { database } = await createDamagedDatabase();
    expect(await readRecords(database, sessions, '2026-12')).toHaveLength(1);
  });

  it('accepts new sessions after quarantine', async () => {
    const { database, commitSave } = await createDamagedDatabase();
    await database.quarantineKey(JANUARY_KEY);
    await commitSave(sessions, buildSession());
    expect(await readAllRecords(database, sessions)).toHaveLength(2);
  });

  it('stays in the raw export after quarantine', async () => {
    const { database, keyValueStore } = await createDamagedDatabase();
    await database.quarantineKey(JANUARY_KEY);
    expect(Object.values(JSON.parse(await exportRawValues(keyValueStore)))).toContain(
      TRUNCATED_VALUE,
    );
  });
});

describe('a damaged derived key', () => {
  it('is rebuilt on read', async () => {
    const { database, commitSave, keyValueStore } = createTestDatabase();
    await commitSave(sessions, buildSession());
    const expectedSummary = await database.read(trainingSummaryDocument);
    keyValueStore.values.set(trainingSummaryDocument.key, TRUNCATED_VALUE);
    expect(await database.read(trainingSummaryDocument)).toEqual(expectedSummary);
  });

  it('is rebuilt when a save needs it', async () => {
    const { database, commitSave, keyValueStore } = createTestDatabase();
    const historyDocument = getMovementHistoryDocument('bench-press');
    await commitSave(sessions, buildSession());
    keyValueStore.values.set(historyDocument.key, TRUNCATED_VALUE);
    await commitSave(sessions, buildSession());
    expect(await database.read(historyDocument)).toHaveLength(2);
  });
});
