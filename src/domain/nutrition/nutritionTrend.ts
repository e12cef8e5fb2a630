import { groupBy, meanBy } from 'es-toolkit';
import {
  addMonths,
  countDaysBetween,
  getMonth,
  getWeekStart,
  listDates,
  type LocalDate,
} from '../calendar/localDate';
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

/** Returns the calendar week or month that contains `date`. */
export function getTrendPeriod(range: TrendRange, date: LocalDate): TrendPeriod {
  if (range === 'week') {
    return { start: getWeekStart(date), dayCount: 7 };
  }
  const start = `${getMonth(date)}-01`;
  return { start, dayCount: countDaysBetween(start, `${addMonths(getMonth(date), 1)}-01`) };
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
