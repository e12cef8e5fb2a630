import { noop, range } from 'es-toolkit';
import { buildSession } from '../../../../test/builders/recordBuilders';
import { createFakeServices } from '../../../../test/fakes/createFakeServices';
import { createTestStore, stopStore } from '../../../../test/support/createTestStore';
import { createSyncDevice, interceptRequest } from '../../../../test/support/storage/syncDevice';
import { listSets } from '../../../domain/workout/activeWorkout';
import { CloudError } from '../../../services/sync/CloudError';
import { collections } from '../../../storage/records/collections';
import { saveRecords } from '../../../storage/records/writeRecords';
import { selectActiveProgram } from '../../log/logSelectors';
import { runTransaction, updatePreferences } from '../../log/logThunks';
import { startWorkout } from '../../workout/startWorkout';
import { finishWorkout, logWorkoutSet } from '../../workout/workoutThunks';
import { setLogSync } from '../syncSettingsThunks';

const SESSION = buildSession();

async function createSyncingStore(options) {
  const device = await createTestStore(options);
  await device.store.dispatch(setLogSync(true));
  await jest.advanceTimersByTimeAsync(0);
  return device;
}

function saveSession(store, otherSessions = []) {
  return store.dispatch(
    runTransaction(transaction =>
      saveRecords(transaction, collections.sessions, [SESSION, ...otherSessions]),
    ),
  );
}

function isSessionInCloud({ cloudStore }) {
  return JSON.stringify(cloudStore.cloud).includes(SESSION.id);
}

test('sends no request while sync is off', async () => {
  const services = createFakeServices();
  services.cloudStore.beforeRequest = jest.fn();
  const { store } = await createTestStore({ services });

  await saveSession(store);
  await jest.advanceTimersByTimeAsync(600_000);

  expect(services.cloudStore.beforeRequest).not.toHaveBeenCalled();
});

test('pushes an offline edit when connectivity returns after a restart', async () => {
  const { store, services } = await createSyncingStore();
  services.connectivity.setOnline(false);
  await saveSession(store);
  stopStore(store);
  await createTestStore({ services });
  await jest.advanceTimersByTimeAsync(0);

  services.connectivity.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(isSessionInCloud(services)).toBe(true);
});

test('doubles the delay between failed attempts', async () => {
  const { store, services } = await createSyncingStore();
  const startedAt = Date.now();
  const attemptSeconds = [];
  services.cloudStore.beforeRequest = () => {
    attemptSeconds.push((Date.now() - startedAt) / 1000);
    throw new CloudError('unknown');
  };

  await saveSession(store);
  await jest.advanceTimersByTimeAsync(40_000);

  expect(attemptSeconds).toEqual([3, 7, 15, 31]);
});

test.each([
  [29_000, false],
  [30_000, true],
])('%i ms into a 30 s rate limit, a foreground sync pushes: %s', async (elapsedMs, expected) => {
  const { store, services } = await createSyncingStore();
  interceptRequest(services, 'beforeRequest', 'saveRecords', () =>
    Promise.reject(new CloudError('rateLimited', { retryAfterMs: 30_000 })),
  );
  await saveSession(store);
  await jest.advanceTimersByTimeAsync(3000);
  services.clock.advanceTime(elapsedMs);

  services.lifecycle.emit('active');
  await jest.advanceTimersByTimeAsync(0);

  expect(isSessionInCloud(services)).toBe(expected);
});

describe('during a workout', () => {
  async function startSyncingWorkout() {
    const { store, services } = await createSyncingStore({ scenario: 'two-workouts' });
    await jest.advanceTimersByTimeAsync(600_000);
    const programDayId = selectActiveProgram(store.getState()).days.at(-1).id;
    const { session } = await store.dispatch(startWorkout({ kind: 'day', programDayId }));
    const logFirstSet = () => store.dispatch(logWorkoutSet(listSets(session)[0].set.id));
    return { store, services, session, logFirstSet };
  }

  test('logs a set while an iCloud request has no response', async () => {
    const { services, logFirstSet } = await startSyncingWorkout();
    services.cloudStore.beforeRequest = () => new Promise(noop);
    await jest.advanceTimersByTimeAsync(600_000);
    services.keyValueStore.writes = [];

    await logFirstSet();

    expect(services.keyValueStore.writes.flatMap(Object.keys)).toEqual(['activeSession']);
  });

  test('records when the live session was sent, for the Privacy page', async () => {
    const { store, services } = await startSyncingWorkout();

    await jest.advanceTimersByTimeAsync(1000);

    expect(store.getState().sync.liveSessionSentAt).toBe(services.clock.now());
  });

  test.each([
    [1, true],
    [21, false],
  ])('pushes %i records: %s', async (recordCount, expected) => {
    const { store, services } = await startSyncingWorkout();

    await saveSession(
      store,
      range(recordCount - 1).map(() => buildSession()),
    );
    await jest.advanceTimersByTimeAsync(600_000);

    expect(isSessionInCloud(services)).toBe(expected);
  });

  test.each([
    ['the app enters the background', ({ services }) => services.lifecycle.emit('background')],
    ['the workout is finished', ({ store, session }) => store.dispatch(finishWorkout(session.id))],
  ])('resumes a deferred push when %s', async (_name, leaveWorkout) => {
    const workout = await startSyncingWorkout();
    await workout.logFirstSet();
    await saveSession(
      workout.store,
      range(20).map(() => buildSession()),
    );
    await jest.advanceTimersByTimeAsync(600_000);

    await leaveWorkout(workout);
    await jest.advanceTimersByTimeAsync(3000);

    expect(isSessionInCloud(workout.services)).toBe(true);
  });
});

test('workouts started on two devices both survive', async () => {
  const phone = await createSyncingStore({ scenario: 'two-workouts' });
  const tablet = await createSyncingStore(createSyncDevice(phone.services.cloudStore.cloud));
  const programDayId = selectActiveProgram(phone.store.getState()).days.at(-1).id;
  const sessionIds = [];
  for (const { store } of [phone, tablet]) {
    const { session } = await store.dispatch(startWorkout({ kind: 'day', programDayId }));
    await store.dispatch(logWorkoutSet(listSets(session)[0].set.id));
    sessionIds.push(session.id);
  }

  for (const [index, { store }] of [phone, tablet].entries()) {
    await store.dispatch(finishWorkout(sessionIds[index]));
    await jest.advanceTimersByTimeAsync(600_000);
  }

  for (const { store } of [phone, tablet]) {
    expect(store.getState().log.trainingSummary.recentSessions.map(({ id }) => id)).toEqual(
      expect.arrayContaining(sessionIds),
    );
  }
});

test('switching kg → lb → kg changes no stored value except the write time of the preferences', async () => {
  const { store, services } = await createTestStore({ scenario: 'two-workouts' });
  function readValues() {
    const values = Object.fromEntries(services.keyValueStore.values);
    return { ...values, preferences: values.preferences.replace(/"updatedAt":\d+/, '') };
  }
  const expectedValues = readValues();

  await store.dispatch(updatePreferences({ units: 'lb' }));
  await store.dispatch(updatePreferences({ units: 'kg' }));

  expect(readValues()).toEqual(expectedValues);
});
