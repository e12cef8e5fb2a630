import type { FoodSearchResult } from '../../services/food/FoodSearch';
import type { AppThunk } from '../types';
import { foodSearchSent } from './foodSearchSlice';

/** Also records the time of the request for the Privacy page. */
export function searchFoodDatabase(query: string): AppThunk<Promise<FoodSearchResult>> {
  return (dispatch, _getState, { services }) => {
    dispatch(foodSearchSent(services.clock.now()));
    return services.foodSearch.search(query);
  };
}
