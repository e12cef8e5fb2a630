import { resetEncryptionKeys } from '../../../../test/fakes/sync/fakeCloudStore';
import {
  createSharedSet,
  createSyncDevice,
  listCloudSetIds,
  readImageStatus,
} from '../../../../test/support/storage/syncDevice';
import { listPendingPhotoDeletes } from '../../photos/photoSyncQueue';

/** Deletes a second set first, so that the reset also destroys a tombstone zone. */
async function createResetDevices() {
  const { phone, tablet, set } = await createSharedSet();
  await phone.photoVault.deleteSet((await phone.savePhotoSet()).id, 'local');
  await phone.runSync();
  await tablet.runSync();
  resetEncryptionKeys(phone.cloud);
  return { phone, tablet, set };
}

async function uploadSetsAgain(device) {
  await device.runSync();
  await device.enablePhotoSync();
  await device.runSync();
}

describe('after a key reset', () => {
  test('photo sync turns off and reports the missing zone', async () => {
    const { phone } = await createResetDevices();

    await phone.runSync();

    expect((await phone.readState()).photos).toMatchObject({
      isEnabled: false,
      wasZoneDeleted: true,
    });
  });

  test('every set stays on the device only, including one that was queued', async () => {
    const { phone } = await createResetDevices();
    await phone.savePhotoSet();

    await phone.runSync();

    expect(listCloudSetIds(phone)).toEqual([]);
    expect(await phone.listPhotoSets()).toHaveLength(2);
  });

  test.each([
    ['is unreadable', () => undefined],
    ['was recreated', uploadSetsAgain],
  ])('a device that missed an erase uploads nothing if the zone %s', async (_name, prepareZone) => {
    const { phone, tablet } = await createSharedSet();
    await tablet.savePhotoSet();
    await phone.photoVault.eraseAll();
    await phone.runSync();
    resetEncryptionKeys(phone.cloud);
    await prepareZone(phone);

    await tablet.runSync();
    await tablet.runSync();

    expect(listCloudSetIds(tablet)).toEqual([]);
  });

  test('turning photo sync on uploads sets that a new phone opens', async () => {
    const { phone, set } = await createResetDevices();
    const newPhone = createSyncDevice(phone.cloud);
    await newPhone.enablePhotoSync();

    await uploadSetsAgain(phone);
    await newPhone.runSync();

    expect(await readImageStatus(newPhone, set)).toBe('ready');
  });

  test('a pending erase completes', async () => {
    const { phone } = await createResetDevices();
    await phone.photoVault.eraseAll();

    await phone.runSync();

    expect(await listPendingPhotoDeletes(phone.database)).toEqual([]);
  });

  test('turning photo sync on does not upload a set that was deleted since', async () => {
    const { phone, tablet, set } = await createResetDevices();
    await phone.runSync();
    await phone.photoVault.deleteSet(set.id, 'local');
    await phone.runSync();

    await uploadSetsAgain(tablet);

    expect([listCloudSetIds(tablet), await tablet.listPhotoSets()]).toEqual([[], []]);
  });
});
