import { range } from 'es-toolkit';
import { createTestVault } from '../../../../test/support/storage/photoSupport';
import { StorageWriteError } from '../../database/storageErrors';
import { readPhotoIndex } from '../photoSetRepository';

/** The cleanup entry, six files and the record. */
const SAVE_WRITE_COUNT = 8;

/** Runs `operation` until `writeCount` writes are durable, then relaunches on the same storage. */
async function killAndRelaunch({ services }, writeCount, operation) {
  const { keyValueStore, photoFileStore } = services;
  const writers = [
    [keyValueStore, 'setMany'],
    [photoFileStore, 'writeFile'],
  ];
  let remainingCount = writeCount;
  let spies;
  await new Promise(resolveKill => {
    spies = writers.map(([store, method]) => {
      const write = store[method];
      return jest.spyOn(store, method).mockImplementation(async (...args) => {
        await write(...args);
        remainingCount -= 1;
        if (remainingCount === 0) {
          await new Promise(() => resolveKill());
        }
      });
    });
    operation();
  });
  spies.forEach(spy => spy.mockRestore());
  const relaunched = await createTestVault({ services });
  // An export waits for the launch's cleanup without starting one.
  await relaunched.vault.exportSet('absent');
  return relaunched;
}

test.each(range(1, SAVE_WRITE_COUNT))(
  'a kill after write %i of a save leaves no set and no file',
  async writeCount => {
    const device = await createTestVault();

    const { database, services } = await killAndRelaunch(device, writeCount, device.saveSet);

    expect(await readPhotoIndex(database)).toEqual([]);
    expect(services.photoFileStore.files.size).toBe(0);
  },
);

test('a kill after the last write of a save leaves the whole set', async () => {
  const device = await createTestVault();

  const { database, listUnreadableFiles } = await killAndRelaunch(
    device,
    SAVE_WRITE_COUNT,
    device.saveSet,
  );

  const [set] = await readPhotoIndex(database);
  expect(await listUnreadableFiles(set)).toEqual([]);
});

test.each([
  ...range(6).map(writeCount => ['photoFileStore', writeCount]),
  ['keyValueStore', 0],
  ['keyValueStore', 1],
])('a full %s after %i writes leaves only the earlier set', async (storeName, writeCount) => {
  const { services, database, saveSet } = await createTestVault();
  const earlierSet = await saveSet();
  services[storeName].remainingWriteCount = writeCount;

  await expect(saveSet()).rejects.toThrow(StorageWriteError);

  expect(await readPhotoIndex(database)).toEqual([earlierSet]);
  expect(services.photoFileStore.files.size).toBe(6);
});

test('a killed deletion completes at the next launch and keeps the other set', async () => {
  const device = await createTestVault();
  const keptSet = await device.saveSet();
  const { id } = await device.saveSet();

  const { services, listUnreadableFiles } = await killAndRelaunch(device, 1, () =>
    device.vault.deleteSet(id, 'local'),
  );

  expect(services.photoFileStore.files.size).toBe(6);
  expect(await listUnreadableFiles(keptSet)).toEqual([]);
});

test('a killed erase removes the files and the key at the next launch', async () => {
  const device = await createTestVault();
  await device.saveSet();

  const { services } = await killAndRelaunch(device, 1, device.vault.eraseAll);

  expect(services.photoFileStore.files.size).toBe(0);
  expect(services.secureStore.secrets.has('photoDeviceKey')).toBe(false);
});

test('a set saved after a failed erase survives the next cleanup', async () => {
  const { services, vault, saveSet, listUnreadableFiles } = await createTestVault();
  await listUnreadableFiles(await saveSet());
  services.secureStore.isAvailable = false;
  await expect(vault.eraseAll()).rejects.toThrow('keychain');
  services.secureStore.isAvailable = true;

  const set = await saveSet();
  await vault.runCleanup();

  expect(await listUnreadableFiles(set)).toEqual([]);
});

test('a damaged index is rebuilt from the sets, newest first', async () => {
  const { services, database, saveSet } = await createTestVault();
  const newerSet = await saveSet(Date.parse('2027-01-05'));
  const olderSet = await saveSet(Date.parse('2026-11-05'));

  services.keyValueStore.values.set('photoIndex', '{');

  expect(await readPhotoIndex(database)).toEqual([newerSet, olderSet]);
});
