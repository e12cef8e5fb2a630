import { groupBy, meanBy } from 'es-toolkit';
import { addDays, listDates, type LocalDate } from '../calendar/localDate';
import type { FoodEntry } from './food';
import { sumNutrients, type Nutrient, type NutrientTotals } from './nutrients';

export type TrendRange = 'week' | 'month';

export interface TrendPeriod {
  start: LocalDate;
  dayCount: number;
}

export interface DailyTotals extends NutrientTotals {
  date: LocalDate;
  isLogged: boolean;
}

const RANGE_DAY_COUNTS: Record<TrendRange, number> = { week: 7, month: 30 };

/** Limits `date` to `today`, because later entries are planned and belong in no trend. */
export function getTrendEndDate(date: LocalDate, today: LocalDate): LocalDate {
  return date > today ? today : date;
}

/** Periods roll instead of following the calendar, so that a Monday's chart is not empty. */
export function getTrendPeriod(range: TrendRange, endDate: LocalDate): TrendPeriod {
  const dayCount = RANGE_DAY_COUNTS[range];
  return { start: addDays(endDate, 1 - dayCount), dayCount };
}

export function listDailyTotals(entries: readonly FoodEntry[], period: TrendPeriod): DailyTotals[] {
  const entriesByDate = groupBy(entries, entry => entry.date);
  return listDates(period.start, period.dayCount).map(date => {
    const dayEntries = entriesByDate[date] ?? [];
    return { date, isLogged: dayEntries.length > 0, ...sumNutrients(dayEntries) };
  });
}

/** Averages the logged `days`. `today` is incomplete, so it counts only when it is the only one. */
export function calculateDailyAverage(
  days: readonly DailyTotals[],
  nutrient: Nutrient,
  today: LocalDate,
): number {
  const loggedDays = days.filter(day => day.isLogged);
  const completeDays = loggedDays.filter(day => day.date !== today);
  return meanBy(completeDays.length > 0 ? completeDays : loggedDays, day => day[nutrient]);
}
