import {
  createSharedSet,
  createSyncDevice,
  getCloudRecords,
  listCloudSetIds,
  readImageStatus,
} from '../../../../test/support/storage/syncDevice';
import { queueShowOnTV, stopPhotoSync } from '../photos/photoSyncSettings';

test('log sync alone uploads no photo', async () => {
  const phone = createSyncDevice();
  await phone.enableLogSync();
  await phone.savePhotoSet();

  await phone.runSync();

  expect(Object.keys(phone.cloud)).toEqual(['account-1/log']);
});

test('uploads exactly the encrypted files', async () => {
  const { phone, set } = await createSharedSet();

  const { assets } = getCloudRecords(phone.cloud, 'photos')[set.id];

  expect(Object.values(assets)).toEqual([...phone.services.photoFileStore.files.values()]);
});

test('a new device restores and opens the photos', async () => {
  const { tablet, set } = await createSharedSet();

  expect(await readImageStatus(tablet, set)).toBe('ready');
});

test('a device restored from a backup without its key and files downloads them again', async () => {
  const { tablet, set } = await createSharedSet();
  tablet.services.secureStore.secrets.clear();
  tablet.services.photoFileStore.files.clear();

  await tablet.runSync();

  expect(await readImageStatus(tablet, set)).toBe('ready');
});

test('a device restored from a backup with its key but no files downloads them again', async () => {
  const { tablet, set } = await createSharedSet();
  tablet.services.photoFileStore.files.clear();

  await tablet.runSync();

  expect(await readImageStatus(tablet, set)).toBe('ready');
});

test('does not upload a set that has no files', async () => {
  const phone = createSyncDevice();
  await phone.savePhotoSet();
  phone.services.photoFileStore.files.clear();
  await phone.enablePhotoSync();

  await phone.runSync();

  expect(listCloudSetIds(phone)).toEqual([]);
});

test('does not upload a set when sync is turned off while its files are read', async () => {
  const phone = createSyncDevice();
  await phone.savePhotoSet();
  await phone.enablePhotoSync();
  const { exportSet } = phone.photoVault;
  phone.photoVault.exportSet = setId =>
    phone.commitChange(stopPhotoSync, 'keep').then(() => exportSet(setId));

  await phone.runSync();

  expect(listCloudSetIds(phone)).toEqual([]);
});

test('Show on TV reaches the other device', async () => {
  const { phone, tablet } = await createSharedSet();
  await phone.commitChange(queueShowOnTV, true);

  await phone.runSync();
  await tablet.runSync();

  expect((await tablet.readState()).photos.showOnTV).toBe(true);
});

test('turning sync off and keeping the copies turns Show on TV off in iCloud', async () => {
  const { phone, set } = await createSharedSet();
  await phone.commitChange(queueShowOnTV, true);
  await phone.runSync();
  await phone.commitChange(stopPhotoSync, 'keep');

  await phone.runSync();

  expect(JSON.parse(getCloudRecords(phone.cloud, 'photos').vault.payload).showOnTV).toBe(false);
  expect(listCloudSetIds(phone)).toEqual([set.id]);
});
