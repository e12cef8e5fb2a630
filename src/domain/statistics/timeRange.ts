import { addDays, type LocalDate } from '../calendar/localDate';

export const TIME_RANGES = ['1M', '3M', '6M', '1Y', 'All'] as const;
export type TimeRange = (typeof TIME_RANGES)[number];

export const TIME_RANGE_LABELS: Record<TimeRange, string> = {
  '1M': '1 month',
  '3M': '3 months',
  '6M': '6 months',
  '1Y': '1 year',
  All: 'All time',
};

const DAY_COUNTS = { '1M': 31, '3M': 92, '6M': 183, '1Y': 365 };

export function getRangeStartDate(range: Exclude<TimeRange, 'All'>, today: LocalDate): LocalDate {
  return addDays(today, -DAY_COUNTS[range]);
}

export function filterByTimeRange<T extends { date: LocalDate }>(
  items: readonly T[],
  range: TimeRange,
  today: LocalDate,
): readonly T[] {
  if (range === 'All') {
    return items;
  }
  const startDate = getRangeStartDate(range, today);
  return items.filter(item => item.date >= startDate);
}

/** Returns three months, or all time when that is needed to draw a line. */
export function getDefaultTimeRange(
  items: readonly { date: LocalDate }[],
  today: LocalDate,
): TimeRange {
  const latestItems = items.slice(-2);
  return filterByTimeRange(latestItems, '3M', today).length === latestItems.length ? '3M' : 'All';
}
