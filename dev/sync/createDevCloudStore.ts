import { delay, once } from 'es-toolkit';
import { CloudError } from '../../src/services/sync/CloudError';
import type { CloudStore } from '../../src/services/sync/CloudStore';
import { decodeHex, encodeHex } from '../../src/storage/photos/photoKeys';
import { createStore } from '../../src/store/createStore';
import { launchApp } from '../../src/store/persistence/storageThunks';
import { createFakeServices } from '../../test/fakes/createFakeServices';
import {
  createFakeCloudStore,
  resetEncryptionKeys,
  type FakeCloud,
} from '../../test/fakes/sync/fakeCloudStore';
import type { DevContext } from '../DevContext';
import { seedScenario } from '../scenarios/seedScenario';
import { syncWholeLog } from './syncWholeLog';

const CLOUD_KEY = 'cloud';
const SLOW_PAGE_MS = 3000;

async function createPreviousPhoneCloud(): Promise<FakeCloud> {
  const services = createFakeServices();
  const { dispatch } = createStore(services);
  await dispatch(launchApp());
  await dispatch(seedScenario('one-year'));
  await syncWholeLog(services);
  return services.cloudStore.cloud;
}

function serializeCloud(cloud: FakeCloud): string {
  return JSON.stringify(cloud, (_key, value) =>
    value instanceof Uint8Array ? { hex: encodeHex(value) } : value,
  );
}

function parseCloud(text: string): FakeCloud {
  return JSON.parse(text, (_key, value) => (value?.hex ? decodeHex(value.hex) : value));
}

/** The fake cloud, kept across reloads, with the fault that the `cloud` parameter names. */
export function createDevCloudStore({ base, parameters, standInStore }: DevContext): CloudStore {
  const { cloud: mode } = parameters;
  const store = createFakeCloudStore(base.connectivity);
  const loadCloud = once(async () => {
    const text = await standInStore.getItem(CLOUD_KEY);
    if (text) {
      store.cloud = parseCloud(text);
    } else if (mode === 'found' || mode === 'slow') {
      store.cloud = await createPreviousPhoneCloud();
    }
    if (mode === 'key-reset') {
      resetEncryptionKeys(store.cloud);
    }
  });

  store.beforeRequest = async method => {
    await loadCloud();
    if (mode === 'error') {
      throw new CloudError('unknown');
    }
    if (mode === 'slow' && method === 'fetchChanges') {
      await delay(SLOW_PAGE_MS);
    }
  };
  store.afterRequest = () => standInStore.setMany({ [CLOUD_KEY]: serializeCloud(store.cloud) });
  if (mode === 'full') {
    store.remainingQuota = 0;
  } else if (mode === 'signed-out') {
    store.setAccountId(null);
  } else if (mode === 'other-account') {
    store.setAccountId('account-2');
  }
  return store;
}
