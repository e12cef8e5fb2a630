import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { addDays, type LocalDate } from '../../../domain/calendar/localDate';
import type { NutritionGoals } from '../../../domain/nutrition/nutrients';
import {
  getTrendEndDate,
  getTrendPeriod,
  type DailyTotals,
  type TrendRange,
} from '../../../domain/nutrition/nutritionTrend';
import { useAppSelector } from '../../../hooks/storeHooks';
import { useCurrentDate } from '../../../hooks/useClockValue';
import { useGetDailyTotalsQuery } from '../../../store/food/foodApi';
import { selectNutritionGoals } from '../../../store/food/foodSelectors';
import type { QueryFailure } from '../hooks/useFoodDay';

interface FoodTrendsState {
  range: TrendRange;
  startDate: LocalDate;
  endDate: LocalDate;
  today: LocalDate;
  goals: NutritionGoals;
  /** Undefined while the period loads and when it cannot be read. */
  days: DailyTotals[] | undefined;
  failure: QueryFailure | undefined;
  setRange(range: TrendRange): void;
  shiftPeriod(direction: 1 | -1): void;
  goBack(): void;
}

export function useFoodTrends(initialEndDate: LocalDate): FoodTrendsState {
  const navigation = useNavigation();
  const today = useCurrentDate();
  const [range, setRange] = useState<TrendRange>('week');
  const [selectedDate, setSelectedDate] = useState(initialEndDate);
  const endDate = getTrendEndDate(selectedDate, today);
  const period = getTrendPeriod(range, endDate);
  const { currentData, error } = useGetDailyTotalsQuery(period);
  return {
    range,
    startDate: period.start,
    endDate,
    today,
    goals: useAppSelector(selectNutritionGoals),
    days: error ? undefined : currentData,
    failure: error,
    setRange,
    shiftPeriod: direction => setSelectedDate(addDays(endDate, direction * period.dayCount)),
    goBack: () => navigation.goBack(),
  };
}
