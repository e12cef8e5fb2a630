import { createTestVault } from '../../../../test/support/storage/photoSupport';
import { readPhotoIndex } from '../photoSetRepository';
import { completePhotoUpload } from '../photoSyncQueue';

async function createSyncingVault() {
  const device = await createTestVault();
  // Offline, so that no sync drains the queue.
  device.services.connectivity.setOnline(false);
  await device.setSyncEnabled(true);
  return { ...device, set: await device.saveSet() };
}

test('queues nothing when photo sync was never on', async () => {
  const { vault, saveSet, listOperationIds } = await createTestVault();
  await saveSet();

  await vault.eraseAll();

  expect(await listOperationIds()).toEqual([]);
});

test('queues an upload for a set saved while sync is on', async () => {
  const { set, listOperationIds } = await createSyncingVault();

  expect(await listOperationIds()).toEqual([`photoUpload:${set.id}`]);
});

test('queues only the sets without a cloud copy when sync is enabled', async () => {
  const { set, database, saveSet, setSyncEnabled, listOperationIds } = await createSyncingVault();
  await database.transact(transaction => completePhotoUpload(transaction, set.id, 'record'));
  await setSyncEnabled(false);
  const localSet = await saveSet();

  await setSyncEnabled(true);

  expect(await listOperationIds()).toEqual([`photoUpload:${localSet.id}`]);
});

test('keeps the deletion of a set whose upload completes afterwards', async () => {
  const { set, vault, database, listOperationIds } = await createSyncingVault();
  await vault.deleteSet(set.id, 'local');

  await database.transact(transaction => completePhotoUpload(transaction, set.id, 'record'));

  expect(await listOperationIds()).toEqual([`photoDelete:${set.id}`]);
  expect(await readPhotoIndex(database)).toEqual([]);
});

test('queues no deletion for a set that another device deleted', async () => {
  const { set, vault, listOperationIds } = await createSyncingVault();

  await vault.deleteSet(set.id, 'cloud');

  expect(await listOperationIds()).not.toContain(`photoDelete:${set.id}`);
});

test('queues the erase when sync was on earlier', async () => {
  const { vault, setSyncEnabled, listOperationIds } = await createSyncingVault();
  await setSyncEnabled(false);

  await vault.eraseAll();

  expect(await listOperationIds()).toEqual(['photoDelete:all']);
});

test('replaces earlier uploads with the erase and orders later ones after it', async () => {
  const { vault, saveSet, listOperationIds } = await createSyncingVault();
  await vault.eraseAll();

  const { id } = await saveSet();

  expect(await listOperationIds()).toEqual(['photoDelete:all', `photoUpload:${id}`]);
});

describe('restoring', () => {
  test('opens the same ciphertext on a device with another key', async () => {
    const { set, vault, services } = await createSyncingVault();
    const newPhone = await createTestVault();

    await newPhone.vault.restoreSet(await vault.exportSet(set.id), 'record');

    expect(await newPhone.listUnreadableFiles(set)).toEqual([]);
    expect(newPhone.services.photoFileStore.files).toEqual(services.photoFileStore.files);
  });

  test.each([
    ['its deletion', ({ vault, set }) => vault.deleteSet(set.id, 'local')],
    ['an erase', ({ vault }) => vault.eraseAll()],
  ])('skips a set while %s is queued', async (_name, deleteSet) => {
    const device = await createSyncingVault();
    const exportedSet = await device.vault.exportSet(device.set.id);
    await deleteSet(device);

    await device.vault.restoreSet(exportedSet, 'record');

    expect(await readPhotoIndex(device.database)).toEqual([]);
  });

  test('rejects an id that is not a plain directory name', async () => {
    const { set, vault, services } = await createSyncingVault();
    const { envelope, files } = await vault.exportSet(set.id);

    await expect(
      vault.restoreSet({ envelope: { ...envelope, id: 'a/b' }, files }, 'record'),
    ).rejects.toThrow('id');

    expect(services.photoFileStore.files.size).toBe(6);
  });
});
