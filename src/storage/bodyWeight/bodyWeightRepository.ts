import { uniqBy } from 'es-toolkit';
import type { BodyWeight } from '../../domain/bodyWeight/bodyWeight';
import { getAverageStartDate, sortBodyWeights } from '../../domain/bodyWeight/bodyWeightTrend';
import { getMonth, type LocalDate, type LocalMonth } from '../../domain/calendar/localDate';
import {
  getDefaultTimeRange,
  getRangeStartDate,
  type TimeRange,
} from '../../domain/statistics/timeRange';
import type { DocumentReader } from '../database/document';
import { StorageReadError, type ReadFailure } from '../database/storageErrors';
import { collections } from '../records/collections';
import { listMonths, readRecords } from '../records/readRecords';

/** Covers a four-week trend and the seven days that its first average needs. */
const RECENT_MONTH_COUNT = 3;
const MAX_DATES_PER_MONTH = 31;
/** Fills a screen of the list, and covers the seven dates that the latest average can need. */
const FIRST_PAGE_DATE_COUNT = 20;

export interface BodyWeightMonths {
  /** Oldest first. */
  entries: BodyWeight[];
  /** The months that are missing from `entries` because they could not be read. */
  failures: ReadFailure[];
}

export interface BodyWeightLog extends BodyWeightMonths {
  hasOlderMonths: boolean;
}

export interface BodyWeightRangeRequest {
  today: LocalDate;
  /** Undefined selects the default range for the stored entries. */
  range?: TimeRange;
  /** The number of latest dates to read even when they are outside `range`. */
  minDateCount?: number;
}

export interface BodyWeightRangeLog extends BodyWeightLog {
  range: TimeRange;
}

async function readMonth(reader: DocumentReader, month: LocalMonth): Promise<BodyWeightMonths> {
  try {
    const entries = await readRecords(reader, collections.bodyWeights, month);
    return { entries: sortBodyWeights(entries), failures: [] };
  } catch (error) {
    if (!(error instanceof StorageReadError)) {
      throw error;
    }
    return { entries: [], failures: [error.failure] };
  }
}

/** Reads `months` together, because each read is a round trip to native storage. */
export async function readBodyWeightMonths(
  reader: DocumentReader,
  months: readonly LocalMonth[],
): Promise<BodyWeightMonths> {
  const logs = await Promise.all(months.map(month => readMonth(reader, month)));
  return { entries: logs.flatMap(log => log.entries), failures: logs.flatMap(log => log.failures) };
}

/** Reads from the latest month back, in batches of `countMissingMonths`, until none is missing. */
async function readLatestMonths(
  reader: DocumentReader,
  countMissingMonths: (entries: BodyWeight[], unreadMonths: LocalMonth[]) => number,
): Promise<BodyWeightLog> {
  const unreadMonths = await listMonths(reader, collections.bodyWeights);
  let entries: BodyWeight[] = [];
  let failures: ReadFailure[] = [];
  while (unreadMonths.length > 0) {
    const monthCount = countMissingMonths(entries, unreadMonths);
    if (monthCount <= 0) {
      break;
    }
    const batch = await readBodyWeightMonths(reader, unreadMonths.splice(-monthCount));
    entries = [...batch.entries, ...entries];
    failures = [...batch.failures, ...failures];
  }
  return { entries, failures, hasOlderMonths: unreadMonths.length > 0 };
}

/** Reads the latest three months that have entries. */
export function readRecentBodyWeights(reader: DocumentReader): Promise<BodyWeightLog> {
  return readLatestMonths(
    reader,
    entries => RECENT_MONTH_COUNT - uniqBy(entries, entry => getMonth(entry.date)).length,
  );
}

/** Counts those of `months` that hold `range` or the days that its first average needs. */
function countRangeMonths(months: LocalMonth[], range: TimeRange, today: LocalDate): number {
  if (range === 'All') {
    return months.length;
  }
  const startMonth = getMonth(getAverageStartDate(getRangeStartDate(range, today)));
  return months.filter(month => month >= startMonth).length;
}

/** Reads enough months that the trend within `range`, and its latest point, equal the whole log's. */
export async function readBodyWeightRange(
  reader: DocumentReader,
  { today, range, minDateCount = FIRST_PAGE_DATE_COUNT }: BodyWeightRangeRequest,
): Promise<BodyWeightRangeLog> {
  const listDays = (entries: BodyWeight[]): BodyWeight[] => uniqBy(entries, entry => entry.date);
  const resolveRange = (entries: BodyWeight[]): TimeRange =>
    range ?? getDefaultTimeRange(listDays(entries), today);
  const log = await readLatestMonths(reader, (entries, unreadMonths) =>
    Math.max(
      countRangeMonths(unreadMonths, resolveRange(entries), today),
      Math.ceil((minDateCount - listDays(entries).length) / MAX_DATES_PER_MONTH),
    ),
  );
  return { ...log, range: resolveRange(log.entries) };
}
