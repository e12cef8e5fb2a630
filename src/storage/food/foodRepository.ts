import { partition, sortBy, uniq } from 'es-toolkit';
import {
  getMonth,
  listDates,
  type LocalDate,
  type LocalMonth,
} from '../../domain/calendar/localDate';
import type { FoodEntry, Meal, WaterEntry } from '../../domain/nutrition/food';
import {
  buildFoodHistory,
  type FoodHistory,
  type SavedFoods,
} from '../../domain/nutrition/foodLibrary';
import {
  listDailyTotals,
  type DailyTotals,
  type TrendPeriod,
} from '../../domain/nutrition/nutritionTrend';
import type { DocumentReader } from '../database/document';
import type { Collection } from '../records/collection';
import { collections } from '../records/collections';
import { listMonths, readRecords } from '../records/readRecords';

const HISTORY_MONTH_COUNT = 3;

/** One day's records, in the order they were logged. */
export interface FoodDay {
  entries: FoodEntry[];
  waterEntries: WaterEntry[];
}

async function readDayRecords<T extends FoodEntry | WaterEntry>(
  reader: DocumentReader,
  collection: Collection<T>,
  date: LocalDate,
): Promise<T[]> {
  const monthRecords = await readRecords(reader, collection, getMonth(date));
  const dayRecords = monthRecords.filter(record => record.date === date);
  return sortBy(dayRecords, ['loggedAt']);
}

async function readMonthEntries(
  reader: DocumentReader,
  months: LocalMonth[],
): Promise<FoodEntry[]> {
  const entries = await Promise.all(
    months.map(month => readRecords(reader, collections.food, month)),
  );
  return entries.flat();
}

export async function readFoodDay(reader: DocumentReader, date: LocalDate): Promise<FoodDay> {
  const [entries, waterEntries] = await Promise.all([
    readDayRecords(reader, collections.food, date),
    readDayRecords(reader, collections.water, date),
  ]);
  return { entries, waterEntries };
}

/**
 * Reads the latest months that have entries, so that recents survive a break from logging.
 * A month after `today` is read in addition to them.
 */
export async function readFoodHistory(
  reader: DocumentReader,
  meal: Meal,
  today: LocalDate,
): Promise<FoodHistory> {
  const storedMonths = await listMonths(reader, collections.food);
  const [futureMonths, startedMonths] = partition(storedMonths, month => month > getMonth(today));
  const months = [...startedMonths.slice(-HISTORY_MONTH_COUNT), ...futureMonths];
  return buildFoodHistory(await readMonthEntries(reader, months), meal, today);
}

export async function readSavedFoods(reader: DocumentReader): Promise<SavedFoods> {
  const [customFoods, savedMeals] = await Promise.all([
    readRecords(reader, collections.customFoods),
    readRecords(reader, collections.savedMeals),
  ]);
  return { customFoods, savedMeals };
}

export async function readDailyTotals(
  reader: DocumentReader,
  period: TrendPeriod,
): Promise<DailyTotals[]> {
  const months = uniq(listDates(period.start, period.dayCount).map(getMonth));
  return listDailyTotals(await readMonthEntries(reader, months), period);
}
