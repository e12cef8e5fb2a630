import { buildSession } from '../../../../test/builders/recordBuilders';
import {
  createSyncDevice,
  getCloudRecords,
  interceptRequest,
} from '../../../../test/support/syncDevice';
import { CloudError } from '../../../services/sync/CloudError';
import { collections } from '../../records/collections';
import { queueShowOnTV, stopPhotoSync } from '../photos/photoSyncSettings';

async function createSharedSet() {
  const phone = createSyncDevice();
  const tablet = createSyncDevice(phone.cloud);
  const set = await phone.savePhotoSet();
  for (const device of [phone, tablet]) {
    await device.enablePhotoSync();
    await device.runSync();
  }
  return { phone, tablet, set };
}

function listCloudSetIds({ cloud }, accountId) {
  return Object.keys(getCloudRecords(cloud, 'photos', accountId)).filter(name => name !== 'vault');
}

async function readImageStatus({ photoVault }, set) {
  photoVault.unlock();
  return (await photoVault.loadImage(set, { pose: 'back', size: 'full' })).status;
}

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

describe.each([
  ['deleting a set', ({ photoVault }, set) => photoVault.deleteSet(set.id, 'local')],
  ['erasing all', ({ photoVault }) => photoVault.eraseAll()],
])('%s', (_name, deleteSet) => {
  test('removes it from iCloud and the other device, even after sync is turned off', async () => {
    const { phone, tablet, set } = await createSharedSet();
    await phone.commitChange(stopPhotoSync, 'keep');
    await deleteSet(phone, set);

    await phone.runSync();
    await tablet.runSync();

    expect([listCloudSetIds(phone), await tablet.listPhotoSets()]).toEqual([[], []]);
  });

  test('is not undone by a device that turns sync on later', async () => {
    const { phone, tablet, set } = await createSharedSet();
    await tablet.commitChange(stopPhotoSync, 'keep');
    await deleteSet(phone, set);
    await phone.runSync();
    await tablet.enablePhotoSync();

    await tablet.runSync();

    expect(listCloudSetIds(phone)).toEqual([]);
  });

  test('is not undone by the retry of an upload whose response was lost', async () => {
    const { phone, tablet } = await createSharedSet();
    const set = await tablet.savePhotoSet();
    interceptRequest(tablet, 'afterRequest', 'saveRecords', () =>
      Promise.reject(new CloudError('offline')),
    );
    await tablet.runSync();
    await phone.runSync();
    await deleteSet(phone, set);
    await phone.runSync();

    await tablet.runSync();

    expect(listCloudSetIds(phone)).not.toContain(set.id);
  });

  test('stays pending while another account is signed in', async () => {
    const { phone, set } = await createSharedSet();
    phone.cloud['account-2/photos'] = phone.cloud['account-1/photos'];
    await deleteSet(phone, set);
    phone.cloudStore.setAccountId('account-2');

    await phone.runSync();

    expect(listCloudSetIds(phone, 'account-2')).toEqual([set.id]);
    expect((await phone.readState()).photos.hasPendingChanges).toBe(true);
  });

  test('removes the cloud copy when iCloud is full', async () => {
    const { phone, set } = await createSharedSet();
    await phone.enableLogSync();
    await phone.saveRecords(collections.sessions, buildSession());
    await phone.savePhotoSet();
    await deleteSet(phone, set);
    phone.cloudStore.remainingQuota = 0;

    await phone.runSync();

    expect(listCloudSetIds(phone)).toEqual([]);
  });
});

test('uploads a set taken after an erase', async () => {
  const { phone } = await createSharedSet();
  await phone.photoVault.eraseAll();
  const { id } = await phone.savePhotoSet();

  await phone.runSync();

  expect(listCloudSetIds(phone)).toEqual([id]);
});

test('an erase leaves a set that it never saw on the other device only', async () => {
  const { phone, tablet } = await createSharedSet();
  await phone.photoVault.eraseAll();
  const laterSet = await tablet.savePhotoSet();
  await tablet.runSync();
  await phone.runSync();

  await tablet.runSync();

  expect([listCloudSetIds(phone), await tablet.listPhotoSets()]).toEqual([[], [laterSet]]);
});

test('deleting the cloud copies keeps the photos on both devices and turns sync off', async () => {
  const { phone, tablet, set } = await createSharedSet();
  await phone.commitChange(stopPhotoSync, 'delete');

  await phone.runSync();
  await tablet.runSync();

  expect(phone.cloud).toEqual({});
  expect([await phone.listPhotoSets(), await tablet.listPhotoSets()]).toEqual([[set], [set]]);
  expect((await tablet.readState()).photos).toMatchObject({
    isEnabled: false,
    wasZoneDeleted: true,
  });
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
