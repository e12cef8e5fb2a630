import { searchSampleProducts } from '../../../dev/food/searchSampleProducts';
import type { FoodSearchResult } from '../../../src/services/food/FoodSearch';

export function createFakeFoodServices() {
  const foodSearch = {
    queries: [] as string[],
    /** The replies to the next searches. The sample products answer when it is empty. */
    queuedResults: [] as Array<FoodSearchResult | Promise<FoodSearchResult>>,

    async search(query: string): Promise<FoodSearchResult> {
      foodSearch.queries.push(query);
      return foodSearch.queuedResults.shift() ?? searchSampleProducts(query);
    },
  };
  return { foodSearch };
}
