import { buildSession } from '../../../test/builders/recordBuilders';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { createTestStore } from '../../../test/support/createTestStore';
import { collections } from '../../storage/records/collections';
import { saveRecords } from '../../storage/records/writeRecords';
import { deviceSettingsChanged, selectDeviceSettings } from '../device/deviceSettingsSlice';
import { selectUnits } from '../log/logSelectors';
import { runTransaction, updatePreferences } from '../log/logThunks';
import { sessionApi } from '../log/sessionApi';
import {
  selectFailedSettingsSaveCount,
  selectIsLaunched,
  selectReadFailure,
} from '../persistence/storageSlice';
import { flushSettings, retryReads } from '../persistence/storageThunks';

const SETTINGS_KEY = 'device:deviceSettings';

async function changeMorningTime(store, morningTime) {
  store.dispatch(deviceSettingsChanged({ morningTime }));
  await store.dispatch(flushSettings());
}

async function readMorningTimeAfterRelaunch(services) {
  const { store } = await createTestStore({ services });
  return selectDeviceSettings(store.getState()).morningTime;
}

describe('a persisted slice', () => {
  it('is restored after a relaunch', async () => {
    const { store, services } = await createTestStore();
    await changeMorningTime(store, '06:15');
    expect(await readMorningTimeAfterRelaunch(services)).toBe('06:15');
  });

  it('is never written after its key fails to load', async () => {
    const services = createFakeServices();
    services.keyValueStore.values.set(SETTINGS_KEY, '{"ver');
    const { store } = await createTestStore({ services });
    await changeMorningTime(store, '06:15');
    expect(services.keyValueStore.values.get(SETTINGS_KEY)).toBe('{"ver');
  });

  it('reports a failed write', async () => {
    const { store, services } = await createTestStore();
    services.keyValueStore.remainingWriteCount = 0;
    await changeMorningTime(store, '06:15');
    expect(selectFailedSettingsSaveCount(store.getState())).toBeGreaterThan(0);
  });

  it('saves a failed write on the next flush', async () => {
    const { store, services } = await createTestStore();
    services.keyValueStore.remainingWriteCount = 0;
    await changeMorningTime(store, '06:15');
    services.keyValueStore.remainingWriteCount = Infinity;
    await store.dispatch(flushSettings());
    expect(await readMorningTimeAfterRelaunch(services)).toBe('06:15');
  });
});

describe('launchApp', () => {
  it('succeeds on retry after a read error', async () => {
    const services = createFakeServices();
    services.keyValueStore.unreadableKeys.add(SETTINGS_KEY);
    const { store } = await createTestStore({ services });
    services.keyValueStore.unreadableKeys.clear();
    await store.dispatch(retryReads());
    expect(selectIsLaunched(store.getState())).toBe(true);
  });

  it('reports a damaged derived key whose rebuild cannot be saved', async () => {
    const services = createFakeServices();
    services.keyValueStore.values.set('trainingSummary', '{"ver');
    services.keyValueStore.remainingWriteCount = 0;
    const { store } = await createTestStore({ services });
    expect(selectReadFailure(store.getState())).toMatchObject({ kind: 'unavailable' });
  });

  it('reads no session month', async () => {
    const { services } = await createTestStore({ scenario: 'two-workouts' });
    services.keyValueStore.readKeys.length = 0;
    await createTestStore({ services });
    expect(services.keyValueStore.readKeys.filter(key => key.startsWith('sessions:'))).toEqual([]);
  });
});

describe('a transaction', () => {
  it('updates the log slice when it commits', async () => {
    const { store } = await createTestStore();
    await store.dispatch(updatePreferences({ units: 'lb' }));
    expect(selectUnits(store.getState())).toBe('lb');
  });

  it('leaves the log slice unchanged when its write fails', async () => {
    const { store, services } = await createTestStore();
    services.keyValueStore.remainingWriteCount = 0;
    await Promise.allSettled([store.dispatch(updatePreferences({ units: 'lb' }))]);
    expect(selectUnits(store.getState())).toBe('kg');
  });

  it('refetches an open query of a written key', async () => {
    const { store } = await createTestStore();
    const session = buildSession();
    const { getSession } = sessionApi.endpoints;
    await store.dispatch(getSession.initiate(session.id));
    await store.dispatch(
      runTransaction(transaction => saveRecords(transaction, collections.sessions, [session])),
    );
    await Promise.all(store.dispatch(sessionApi.util.getRunningQueriesThunk()));
    expect(getSession.select(session.id)(store.getState()).data.id).toBe(session.id);
  });
});
