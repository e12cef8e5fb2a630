import type { Food } from '../../domain/nutrition/food';

export const FOOD_SEARCH_TIMEOUT_MS = 10_000;

/** `busy` is a rate limit or an overload; `failed` is any other unusable reply. */
export type FoodSearchFailure = 'offline' | 'timeout' | 'busy' | 'failed';

export type FoodSearchResult =
  { status: 'completed'; foods: Food[] } | { status: FoodSearchFailure };

/** The external nutrition database. */
export interface FoodSearch {
  /** Finds foods by name, or one product by its barcode number. Values are per serving. */
  search(query: string): Promise<FoodSearchResult>;
}
