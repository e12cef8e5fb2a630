import { clearAllListeners } from '@reduxjs/toolkit';
import { seedScenario } from '../../dev/scenarios/seedScenario';
import { createStore } from '../../src/store/createStore';
import { storageApi } from '../../src/store/persistence/storageApi';
import { launchApp } from '../../src/store/persistence/storageThunks';
import { createFakeServices } from '../fakes/createFakeServices';

const runningStores = new Set();

/** Stops the listeners and cache timers of `store`, as the end of its process would. */
export function stopStore(store) {
  store.dispatch(clearAllListeners());
  store.dispatch(storageApi.util.resetApiState());
  runningStores.delete(store);
}

afterEach(() => runningStores.forEach(stopStore));

/**
 * Launches a real store over fake services and seeds `scenario` if given. Passing the `services`
 * of an earlier store relaunches that device.
 */
export async function createTestStore({ scenario, services = createFakeServices() } = {}) {
  const store = createStore(services);
  runningStores.add(store);
  await store.dispatch(launchApp());
  if (scenario) {
    await store.dispatch(seedScenario(scenario));
  }
  const database = store.dispatch((_dispatch, _getState, context) => context.database);
  return { store, services, database };
}
