import { useMemo } from 'react';
import type { CustomFood, Meal } from '../../../domain/nutrition/food';
import {
  buildFoodLibrary,
  type FoodHistory,
  type FoodLibrary,
  type SavedFoods,
} from '../../../domain/nutrition/foodLibrary';
import { useCurrentDate } from '../../../hooks/useClockValue';
import { useGetFoodHistoryQuery, useGetSavedFoodsQuery } from '../../../store/food/foodApi';
import type { QueryFailure } from '../hooks/useFoodDay';

export interface FoodLibraryState {
  /** Undefined while loading. An unreadable part is empty, so the rest stays usable. */
  library: FoodLibrary | undefined;
  customFoods: CustomFood[];
  failure: QueryFailure | undefined;
}

const EMPTY_HISTORY: FoodHistory = { recents: [], frequents: [] };
const EMPTY_SAVED_FOODS: SavedFoods = { customFoods: [], savedMeals: [] };

export function useFoodLibrary(meal: Meal): FoodLibraryState {
  const today = useCurrentDate();
  const historyQuery = useGetFoodHistoryQuery({ meal, today });
  const savedQuery = useGetSavedFoodsQuery();
  const isLoading = historyQuery.isLoading || savedQuery.isLoading;
  const history = historyQuery.data ?? EMPTY_HISTORY;
  const savedFoods = savedQuery.data ?? EMPTY_SAVED_FOODS;
  const library = useMemo(() => buildFoodLibrary(history, savedFoods), [history, savedFoods]);
  return {
    library: isLoading ? undefined : library,
    customFoods: savedFoods.customFoods,
    failure: historyQuery.error ?? savedQuery.error,
  };
}
