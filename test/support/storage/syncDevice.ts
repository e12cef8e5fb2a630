import { createDatabase } from '../../../src/storage/database/database';
import { readPhotoIndex } from '../../../src/storage/photos/photoSetRepository';
import { createPhotoVault } from '../../../src/storage/photos/photoVault';
import { readAllRecords } from '../../../src/storage/records/readRecords';
import { deleteRecords, saveRecords } from '../../../src/storage/records/writeRecords';
import { setLogSyncEnabled } from '../../../src/storage/sync/log/logQueue';
import { restartPhotoSync } from '../../../src/storage/sync/photos/photoSyncSettings';
import { syncAllChannels } from '../../../src/storage/sync/syncAllChannels';
import { readSyncState } from '../../../src/storage/sync/syncState';
import { createFakeServices } from '../../fakes/createFakeServices';
import { createFakePhotos } from '../../fakes/photos/fakeCamera';

/** A device on `cloud` that syncs only when told to. Passing its `services` again relaunches it. */
export function createSyncDevice(cloud = {}, services = createFakeServices()) {
  services.cloudStore.cloud = cloud;
  const database = createDatabase(services.keyValueStore, services.clock);
  const photoVault = createPhotoVault({ services, database });
  const commitChange = (change, ...args) =>
    database.transact(transaction => change(transaction, ...args));
  return {
    cloud,
    cloudStore: services.cloudStore,
    services,
    database,
    photoVault,
    commitChange,
    runSync: () => syncAllChannels({ services, database, photoVault }),
    readState: () => readSyncState(database),
    enableLogSync: () => commitChange(setLogSyncEnabled, true),
    enablePhotoSync: () => commitChange(restartPhotoSync, true),
    saveRecords: (collection, ...records) => commitChange(saveRecords, collection, records),
    deleteRecords: (collection, ...records) => commitChange(deleteRecords, collection, records),
    readRecords: collection => readAllRecords(database, collection),
    savePhotoSet: () => photoVault.saveSet(createFakePhotos(), services.clock.now()),
    listPhotoSets: () => readPhotoIndex(database),
  };
}

/** Returns `count` devices on one cloud that have each synced the log once. */
export async function createLogSyncDevices(count) {
  const cloud = {};
  const devices = Array.from({ length: count }, () => createSyncDevice(cloud));
  for (const device of devices) {
    await device.enableLogSync();
    await device.runSync();
  }
  return devices;
}

export function getCloudRecords(cloud, zone, accountId = 'account-1') {
  return cloud[`${accountId}/${zone}`]?.records ?? {};
}

/** Runs `action` on the next `method` request. `hook` is `beforeRequest` or `afterRequest`. */
export function interceptRequest({ cloudStore }, hook, method, action) {
  cloudStore[hook] = async calledMethod => {
    if (calledMethod === method) {
      cloudStore[hook] = undefined;
      await action();
    }
  };
}

/** Returns two devices with photo sync on that both hold `set`. */
export async function createSharedSet() {
  const phone = createSyncDevice();
  const tablet = createSyncDevice(phone.cloud);
  const set = await phone.savePhotoSet();
  for (const device of [phone, tablet]) {
    await device.enablePhotoSync();
    await device.runSync();
  }
  return { phone, tablet, set };
}

export function listCloudSetIds({ cloud }, accountId) {
  return Object.keys(getCloudRecords(cloud, 'photos', accountId)).filter(name => name !== 'vault');
}

export async function readImageStatus({ photoVault }, set) {
  photoVault.unlock();
  return (await photoVault.loadImage(set, { pose: 'back', size: 'full' })).status;
}
