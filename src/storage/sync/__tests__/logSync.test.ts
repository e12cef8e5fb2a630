import { range } from 'es-toolkit';
import { buildSession } from '../../../../test/builders/recordBuilders';
import {
  createLogSyncDevices,
  createSyncDevice,
  getCloudRecords,
  interceptRequest,
} from '../../../../test/support/storage/syncDevice';
import { CloudError } from '../../../services/sync/CloudError';
import { FORMAT_VERSION } from '../../database/storageFormat';
import { collections } from '../../records/collections';
import { setLogSyncEnabled } from '../log/logQueue';
import { logSyncStateDocument, updateDocument } from '../syncDocuments';
import { unbindAccount } from '../syncState';

const { sessions } = collections;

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

test('saves nothing once sync is turned off during a push', async () => {
  const [phone] = await createLogSyncDevices(1);
  await phone.saveRecords(sessions, buildSession());
  interceptRequest(phone, 'afterRequest', 'fetchRecords', () =>
    phone.commitChange(setLogSyncEnabled, false),
  );

  await phone.runSync();

  expect(countCloudRecords(phone)).toBe(0);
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

  test('discards a page when the account changed during its request', async () => {
    const { phone } = await createSyncedSession();
    const otherPhone = createSyncDevice(phone.cloud);
    otherPhone.cloudStore.setAccountId('account-2');
    await otherPhone.enableLogSync();
    interceptRequest(otherPhone, 'beforeRequest', 'fetchChanges', () =>
      otherPhone.cloudStore.setAccountId('account-1'),
    );

    await otherPhone.runSync();

    expect(await otherPhone.readRecords(sessions)).toEqual([]);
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

  test('does not recreate a deleted zone after an app update', async () => {
    const { phone } = await createSyncedSession();
    await phone.cloudStore.deleteZone('log');
    await phone.commitChange(updateDocument, logSyncStateDocument, {
      outdatedFormatVersion: FORMAT_VERSION - 1,
    });

    await phone.runSync();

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
