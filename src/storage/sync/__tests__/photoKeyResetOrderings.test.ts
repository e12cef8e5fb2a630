import { difference, range, uniq } from 'es-toolkit';
import { resetEncryptionKeys } from '../../../../test/fakes/sync/fakeCloudStore';
import {
  cloneDevices,
  createPhotoSyncDevices,
  createSyncDevice,
  listCloudSetIds,
} from '../../../../test/support/storage/syncDevice';
import { listPendingPhotoDeletes } from '../../photos/photoSyncQueue';
import { stopPhotoSync } from '../photos/photoSyncSettings';

const TIMEOUT_MS = 120_000;

/** Each changes the first device. The number counts the sets, from the first, that iCloud keeps. */
const CHANGES = [
  ['no deletion', () => undefined, 2],
  ['a deleted set', ({ photoVault }, sets) => photoVault.deleteSet(sets[1].id, 'local'), 1],
  ['an erase', ({ photoVault }) => photoVault.eraseAll(), 0],
  ['deleted cloud copies', device => device.commitChange(stopPhotoSync, 'delete'), 0],
];

function listPermutations(values) {
  return values.length === 0
    ? [[]]
    : values.flatMap(value =>
        listPermutations(difference(values, [value])).map(rest => [value, ...rest]),
      );
}

/** Rejects every local and cloud write from `killIndex` on. Resolves whether it rejected any. */
async function syncUntilKilled({ services, runSync }, killIndex) {
  const { keyValueStore, photoFileStore, cloudStore } = services;
  let writeCount = 0;
  const spies = [
    [keyValueStore, 'setMany'],
    [photoFileStore, 'deleteSet'],
    ...['createZone', 'deleteZone', 'saveRecords', 'deleteRecord'].map(name => [cloudStore, name]),
  ].map(([store, method]) => {
    const write = store[method];
    return jest.spyOn(store, method).mockImplementation((...args) => {
      writeCount += 1;
      return writeCount > killIndex ? Promise.reject(new Error('Simulated kill')) : write(...args);
    });
  });
  await runSync();
  spies.forEach(spy => spy.mockRestore());
  return writeCount > killIndex;
}

/** Syncs `devices` twice in order. Returns the id of each set that iCloud held after any sync. */
async function collectCloudSetIds(devices) {
  const setIds = new Set();
  for (const device of [...devices, ...devices]) {
    await device.runSync();
    listCloudSetIds(device).forEach(id => setIds.add(id));
  }
  return [...setIds].sort();
}

function readPhotoStates(devices) {
  return Promise.all(devices.map(async device => (await device.readState()).photos));
}

describe.each([1, 2, 3])('a key reset with %i devices', deviceCount => {
  const orders = listPermutations(range(deviceCount));

  describe.each(CHANGES)('and %s', (_name, applyChange, keptSetCount) => {
    describe.each(['confirmed', 'pending'])('that is %s', changeStatus => {
      let originals, expectedIds;

      beforeAll(async () => {
        const { cloud, devices, sets } = await createPhotoSyncDevices(deviceCount);
        await applyChange(devices[0], sets);
        if (changeStatus === 'confirmed') {
          await devices[0].runSync();
        }
        resetEncryptionKeys(cloud);
        originals = devices;
        expectedIds = sets
          .slice(0, keptSetCount)
          .map(({ id }) => id)
          .sort();
      });

      test('uploads exactly the remaining sets in every order', async () => {
        for (const order of orders) {
          const devices = cloneDevices(order.map(index => originals[index]));

          const setIds = await collectCloudSetIds(devices);

          expect([order, setIds]).toEqual([order, expectedIds]);
          expect(await readPhotoStates(devices)).toMatchObject(
            devices.map(() => ({
              isPaused: false,
              hasPendingChanges: false,
              ...(keptSetCount > 0 && { isEnabled: true }),
            })),
          );
        }
      });

      test(
        'uploads them after a kill at each write, or reports the missing zone on every device',
        async () => {
          for (const order of uniq([orders[0], orders.at(-1)])) {
            for (const deviceIndex of range(deviceCount)) {
              for (let killIndex = 0, wasKilled = true; wasKilled; killIndex += 1) {
                const devices = cloneDevices(order.map(index => originals[index]));
                await collectCloudSetIds(devices.slice(0, deviceIndex));
                const { cloud, services } = devices[deviceIndex];
                wasKilled = await syncUntilKilled(devices[deviceIndex], killIndex);
                devices[deviceIndex] = createSyncDevice(cloud, services);
                const zone = cloud['account-1/photos'];
                const isAmbiguous =
                  deviceCount > 1 && keptSetCount > 0 && !zone?.isKeyReset && !zone?.records.vault;

                const setIds = await collectCloudSetIds(devices);

                const fault = { order, deviceIndex, killIndex };
                expect([fault, setIds]).toEqual([fault, isAmbiguous ? [] : expectedIds]);
                expect([fault, await readPhotoStates(devices)]).toMatchObject([
                  fault,
                  devices.map(() => (keptSetCount > 0 ? { wasZoneDeleted: isAmbiguous } : {})),
                ]);
                expect(await listPendingPhotoDeletes(devices[order.indexOf(0)].database)).toEqual(
                  [],
                );
              }
            }
          }
        },
        TIMEOUT_MS,
      );
    });
  });
});
