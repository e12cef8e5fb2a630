import { delay } from 'es-toolkit';
import { FOOD_SEARCH_TIMEOUT_MS, type FoodSearchFailure } from '../../src/services/food/FoodSearch';
import type { FoodServices } from '../../src/services/food/FoodServices';
import type { DevContext } from '../DevContext';
import { searchSampleProducts } from './searchSampleProducts';

const LATENCY_MS = 300;

/** The outcome for each value of the `food` parameter. */
const FAILURES: Partial<Record<string, FoodSearchFailure>> = {
  busy: 'busy',
  failed: 'failed',
  timeout: 'timeout',
  slow: 'timeout',
};

export function createDevFoodServices({ parameters }: DevContext): FoodServices {
  const failure = FAILURES[parameters.food ?? ''];
  return {
    foodSearch: {
      async search(query) {
        await delay(parameters.food === 'slow' ? FOOD_SEARCH_TIMEOUT_MS : LATENCY_MS);
        return failure ? { status: failure } : searchSampleProducts(query);
      },
    },
  };
}
