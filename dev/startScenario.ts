import type { KeyValueStore } from '../src/services/device/KeyValueStore';
import type { Services } from '../src/services/Services';
import { createStore, type AppStore } from '../src/store/createStore';
import { launchApp } from '../src/store/persistence/storageThunks';
import { seedScenario } from './scenarios/seedScenario';

const SEEDED_KEY = 'isSeeded';

/** Launches a store and, on the first launch with this storage, seeds `scenario`. */
export async function startScenario(
  services: Services,
  standInStore: KeyValueStore,
  scenario: string | undefined,
): Promise<AppStore> {
  const store = createStore(services);
  await store.dispatch(launchApp());
  if (scenario && !(await standInStore.getItem(SEEDED_KEY))) {
    await store.dispatch(seedScenario(scenario));
    await standInStore.setMany({ [SEEDED_KEY]: 'true' });
  }
  return store;
}
