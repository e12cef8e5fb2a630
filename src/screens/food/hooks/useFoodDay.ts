import type { SerializedError } from '@reduxjs/toolkit';
import type { LocalDate } from '../../../domain/calendar/localDate';
import type { ReadFailure } from '../../../storage/database/storageErrors';
import type { FoodDay } from '../../../storage/food/foodRepository';
import { useGetFoodDayQuery } from '../../../store/food/foodApi';

export type QueryFailure = ReadFailure | SerializedError;

export interface FoodDayState {
  /** Undefined while `date` loads and when it cannot be read. */
  day: FoodDay | undefined;
  failure: QueryFailure | undefined;
}

export function useFoodDay(date: LocalDate): FoodDayState {
  const { currentData, error } = useGetFoodDayQuery(date);
  return { day: error ? undefined : currentData, failure: error };
}
