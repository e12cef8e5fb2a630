import { mapValues, range } from 'es-toolkit';
import { buildFoodEntry } from '../../../../test/builders/foodBuilders';
import { buildProgram, buildSession } from '../../../../test/builders/recordBuilders';
import {
  createLogSyncDevices,
  createSyncDevice,
} from '../../../../test/support/storage/syncDevice';
import { trainingSummaryDocument } from '../../derived/derivedDocuments';
import { collections } from '../../records/collections';
import { savePreferences } from '../../records/preferencesRepository';
import { queueShowOnTV } from '../photos/photoSyncSettings';

const { sessions, programs, food } = collections;

async function createSyncedPair() {
  const [phone, tablet] = await createLogSyncDevices(2);
  const history = ['2026-11-02', '2026-12-07', '2027-01-04'].map(date => buildSession({ date }));
  await tablet.saveRecords(sessions, ...history);
  await tablet.saveRecords(programs, buildProgram());
  await tablet.commitChange(savePreferences, { units: 'lb' });
  const sets = [await tablet.savePhotoSet(), await tablet.savePhotoSet()];
  for (const device of [tablet, phone]) {
    await device.enablePhotoSync();
    await device.runSync();
  }
  return { phone, tablet, history, sets };
}

/** Returns a device with saves and deletions, of records and of photos, to push and to pull. */
async function prepareTwoWaySync() {
  const { phone, tablet, history, sets } = await createSyncedPair();
  for (const [index, device] of [phone, tablet].entries()) {
    await device.saveRecords(sessions, buildSession());
    await device.deleteRecords(sessions, history[index]);
    await device.savePhotoSet();
    await device.photoVault.deleteSet(sets[index].id, 'local');
  }
  await phone.commitChange(queueShowOnTV, true);
  await tablet.runSync();
  return phone;
}

async function prepareErase() {
  const { phone } = await createSyncedPair();
  await phone.photoVault.eraseAll();
  await phone.savePhotoSet();
  return phone;
}

async function prepareRestore() {
  const phone = createSyncDevice((await createSyncedPair()).phone.cloud);
  phone.services.clock.advanceTime(60_000);
  await phone.saveRecords(programs, buildProgram({ name: 'Starter plan' }));
  await phone.saveRecords(food, buildFoodEntry());
  await phone.enableLogSync();
  await phone.enablePhotoSync();
  return phone;
}

async function prepareRestoreOfMissingFiles() {
  const { phone } = await createSyncedPair();
  phone.services.photoFileStore.files.clear();
  return phone;
}

/** Copies the device's storage and its cloud. */
function cloneDevice({ cloud, services }) {
  const clone = createSyncDevice(
    mapValues(cloud, zone => ({
      ...zone,
      changeLog: [...zone.changeLog],
      records: { ...zone.records },
    })),
  );
  clone.services.keyValueStore.values = new Map(services.keyValueStore.values);
  clone.services.photoFileStore.files = new Map(services.photoFileStore.files);
  clone.services.secureStore.secrets = new Map(services.secureStore.secrets);
  clone.cloudStore.pageSize = 2;
  return clone;
}

/** Syncs a clone whose writes reject where `shouldFail(writeIndex)`, and relaunches it. */
async function syncWithFaults(original, shouldFail) {
  const { cloud, services, runSync } = cloneDevice(original);
  let writeCount = 0;
  const spies = [
    [services.keyValueStore, 'setMany'],
    [services.photoFileStore, 'writeFile'],
    [services.photoFileStore, 'deleteSet'],
    [services.secureStore, 'setSecret'],
  ].map(([store, method]) => {
    const write = store[method];
    return jest.spyOn(store, method).mockImplementation((...args) => {
      writeCount += 1;
      return shouldFail(writeCount - 1)
        ? Promise.reject(new Error(`Simulated failure of ${method}`))
        : write(...args);
    });
  });
  const { failures } = await runSync();
  spies.forEach(spy => spy.mockRestore());
  return { device: createSyncDevice(cloud, services), failures, writeCount };
}

async function readContents(device) {
  const sets = await device.listPhotoSets();
  const { log, photos } = await device.readState();
  return {
    records: await Promise.all(Object.values(collections).map(device.readRecords)),
    summary: await device.database.read(trainingSummaryDocument),
    envelopes: await Promise.all(
      sets.map(async ({ id }) => (await device.photoVault.exportSet(id))?.envelope),
    ),
    fileSizes: mapValues(
      Object.fromEntries(device.services.photoFileStore.files),
      bytes => bytes.length,
    ),
    showOnTV: photos.showOnTV,
    isSettled: [log, photos].every(channel => channel.isEnabled && !channel.hasPendingChanges),
  };
}

async function restoreContents(cloud) {
  const device = createSyncDevice(cloud);
  await device.enableLogSync();
  await device.enablePhotoSync();
  await device.runSync();
  return readContents(device);
}

describe.each([
  ['a two-way sync', prepareTwoWaySync, { recordCount: 5, setCount: 2 }],
  ['an erase followed by an upload', prepareErase, { recordCount: 5, setCount: 1 }],
  ['a restore on a new phone', prepareRestore, { recordCount: 7, setCount: 2 }],
  ['a restore of missing files', prepareRestoreOfMissingFiles, { recordCount: 5, setCount: 2 }],
])('%s', (_name, prepareDevice, { recordCount, setCount }) => {
  let original, expected, writeCount;

  beforeAll(async () => {
    original = await prepareDevice();
    const baseline = await syncWithFaults(original, () => false);
    writeCount = baseline.writeCount;
    expected = await readContents(baseline.device);
  });

  test('ends with every record and photo set when no write fails', () => {
    expect(expected.records.flat()).toHaveLength(recordCount);
    expect(expected.envelopes.filter(Boolean)).toHaveLength(setCount);
    expect(expected.isSettled).toBe(true);
  });

  test.each([
    ['a failure of', (index, faultIndex) => index === faultIndex],
    ['a kill at', (index, faultIndex) => index >= faultIndex],
  ])(
    'ends the same on the device and in iCloud after %s each write',
    async (_fault, shouldFail) => {
      for (const faultIndex of range(writeCount)) {
        const { device, failures } = await syncWithFaults(original, index =>
          shouldFail(index, faultIndex),
        );

        await device.runSync();

        expect(Object.values(failures)).toContain('failed');
        expect([faultIndex, await readContents(device)]).toEqual([faultIndex, expected]);
        expect([faultIndex, await restoreContents(device.cloud)]).toEqual([faultIndex, expected]);
      }
    },
    120_000,
  );
});
