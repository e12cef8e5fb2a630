import { meanBy, minBy, round, sortBy, uniqBy } from 'es-toolkit';
import { addDays, countDaysBetween, type LocalDate } from '../calendar/localDate';
import { toUnitValue } from '../weight/convertWeight';
import { formatWeight } from '../weight/formatWeight';
import { fromMilligrams, toMilligrams, type Milligrams } from '../weight/milligrams';
import type { WeightUnit } from '../weight/weight';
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

/** Returns the first and last date on which `findNearestBodyWeight` accepts an entry. */
export function getNearbyDateRange(date: LocalDate): [start: LocalDate, end: LocalDate] {
  return [addDays(date, -AVERAGE_DAY_COUNT), addDays(date, AVERAGE_DAY_COUNT)];
}

/** Returns the entry closest to `date`, or null when none is within seven days of it. */
export function findNearestBodyWeight(
  entries: readonly BodyWeight[],
  date: LocalDate,
): BodyWeight | null {
  const [start, end] = getNearbyDateRange(date);
  const candidates = entries.filter(entry => entry.date >= start && entry.date <= end);
  return minBy(candidates, entry => Math.abs(countDaysBetween(entry.date, date))) ?? null;
}

/** Returns the first date that counts in the average of `date`. */
export function getAverageStartDate(date: LocalDate): LocalDate {
  return addDays(date, 1 - AVERAGE_DAY_COUNT);
}

/** Builds one point for each date of `sortedEntries`, from the last entry of that date. */
export function buildBodyWeightTrend(sortedEntries: readonly BodyWeight[]): BodyWeightTrendPoint[] {
  const entries = uniqBy([...sortedEntries].reverse(), entry => entry.date).reverse();
  return entries.map((entry, index) => {
    const windowStart = getAverageStartDate(entry.date);
    const window = entries
      .slice(Math.max(0, index + 1 - AVERAGE_DAY_COUNT), index + 1)
      .filter(({ date }) => date >= windowStart);
    const average = Math.round(meanBy(window, ({ weight }) => toMilligrams(weight)));
    return { date: entry.date, entry, average };
  });
}

/** Returns how the average moved from the first of `points` to the last; null with fewer than two. */
export function getBodyWeightChange(
  points: readonly BodyWeightTrendPoint[],
  unit: WeightUnit,
): { /** In `unit`, to one decimal. */ amount: number; dayCount: number } | null {
  const [first, last] = [points[0], points.at(-1)];
  if (!first || !last || first === last) {
    return null;
  }
  return {
    amount: round(toUnitValue(last.average - first.average, unit), 1),
    dayCount: countDaysBetween(first.date, last.date),
  };
}

/** Formats an average to one decimal: `78.4 kg`. */
export function formatAverage(average: Milligrams, unit: WeightUnit): string {
  return formatWeight(fromMilligrams(average, unit, 1));
}
