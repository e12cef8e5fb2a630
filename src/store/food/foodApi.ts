import { getMonth, type LocalDate } from '../../domain/calendar/localDate';
import type { Meal } from '../../domain/nutrition/food';
import type { FoodHistory, SavedFoods } from '../../domain/nutrition/foodLibrary';
import type { DailyTotals, TrendPeriod } from '../../domain/nutrition/nutritionTrend';
import {
  readDailyTotals,
  readFoodDay,
  readFoodHistory,
  readSavedFoods,
  type FoodDay,
} from '../../storage/food/foodRepository';
import { collections } from '../../storage/records/collections';
import { getKeyTags, storageApi } from '../persistence/storageApi';

const { food, water, customFoods, savedMeals } = collections;

export const foodApi = storageApi.injectEndpoints({
  endpoints: build => ({
    getFoodDay: build.query<FoodDay, LocalDate>({
      query: date => reader => readFoodDay(reader, date),
      providesTags: (_day, _error, date) =>
        getKeyTags(food.getDocument(getMonth(date)).key, water.getDocument(getMonth(date)).key),
    }),
    // Read once per visit, not after writes, so that logging a food does not reorder the list.
    getFoodHistory: build.query<FoodHistory, { meal: Meal; today: LocalDate }>({
      query:
        ({ meal, today }) =>
        reader =>
          readFoodHistory(reader, meal, today),
      providesTags: ['Key'],
      keepUnusedDataFor: 0,
    }),
    getSavedFoods: build.query<SavedFoods, void>({
      query: () => readSavedFoods,
      providesTags: getKeyTags(customFoods.name, savedMeals.name),
    }),
    getDailyTotals: build.query<DailyTotals[], TrendPeriod>({
      query: period => reader => readDailyTotals(reader, period),
      providesTags: getKeyTags(food.name),
    }),
  }),
});

export const {
  useGetFoodDayQuery,
  useGetFoodHistoryQuery,
  useGetSavedFoodsQuery,
  useGetDailyTotalsQuery,
} = foodApi;
