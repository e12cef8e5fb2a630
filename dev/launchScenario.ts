import type { KeyValueStore } from '../src/services/device/KeyValueStore';
import { launchApp } from '../src/store/persistence/storageThunks';
import type { AppThunk } from '../src/store/types';
import { seedScenario } from './scenarios/seedScenario';

const SEEDED_KEY = 'isSeeded';

/** Launches the app and, on the first launch with this storage, seeds `scenario`. */
export function launchScenario(
  scenario: string | undefined,
  standInStore: KeyValueStore,
): AppThunk {
  return async dispatch => {
    await dispatch(launchApp());
    if (scenario && !(await standInStore.getItem(SEEDED_KEY))) {
      await dispatch(seedScenario(scenario));
      await standInStore.setMany({ [SEEDED_KEY]: 'true' });
    }
  };
}
