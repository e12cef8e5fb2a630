import { sumBy } from 'es-toolkit';
import { v4 as createUuid } from 'uuid';
import type { Connectivity } from '../../../src/services/device/Connectivity';
import { CloudError } from '../../../src/services/sync/CloudError';
import type { CloudStore, CloudZone } from '../../../src/services/sync/CloudStore';
import { createEmitter } from '../../../src/utils/emitter';
import { readChangePage, readTaggedRecords, writeRecord, type FakeZone } from './fakeCloudZone';

const MAX_REQUEST_BYTES = 2_000_000;

/** The zones by `<account id>/<zone>`. Devices that share it share a cloud. */
export type FakeCloud = Record<string, FakeZone>;

type RequestHook = (method: keyof CloudStore) => void | Promise<void>;

export interface FakeCloudStore extends CloudStore {
  cloud: FakeCloud;
  pageSize: number;
  maxBatchSize: number;
  /** Each saved record uses one. At 0, the rest of a batch fails with `quotaExceeded`. */
  remainingQuota: number;
  /** Records sent plus records received. */
  transferredRecordCount: number;
  /** Throwing from it fails the request before it has an effect. */
  beforeRequest?: RequestHook;
  /** Throwing from it loses the response of an applied request. */
  afterRequest?: RequestHook;
  /** Null signs out. */
  setAccountId(accountId: string | null): void;
}

/** Resets the iCloud Keychain, which destroys the records of every existing zone. */
export function resetEncryptionKeys(cloud: FakeCloud): void {
  for (const zone of Object.values(cloud)) {
    Object.assign(zone, { isKeyReset: true, changeLog: [], records: {} });
  }
}

export function createFakeCloudStore(connectivity: Connectivity): FakeCloudStore {
  const accountChanges = createEmitter<void>();
  let accountId: string | null = 'account-1';
  let isOnline = true;
  connectivity.subscribe(value => {
    isOnline = value;
  });

  async function sendRequest<T>(method: keyof CloudStore, handleRequest: () => T): Promise<T> {
    await store.beforeRequest?.(method);
    if (!isOnline || !accountId) {
      throw new CloudError(isOnline ? 'signedOut' : 'offline');
    }
    const result = handleRequest();
    await store.afterRequest?.(method);
    return result;
  }

  function getZone(name: CloudZone): FakeZone {
    const zone = store.cloud[`${accountId}/${name}`];
    if (!zone || zone.isKeyReset) {
      throw new CloudError(zone ? 'encryptionKeyReset' : 'zoneNotFound');
    }
    return zone;
  }

  function assertWithinLimits(recordCount: number, byteCount = 0): void {
    if (recordCount > store.maxBatchSize || byteCount > MAX_REQUEST_BYTES) {
      throw new CloudError('limitExceeded');
    }
  }

  const store: FakeCloudStore = {
    isSupported: true,
    cloud: {},
    pageSize: 200,
    maxBatchSize: 400,
    remainingQuota: Infinity,
    transferredRecordCount: 0,
    setAccountId(value) {
      accountId = value;
      accountChanges.emit();
    },
    subscribeToAccountChanges: accountChanges.subscribe,
    getAccountId: () => sendRequest('getAccountId', () => String(accountId)),
    createZone: zone =>
      sendRequest('createZone', () => {
        store.cloud[`${accountId}/${zone}`] ??= { id: createUuid(), changeLog: [], records: {} };
      }),
    deleteZone: zone =>
      sendRequest('deleteZone', () => {
        if (!store.cloud[`${accountId}/${zone}`]) {
          throw new CloudError('zoneNotFound');
        }
        delete store.cloud[`${accountId}/${zone}`];
      }),
    fetchChanges: (zone, token) =>
      sendRequest('fetchChanges', () => {
        const page = readChangePage(getZone(zone), token, store.pageSize);
        store.transferredRecordCount += page.records.length;
        return page;
      }),
    fetchRecords: (zone, names) =>
      sendRequest('fetchRecords', () => {
        assertWithinLimits(names.length);
        const records = readTaggedRecords(getZone(zone), names);
        store.transferredRecordCount += records.length;
        return records;
      }),
    fetchAssets: (zone, name) =>
      sendRequest('fetchAssets', () => getZone(zone).records[name]?.assets ?? null),
    saveRecords: (zoneName, records, policy) =>
      sendRequest('saveRecords', () => {
        assertWithinLimits(
          records.length,
          sumBy(records, ({ payload }) => payload.length),
        );
        const zone = getZone(zoneName);
        const accepted = records.slice(0, store.remainingQuota);
        const saved = accepted.filter(record => writeRecord(zone, record, policy));
        store.remainingQuota -= saved.length;
        store.transferredRecordCount += records.length;
        if (saved.length < records.length) {
          throw new CloudError(accepted.length < records.length ? 'quotaExceeded' : 'conflict');
        }
      }),
    deleteRecord: (zone, name) =>
      sendRequest('deleteRecord', () => {
        delete getZone(zone).records[name];
      }),
  };
  return store;
}
