import { resetEncryptionKeys } from '../../../../test/fakes/sync/fakeCloudStore';
import {
  cloneDevices,
  createPhotoSyncDevices,
  createSyncDevice,
  getCloudRecords,
  interceptRequest,
  listCloudSetIds,
  readImageStatus,
  syncInOrder,
} from '../../../../test/support/storage/syncDevice';
import { listPendingPhotoDeletes } from '../../photos/photoSyncQueue';
import { queueShowOnTV, stopPhotoSync } from '../photos/photoSyncSettings';

const EIGHT_DAYS_MS = 8 * 86_400_000;

async function addDevice(cloud) {
  const device = createSyncDevice(cloud);
  await device.enablePhotoSync();
  await device.runSync();
  return device;
}

async function createResetDevices(count) {
  const account = await createPhotoSyncDevices(count);
  resetEncryptionKeys(account.cloud);
  return account;
}

async function readPhotoState(device) {
  return (await device.readState()).photos;
}

async function deleteAndSync(device, set) {
  await device.photoVault.deleteSet(set.id, 'local');
  await device.runSync();
}

describe('the only device', () => {
  test('uploads the same ciphertext and keys again', async () => {
    const { cloud, devices, sets } = await createPhotoSyncDevices(1);
    const { payload, assets } = getCloudRecords(cloud, 'photos')[sets[0].id];
    resetEncryptionKeys(cloud);

    await syncInOrder(...devices);

    expect(getCloudRecords(cloud, 'photos')[sets[0].id]).toMatchObject({ payload, assets });
  });

  test('uploads sets that a new phone opens', async () => {
    const { cloud, devices, sets } = await createResetDevices(1);

    await syncInOrder(...devices);

    expect(await readImageStatus(await addDevice(cloud), sets[0])).toBe('ready');
  });

  test('pauses after eight days without a sync, in which another device can have joined', async () => {
    const { cloud, devices, sets } = await createPhotoSyncDevices(1);
    const [oldPhone] = devices;
    await deleteAndSync(await addDevice(cloud), sets[0]);
    resetEncryptionKeys(cloud);
    oldPhone.services.clock.advanceTime(EIGHT_DAYS_MS);

    await oldPhone.runSync();

    expect(listCloudSetIds(oldPhone)).toEqual([]);
    expect((await readPhotoState(oldPhone)).isPaused).toBe(true);
  });
});

describe('several devices', () => {
  test('pause until each one has synced', async () => {
    const [phone, tablet] = (await createResetDevices(3)).devices;

    await syncInOrder(phone, tablet, phone);

    expect(listCloudSetIds(phone)).toEqual([]);
    expect(await readPhotoState(phone)).toMatchObject({ isEnabled: true, isPaused: true });
  });

  test('wait for a device that only another device knows', async () => {
    const { cloud, devices, sets } = await createPhotoSyncDevices(2);
    const [phone, tablet] = devices;
    const thirdDevice = await addDevice(cloud);
    await tablet.runSync();
    await deleteAndSync(thirdDevice, sets[0]);
    resetEncryptionKeys(cloud);

    await syncInOrder(tablet, phone);

    expect(listCloudSetIds(phone)).toEqual([]);
  });

  test('wait for a device that was set up from a backup of this one', async () => {
    const { devices, sets } = await createPhotoSyncDevices(1);
    const [phone, tablet] = cloneDevices([...devices, ...devices]);
    tablet.services.secureStore.secrets.clear();
    await syncInOrder(tablet, phone);
    await deleteAndSync(tablet, sets[0]);
    resetEncryptionKeys(phone.cloud);

    await phone.runSync();

    expect(listCloudSetIds(phone)).toEqual([]);
  });

  test('upload again when a new phone recreated the zone first', async () => {
    const { cloud, devices, sets } = await createResetDevices(1);
    const newPhone = await addDevice(cloud);

    await syncInOrder(...devices, newPhone);

    expect(await readImageStatus(newPhone, sets[0])).toBe('ready');
  });

  test('do not upload erased sets when sync is turned on after the reset', async () => {
    const { cloud, devices } = await createPhotoSyncDevices(2);
    const [phone, tablet] = devices;
    await tablet.commitChange(stopPhotoSync, 'keep');
    await phone.commitChange(stopPhotoSync, 'keep');
    await phone.photoVault.eraseAll();
    await phone.runSync();
    resetEncryptionKeys(cloud);
    await tablet.enablePhotoSync();

    await tablet.runSync();

    expect(listCloudSetIds(tablet)).toEqual([]);
  });

  test('do not recreate a zone whose copies were deleted during the sync', async () => {
    const [phone, tablet] = (await createResetDevices(2)).devices;
    await phone.runSync();
    await phone.commitChange(stopPhotoSync, 'delete');
    interceptRequest(tablet, 'afterRequest', 'fetchChanges', phone.runSync);

    await syncInOrder(tablet, tablet);

    expect(listCloudSetIds(tablet)).toEqual([]);
  });

  test('upload again when two recreate the zone at once', async () => {
    const [phone, tablet] = (await createResetDevices(2)).devices;
    await phone.runSync();
    interceptRequest(tablet, 'beforeRequest', 'deleteZone', phone.runSync);
    await phone.savePhotoSet();

    await syncInOrder(tablet, phone);

    expect(listCloudSetIds(phone)).toHaveLength(3);
  });

  test.each([true, false])('keep Show on TV %s, as one device last set it', async expected => {
    const { cloud, devices } = await createPhotoSyncDevices(2);
    const [phone, tablet] = devices;
    await phone.commitChange(queueShowOnTV, true);
    await syncInOrder(phone, tablet);
    await phone.commitChange(queueShowOnTV, expected);
    await phone.runSync();
    resetEncryptionKeys(cloud);

    await syncInOrder(phone, tablet);

    expect(JSON.parse(getCloudRecords(cloud, 'photos').vault.payload).showOnTV).toBe(expected);
  });
});

describe('uploading without waiting', () => {
  async function uploadWithoutWaiting(device) {
    await device.runSync();
    await device.enablePhotoSync();
    await device.runSync();
  }

  test('does not pause a phone that joins later', async () => {
    const { cloud, devices, sets } = await createResetDevices(2);

    await uploadWithoutWaiting(devices[0]);

    expect(await readImageStatus(await addDevice(cloud), sets[0])).toBe('ready');
  });

  test.each([
    ['on', () => undefined],
    ['off', phone => phone.commitChange(stopPhotoSync, 'keep')],
  ])('is corrected by the deleting device with its photo sync %s', async (_name, preparePhone) => {
    const { cloud, devices, sets } = await createPhotoSyncDevices(2);
    const [phone, tablet] = devices;
    await preparePhone(phone);
    await deleteAndSync(phone, sets[0]);
    resetEncryptionKeys(cloud);
    await uploadWithoutWaiting(tablet);

    await syncInOrder(phone, tablet);

    expect(listCloudSetIds(phone)).toEqual([sets[1].id]);
    expect(await phone.listPhotoSets()).toEqual([sets[1]]);
    expect(await tablet.listPhotoSets()).toEqual([sets[1]]);
  });
});

test.each([
  ['stays pending while offline', false, [null]],
  ['completes once iCloud confirms it', true, []],
])('an erase after a key reset %s', async (_name, isOnline, expected) => {
  const [phone] = (await createResetDevices(2)).devices;
  await phone.photoVault.eraseAll();
  phone.services.connectivity.setOnline(isOnline);

  await phone.runSync();

  expect(await listPendingPhotoDeletes(phone.database)).toEqual(expected);
});

test('sends nothing after the lifter deleted all of the app’s iCloud data', async () => {
  const { cloud, devices } = await createPhotoSyncDevices(1);
  const [phone] = devices;
  await phone.cloudStore.deleteZone('photos');
  await phone.cloudStore.deleteZone('photoTombstones');

  await syncInOrder(phone, phone);

  expect(cloud).toEqual({});
});

test('a new phone restores the photos while a full iCloud rejects its device record', async () => {
  const { cloud, sets } = await createPhotoSyncDevices(1);
  const newPhone = createSyncDevice(cloud);
  newPhone.cloudStore.remainingQuota = 0;
  await newPhone.enablePhotoSync();

  await newPhone.runSync();

  expect(await readImageStatus(newPhone, sets[0])).toBe('ready');
});
