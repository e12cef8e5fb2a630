import Decimal from 'decimal.js';
import { minBy, orderBy } from 'es-toolkit';
import { formatCount } from '../../utils/formatNumber';
import { countDaysBetween, type LocalDate } from '../calendar/localDate';
import type { Movement } from '../movement/movement';
import type { MovementLibrary } from '../movement/movementLibrary';
import type { MovementHistoryEntry } from '../statistics/movementHistory';
import type { TrainingSummary } from '../statistics/trainingSummary';
import { formatWeight } from '../weight/formatWeight';
import type { Milligrams } from '../weight/milligrams';
import type { Weight } from '../weight/weight';
import type { PhotoSetReference } from './photoSet';

const MAIN_LIFT_COUNT = 4;
const MAX_SESSION_DISTANCE_DAYS = 14;
const DAYS_PER_YEAR = 365.25;

/** Two different sets in date order. */
export interface Comparison {
  before: PhotoSetReference;
  after: PhotoSetReference;
}
export type ComparisonSide = keyof Comparison;

export const COMPARISON_SIDES = ['before', 'after'] as const;
export const SIDE_LABELS: Record<ComparisonSide, string> = { before: 'Before', after: 'After' };

function isLaterSet(a: PhotoSetReference, b: PhotoSetReference): boolean {
  return a.date === b.date ? a.id > b.id : a.date > b.date;
}

/** Pairs the first and the latest of `sets`, which is ordered newest first. */
export function getDefaultComparison(sets: PhotoSetReference[]): Comparison | null {
  const after = sets[0];
  const before = sets.at(-1);
  return before && after && before !== after ? { before, after } : null;
}

export function findSide(
  comparison: Comparison,
  set: PhotoSetReference,
): ComparisonSide | undefined {
  return COMPARISON_SIDES.find(side => comparison[side].id === set.id);
}

/** Replaces `side` with `set`. By default it replaces `before`, unless `set` is the latest. */
export function replaceSide(
  comparison: Comparison,
  set: PhotoSetReference,
  side: ComparisonSide = isLaterSet(set, comparison.after) ? 'after' : 'before',
): Comparison {
  if (findSide(comparison, set)) {
    return comparison;
  }
  const other = comparison[side === 'before' ? 'after' : 'before'];
  return isLaterSet(set, other) ? { before: other, after: set } : { before: set, after: other };
}

export function formatInterval({ before, after }: Comparison): string {
  const dayCount = countDaysBetween(before.date, after.date);
  const yearCount = dayCount / DAYS_PER_YEAR;
  if (dayCount < 14) {
    return formatCount(dayCount, 'day');
  }
  if (yearCount < 1) {
    return formatCount(Math.round(dayCount / 7), 'week');
  }
  return yearCount < 2
    ? formatCount(Math.round(yearCount * 12), 'month')
    : formatCount(Math.round(yearCount * 10) / 10, 'year');
}

/** Picks from the lifts trained around the period: barbell lifts first, then the heaviest. */
export function listMainLifts(
  summary: TrainingSummary,
  library: MovementLibrary,
  { before, after }: Comparison,
): Movement[] {
  const lifts = Object.entries(summary.movements).flatMap(
    ([id, { bests, firstDate, recentEntries }]) => {
      const movement = library.get(id);
      const lastDate = recentEntries.at(-1)?.date ?? firstDate;
      const coversPeriod =
        countDaysBetween(before.date, firstDate) <= MAX_SESSION_DISTANCE_DAYS &&
        countDaysBetween(lastDate, after.date) <= MAX_SESSION_DISTANCE_DAYS;
      return movement && coversPeriod && bests.oneRepMax > 0
        ? [{ movement, oneRepMax: bests.oneRepMax }]
        : [];
    },
  );
  return orderBy(
    lifts,
    [({ movement }) => movement.equipment === 'barbell', 'oneRepMax'],
    ['desc', 'desc'],
  )
    .slice(0, MAIN_LIFT_COUNT)
    .map(({ movement }) => movement);
}

/** Returns the estimated 1RM of the session closest to `date`, within two weeks of it. */
export function findNearestOneRepMax(
  history: MovementHistoryEntry[],
  date: LocalDate,
): Milligrams | null {
  function getDistance(entry: MovementHistoryEntry): number {
    return Math.abs(countDaysBetween(entry.date, date));
  }
  const entries = history.filter(
    entry => entry.oneRepMax !== null && getDistance(entry) <= MAX_SESSION_DISTANCE_DAYS,
  );
  return minBy(entries, getDistance)?.oneRepMax ?? null;
}

/** Subtracts two displayed weights of one unit, so that the three figures agree. */
export function describeWeightChange(
  before: Weight,
  after: Weight,
): { sign: number; text: string } {
  const change = new Decimal(after.value).minus(before.value);
  const amount = { value: change.abs().toFixed(), unit: after.unit };
  return { sign: change.comparedTo(0), text: change.isZero() ? 'Same' : formatWeight(amount) };
}
