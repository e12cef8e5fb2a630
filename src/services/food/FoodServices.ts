import type { FoodSearch } from './FoodSearch';

export interface FoodServices {
  foodSearch: FoodSearch;
}
