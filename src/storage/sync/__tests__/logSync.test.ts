import { range } from 'es-toolkit';
import {
  buildExercise,
  buildProgram,
  buildProgramDay,
  buildSession,
  buildSessionExercise,
} from '../../../../test/builders/recordBuilders';
import {
  createLogSyncDevices,
  createSyncDevice,
  getCloudRecords,
  interceptRequest,
} from '../../../../test/support/syncDevice';
import { addDays } from '../../../domain/calendar/localDate';
import { DEFAULT_PREFERENCES } from '../../../domain/preferences/preferences';
import { findActiveProgram } from '../../../domain/program/program';
import { CloudError } from '../../../services/sync/CloudError';
import { FORMAT_VERSION } from '../../database/storageFormat';
import { collections } from '../../records/collections';
import { savePreferences } from '../../records/preferencesRepository';
import { logSyncStateDocument, updateDocument } from '../syncDocuments';
import { unbindAccount } from '../syncState';

const { sessions, programs, exercises, preferences } = collections;

async function createSyncedSession() {
  const [phone, tablet] = await createLogSyncDevices(2);
  const session = buildSession();
  await phone.saveRecords(sessions, session);
  await phone.runSync();
  const [cloudRecord] = Object.values(getCloudRecords(phone.cloud, 'log'));
  return { phone, tablet, session, cloudRecord };
}

function changePayload(cloudRecord, changes) {
  cloudRecord.payload = JSON.stringify({ ...JSON.parse(cloudRecord.payload), ...changes });
}

function countCloudRecords({ cloud }, accountId) {
  return Object.keys(getCloudRecords(cloud, 'log', accountId)).length;
}

test('a deletion wins a tie with an edit', async () => {
  const { phone, tablet, session } = await createSyncedSession();
  await tablet.runSync();
  await phone.deleteRecords(sessions, session);
  await tablet.saveRecords(sessions, { ...session, note: 'Edited' });
  await phone.runSync();

  await tablet.runSync();

  expect(await tablet.readRecords(sessions)).toEqual([]);
});

test('halves a batch that iCloud refuses as too large', async () => {
  const [phone] = await createLogSyncDevices(1);
  await phone.saveRecords(sessions, ...range(10).map(() => buildSession()));
  phone.cloudStore.maxBatchSize = 3;

  await phone.runSync();

  expect(countCloudRecords(phone)).toBe(10);
});

describe('unreadable records', () => {
  test.each([
    ['an invalid record', { record: { id: 'x' } }],
    ['an unknown collection', { collection: 'pendingOperations' }],
    ['a tombstone with an invalid month', { record: null, month: 'x' }],
    ['a newer format', { formatVersion: FORMAT_VERSION + 1 }],
  ])('skips %s', async (_name, changes) => {
    const { tablet, cloudRecord } = await createSyncedSession();
    const keys = await tablet.database.listKeys();
    changePayload(cloudRecord, changes);

    const { failures } = await tablet.runSync();

    expect(failures).toEqual({});
    expect(await tablet.database.listKeys()).toEqual(keys);
  });

  test('does not overwrite a newer format', async () => {
    const { phone, session, cloudRecord } = await createSyncedSession();
    changePayload(cloudRecord, { formatVersion: FORMAT_VERSION + 1 });
    await phone.deleteRecords(sessions, session);

    await phone.runSync();

    expect(Object.values(getCloudRecords(phone.cloud, 'log'))).toEqual([cloudRecord]);
    expect((await phone.readState()).log.outdatedFormatVersion).toBe(FORMAT_VERSION);
  });

  test('pulls the skipped records after an app update', async () => {
    const { tablet, cloudRecord } = await createSyncedSession();
    changePayload(cloudRecord, { formatVersion: FORMAT_VERSION + 1 });
    await tablet.runSync();
    changePayload(cloudRecord, { formatVersion: FORMAT_VERSION });
    await tablet.commitChange(updateDocument, logSyncStateDocument, {
      outdatedFormatVersion: FORMAT_VERSION - 1,
    });

    await tablet.runSync();

    expect(await tablet.readRecords(sessions)).toHaveLength(1);
  });
});

describe('first merge', () => {
  async function createNewPhone() {
    const [oldPhone] = await createLogSyncDevices(1);
    await oldPhone.commitChange(savePreferences, { units: 'lb' });
    await oldPhone.saveRecords(programs, buildProgram({ name: 'Cloud plan' }));
    await oldPhone.runSync();
    const phone = createSyncDevice(oldPhone.cloud);
    phone.services.clock.advanceTime(60_000);
    await phone.saveRecords(exercises, buildExercise({ id: 'bench' }));
    await phone.saveRecords(
      programs,
      buildProgram({ name: 'Starter plan', days: [buildProgramDay({ exerciseIds: ['bench'] })] }),
    );
    await phone.enableLogSync();
    return phone;
  }

  test('keeps the cloud preferences over newer answers and adds local nutrition goals', async () => {
    const phone = await createNewPhone();
    const nutritionGoals = { ...DEFAULT_PREFERENCES.nutritionGoals, kcal: 2400 };
    await phone.commitChange(savePreferences, { units: 'kg', nutritionGoals });

    await phone.runSync();

    expect(await phone.readRecords(preferences)).toMatchObject([{ units: 'lb', nutritionGoals }]);
  });

  test('keeps the cloud plan active and an unused starter plan inactive', async () => {
    const phone = await createNewPhone();

    await phone.runSync();

    expect(await phone.readRecords(programs)).toMatchObject([
      { name: 'Cloud plan', active: true },
      { name: 'Starter plan', active: false },
    ]);
  });

  test('keeps a local plan active once it has a workout', async () => {
    const phone = await createNewPhone();
    await phone.saveRecords(
      sessions,
      buildSession({ exercises: [buildSessionExercise({ exerciseId: 'bench' })] }),
    );

    await phone.runSync();

    expect(findActiveProgram(await phone.readRecords(programs)).name).toBe('Starter plan');
  });
});

describe('accounts and zones', () => {
  test.each([
    ['signedOut', null],
    ['accountChanged', 'account-2'],
  ])('reports %s, keeps the log and sends nothing', async (failure, accountId) => {
    const { phone } = await createSyncedSession();
    const cloudText = JSON.stringify(phone.cloud);
    await phone.saveRecords(sessions, buildSession());
    phone.cloudStore.setAccountId(accountId);

    const { failures } = await phone.runSync();

    expect(failures).toEqual({ log: failure });
    expect(await phone.readRecords(sessions)).toHaveLength(2);
    expect(JSON.stringify(phone.cloud)).toBe(cloudText);
  });

  test('uploads the log to a new account once the previous one is unbound', async () => {
    const { phone } = await createSyncedSession();
    phone.cloudStore.setAccountId('account-2');
    await phone.commitChange(unbindAccount);

    await phone.runSync();

    expect(countCloudRecords(phone, 'account-2')).toBe(1);
  });

  test('turns off and keeps the log when the zone was deleted', async () => {
    const { phone } = await createSyncedSession();
    await phone.cloudStore.deleteZone('log');

    await phone.runSync();

    expect((await phone.readState()).log).toMatchObject({ isEnabled: false, wasZoneDeleted: true });
    expect(await phone.readRecords(sessions)).toHaveLength(1);
    expect(phone.cloud).toEqual({});
  });

  test.each(['tokenExpired', 'encryptionKeyReset'])(
    'uploads the log again after %s',
    async code => {
      const { phone } = await createSyncedSession();
      await phone.cloudStore.deleteZone('log');
      interceptRequest(phone, 'beforeRequest', 'fetchChanges', () =>
        Promise.reject(new CloudError(code)),
      );

      await phone.runSync();

      expect(countCloudRecords(phone)).toBe(1);
    },
  );
});

describe('long histories', () => {
  const SESSIONS_PER_YEAR = 52;

  async function createSyncedHistory(yearCount) {
    const [phone, tablet] = await createLogSyncDevices(2);
    await phone.saveRecords(
      sessions,
      ...range(yearCount * SESSIONS_PER_YEAR).map(index =>
        buildSession({ date: addDays('2027-01-04', -7 * index) }),
      ),
    );
    await phone.runSync();
    return { phone, tablet };
  }

  test.each([1, 10])('one new workout is 1 upload and 1 download at %i years', async yearCount => {
    const { phone, tablet } = await createSyncedHistory(yearCount);
    for (const device of [phone, tablet]) {
      await device.runSync();
      device.cloudStore.transferredRecordCount = 0;
    }
    phone.services.clock.advanceTime(60_000);
    await phone.saveRecords(sessions, buildSession({ date: '2027-01-11' }));

    await phone.runSync();
    await tablet.runSync();

    expect([phone, tablet].map(({ cloudStore }) => cloudStore.transferredRecordCount)).toEqual([
      1, 1,
    ]);
  });

  test('a ten-year restore resumes from its saved progress after a kill', async () => {
    const { tablet } = await createSyncedHistory(10);
    tablet.services.keyValueStore.remainingWriteCount = 2;
    await tablet.runSync();
    tablet.services.keyValueStore.remainingWriteCount = Infinity;
    tablet.cloudStore.transferredRecordCount = 0;
    const relaunched = createSyncDevice(tablet.cloud, tablet.services);
    const { pulledRecordCount } = (await relaunched.readState()).log;

    await relaunched.runSync();

    expect([pulledRecordCount, relaunched.cloudStore.transferredRecordCount]).toEqual([400, 120]);
    expect(await relaunched.readRecords(sessions)).toHaveLength(520);
  });
});
