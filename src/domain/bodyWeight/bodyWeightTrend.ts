import { meanBy, minBy, sortBy, uniqBy } from 'es-toolkit';
import { addDays, countDaysBetween, type LocalDate } from '../calendar/localDate';
import { toMilligrams, type Milligrams } from '../weight/milligrams';
import type { BodyWeight } from './bodyWeight';

const AVERAGE_DAY_COUNT = 7;

export interface BodyWeightTrendPoint {
  date: LocalDate;
  entry: BodyWeight;
  /** The mean over the seven days that end on `date`. */
  average: Milligrams;
}

/** Orders `entries` oldest first. Two devices can each log the same date; the later write follows. */
export function sortBodyWeights(entries: readonly BodyWeight[]): BodyWeight[] {
  return sortBy(entries, ['date', 'updatedAt']);
}

/** Returns the entry closest to `date`, or null when none is within seven days of it. */
export function findNearestBodyWeight(
  entries: readonly BodyWeight[],
  date: LocalDate,
): BodyWeight | null {
  const [start, end] = [addDays(date, -AVERAGE_DAY_COUNT), addDays(date, AVERAGE_DAY_COUNT)];
  const candidates = entries.filter(entry => entry.date >= start && entry.date <= end);
  return minBy(candidates, entry => Math.abs(countDaysBetween(entry.date, date))) ?? null;
}

/** Builds one point for each date of `sortedEntries`, from the last entry of that date. */
export function buildBodyWeightTrend(sortedEntries: readonly BodyWeight[]): BodyWeightTrendPoint[] {
  const entries = uniqBy([...sortedEntries].reverse(), entry => entry.date).reverse();
  return entries.map((entry, index) => {
    const windowStart = addDays(entry.date, 1 - AVERAGE_DAY_COUNT);
    const window = entries
      .slice(Math.max(0, index + 1 - AVERAGE_DAY_COUNT), index + 1)
      .filter(({ date }) => date >= windowStart);
    const average = Math.round(meanBy(window, ({ weight }) => toMilligrams(weight)));
    return { date: entry.date, entry, average };
  });
}
