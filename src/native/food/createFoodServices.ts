import type { FoodServices } from '../../services/food/FoodServices';
import { createOpenFoodFactsSearch } from '../../services/food/openFoodFacts';
import type { BaseServices } from '../../services/Services';

export function createFoodServices({ config }: BaseServices): FoodServices {
  return {
    foodSearch: createOpenFoodFactsSearch({
      searchBaseUrl: 'https://search.openfoodfacts.org',
      productBaseUrl: 'https://world.openfoodfacts.org',
      version: config.version,
      contactAddress: config.contactAddress,
    }),
  };
}
