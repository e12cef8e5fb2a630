import { buildSession } from '../../../test/builders/recordBuilders';
import { createTestDatabase } from '../../../test/support/createTestDatabase';
import { StorageWriteError } from '../database/storageErrors';
import { freeWorkoutsDocument } from '../derived/freeWorkouts';
import { collections } from '../records/collections';
import { readAllRecords } from '../records/readRecords';
import { readSession } from '../records/sessionRepository';

const { sessions } = collections;

describe('saveRecords', () => {
  it('writes a session and its derived keys in one transaction', async () => {
    const { commitSave, keyValueStore } = createTestDatabase();
    await commitSave(sessions, buildSession());
    expect(keyValueStore.writes.map(entries => Object.keys(entries).sort())).toEqual([
      [
        'freeWorkoutsUsed',
        'movementHistory:bench-press',
        'sessionMonths',
        'sessions:2027-01',
        'trainingSummary',
      ],
    ]);
  });

  it('keeps both of two concurrent writes to one key', async () => {
    const { commitSave, database } = createTestDatabase();
    await Promise.all([commitSave(sessions, buildSession()), commitSave(sessions, buildSession())]);
    expect(await readAllRecords(database, sessions)).toHaveLength(2);
  });

  it('writes nothing when a record is invalid', async () => {
    const { commitSave, keyValueStore } = createTestDatabase();
    await expect(commitSave(sessions, buildSession({ endedAt: NaN }))).rejects.toThrow('endedAt');
    expect(keyValueStore.writes).toEqual([]);
  });

  it('raises updatedAt when the clock has moved back', async () => {
    const { commitSave, database, clock } = createTestDatabase();
    const session = buildSession();
    const firstWriteTime = clock.now();
    await commitSave(sessions, session);
    clock.advanceTime(-60_000);
    await commitSave(sessions, session);
    expect((await readSession(database, session.id)).updatedAt).toBe(firstWriteTime + 1);
  });

  it('keeps one copy of a session that moves to another month', async () => {
    const { commitSave, database } = createTestDatabase();
    const session = buildSession({ date: '2027-01-04' });
    await commitSave(sessions, session);
    await commitSave(sessions, { ...session, date: '2026-12-30' });
    expect(await readAllRecords(database, sessions)).toMatchObject([{ date: '2026-12-30' }]);
  });

  it('rejects with StorageWriteError when the write fails', async () => {
    const { commitSave, keyValueStore } = createTestDatabase();
    keyValueStore.remainingWriteCount = 0;
    await expect(commitSave(sessions, buildSession())).rejects.toThrow(StorageWriteError);
  });
});

describe('deleteRecords', () => {
  it('replaces the record with a tombstone', async () => {
    const { commitSave, commitDelete, database, clock } = createTestDatabase();
    const session = buildSession();
    await commitSave(sessions, session);
    await commitDelete(sessions, session);
    expect(await database.read(sessions.getDocument('2027-01'))).toEqual({
      records: [],
      tombstones: [{ id: session.id, updatedAt: clock.now() + 1 }],
    });
  });
});

describe('free workout count', () => {
  it('counts a session once when it is saved twice', async () => {
    const { commitSave, database } = createTestDatabase();
    const session = buildSession();
    await commitSave(sessions, session);
    await commitSave(sessions, session);
    expect(await database.read(freeWorkoutsDocument)).toEqual([session.id]);
  });

  it('does not fall when a session is deleted', async () => {
    const { commitSave, commitDelete, database } = createTestDatabase();
    const session = buildSession();
    await commitSave(sessions, session);
    await commitDelete(sessions, session);
    expect(await database.read(freeWorkoutsDocument)).toEqual([session.id]);
  });

  it.each([
    ['an imported', { importId: 'import-1' }],
    ['a skipped', { status: 'skipped', exercises: [] }],
  ])('ignores %s session', async (_description, overrides) => {
    const { commitSave, database } = createTestDatabase();
    await commitSave(sessions, buildSession(overrides));
    expect(await database.read(freeWorkoutsDocument)).toEqual([]);
  });
});
