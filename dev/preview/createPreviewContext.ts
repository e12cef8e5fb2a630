import { createStore as createObjectStore, get, keys, setMany } from 'idb-keyval';
import { version } from '../../package.json';
import type { KeyValueStore } from '../../src/services/device/KeyValueStore';
import type { Notifications } from '../../src/services/device/Notifications';
import type { SecureStore } from '../../src/services/device/SecureStore';
import { createFakeBaseServices } from '../../test/fakes/device/createFakeBaseServices';
import { createFakeNotifications } from '../../test/fakes/device/fakeNotifications';
import type { DevContext } from '../DevContext';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserConnectivity, browserFileSharing, browserLifecycle } from './browserServices';

function createIndexedDbStore(name: string): KeyValueStore {
  const objectStore = createObjectStore(name, 'values');
  return {
    getItem: async key => (await get<string>(key, objectStore)) ?? null,
    getAllKeys: () => keys<string>(objectStore),
    setMany: entries => setMany(Object.entries(entries), objectStore),
  };
}

function createSecureStore(store: KeyValueStore): SecureStore {
  return {
    getSecret: async name => (await store.getItem(`secret:${name}`)) || null,
    setSecret: (name, value) => store.setMany({ [`secret:${name}`]: value }),
    deleteSecret: name => store.setMany({ [`secret:${name}`]: '' }),
  };
}

function createNotifications(outcome: string | undefined): Notifications {
  const notifications = createFakeNotifications(outcome === 'denied' ? 'denied' : 'granted');
  notifications.areAlarmsExact = outcome !== 'inexact';
  return notifications;
}

export function createPreviewContext(parameters: DevContext['parameters']): DevContext {
  const { scenario = 'fresh-install', now, notifications, apiPort = '5055' } = parameters;
  const clockOffsetMs = now ? Date.parse(now) - Date.now() : 0;
  if (Number.isNaN(clockOffsetMs)) {
    throw new Error(`now must be an ISO time; received "${now}"`);
  }
  const standInStore = createIndexedDbStore(`${scenario}-stand-ins`);
  const fakes = createFakeBaseServices();
  return {
    parameters,
    standInStore,
    base: {
      ...fakes,
      clock: { now: () => Date.now() + clockOffsetMs },
      config: { ...fakes.config, version, apiBaseUrl: `http://127.0.0.1:${Number(apiPort)}` },
      connectivity: browserConnectivity,
      DateTimePicker: BrowserDateTimePicker,
      fileSharing: browserFileSharing,
      keyValueStore: createIndexedDbStore(scenario),
      lifecycle: browserLifecycle,
      notifications: createNotifications(notifications),
      secureStore: createSecureStore(standInStore),
    },
  };
}
