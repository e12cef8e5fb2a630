import { buildSession } from '../../../../test/builders/recordBuilders';
import {
  createSharedSet,
  interceptRequest,
  listCloudSetIds,
} from '../../../../test/support/storage/syncDevice';
import { CloudError } from '../../../services/sync/CloudError';
import { collections } from '../../records/collections';
import { stopPhotoSync } from '../photos/photoSyncSettings';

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

  test('reaches the other device when the connection drops after the cloud copy is gone', async () => {
    const { phone, tablet, set } = await createSharedSet();
    await deleteSet(phone, set);
    phone.cloudStore.afterRequest = () =>
      phone.services.connectivity.setOnline(listCloudSetIds(phone).length > 0);
    await phone.runSync();

    await tablet.runSync();

    expect(await tablet.listPhotoSets()).toEqual([]);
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

test('a full iCloud does not block the second of two deletions', async () => {
  const { phone, set } = await createSharedSet();
  const secondSet = await phone.savePhotoSet();
  await phone.runSync();
  await phone.photoVault.deleteSet(set.id, 'local');
  await phone.photoVault.deleteSet(secondSet.id, 'local');
  phone.cloudStore.remainingQuota = 0;

  await phone.runSync();

  expect(listCloudSetIds(phone)).toEqual([]);
});

test('an erase during the sync of another device deletes its sets before it turns off', async () => {
  const { phone, tablet } = await createSharedSet();
  await phone.photoVault.eraseAll();
  interceptRequest(tablet, 'beforeRequest', 'fetchRecords', phone.runSync);

  await tablet.runSync();

  expect(await tablet.listPhotoSets()).toEqual([]);
});
