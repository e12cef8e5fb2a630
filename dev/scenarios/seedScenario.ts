import { randomLcg } from 'd3-random';
import { addDays, toLocalDate } from '../../src/domain/calendar/localDate';
import { deviceSettingsChanged } from '../../src/store/device/deviceSettingsSlice';
import { updatePreferences } from '../../src/store/log/logThunks';
import type { AppThunk } from '../../src/store/types';
import { seedBodyWeights } from './seedBodyWeights';
import type { SeedContext } from './SeedContext';
import { seedEntitlement } from './seedEntitlement';
import { seedFood } from './seedFood';
import { seedPhotos } from './seedPhotos';
import { seedSync } from './seedSync';
import { seedTraining } from './seedTraining';

interface Scenario {
  /** How many days ago the history starts and ends. */
  daysAgo: [start: number, end: number];
  seeders: Array<(context: SeedContext) => Promise<void>>;
}

const LOG_SEEDERS = [seedTraining, seedBodyWeights, seedFood, seedEntitlement];

const SCENARIOS: Partial<Record<string, Scenario>> = {
  'no-plan': { daysAgo: [0, 0], seeders: [] },
  'first-workout': { daysAgo: [0, 0], seeders: [seedTraining] },
  'two-workouts': { daysAgo: [4, 0], seeders: [seedTraining] },
  trained: { daysAgo: [182, 0], seeders: [...LOG_SEEDERS, seedPhotos, seedSync] },
  comeback: { daysAgo: [112, 21], seeders: LOG_SEEDERS },
  'one-year': { daysAgo: [350, 0], seeders: LOG_SEEDERS },
  'ten-years': { daysAgo: [3500, 0], seeders: LOG_SEEDERS },
};

/** Writes the scenario `name` into a launched, empty store through the app's own write path. */
export function seedScenario(name: string, randomSeed = 1): AppThunk {
  return async (dispatch, getState, storeContext) => {
    const scenario = SCENARIOS[name];
    if (!scenario) {
      const names = Object.keys(SCENARIOS).join(', ');
      throw new Error(`scenario must be one of ${names}; received "${name}"`);
    }
    const today = toLocalDate(storeContext.services.clock.now());
    const context = {
      ...storeContext,
      dispatch,
      getState,
      today,
      startDate: addDays(today, -scenario.daysAgo[0]),
      endDate: addDays(today, -scenario.daysAgo[1]),
    };
    await dispatch(updatePreferences({ experience: 'intermediate' }));
    for (const seed of scenario.seeders) {
      await seed({ ...context, getRandom: randomLcg(randomSeed) });
    }
    dispatch(deviceSettingsChanged({ hasCompletedOnboarding: true }));
    await storeContext.persistence.flush();
  };
}
