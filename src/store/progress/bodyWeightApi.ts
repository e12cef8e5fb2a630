import { uniq } from 'es-toolkit';
import type { BodyWeight } from '../../domain/bodyWeight/bodyWeight';
import {
  findNearestBodyWeight,
  getNearbyDateRange,
  sortBodyWeights,
} from '../../domain/bodyWeight/bodyWeightTrend';
import { getMonth, type LocalDate, type LocalMonth } from '../../domain/calendar/localDate';
import type { DocumentReader } from '../../storage/database/document';
import { StorageReadError, type ReadFailure } from '../../storage/database/storageErrors';
import { collections } from '../../storage/records/collections';
import { listMonths, readRecords } from '../../storage/records/readRecords';
import { getKeyTags, storageApi } from '../persistence/storageApi';

/** Covers a four-week trend and the seven days that its first average needs. */
const RECENT_MONTH_COUNT = 3;

interface BodyWeightLog {
  /** Oldest first. */
  entries: BodyWeight[];
  /** The months that are missing from `entries` because they could not be read. */
  failures: ReadFailure[];
}

async function readMonth(reader: DocumentReader, month: LocalMonth): Promise<BodyWeightLog> {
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

/** Reads from the latest month back, until `maxMonthCount` months with entries have been read. */
async function readBodyWeights(
  reader: DocumentReader,
  maxMonthCount = Infinity,
): Promise<BodyWeightLog> {
  const unreadMonths = await listMonths(reader, collections.bodyWeights);
  const logs: BodyWeightLog[] = [];
  let remainingCount = maxMonthCount;
  while (remainingCount > 0 && unreadMonths.length > 0) {
    // Each read is a round trip to native storage, so the months are read together.
    const months = unreadMonths.splice(-remainingCount);
    const batch = await Promise.all(months.map(month => readMonth(reader, month)));
    logs.unshift(...batch);
    remainingCount -= batch.filter(log => log.entries.length > 0).length;
  }
  return { entries: logs.flatMap(log => log.entries), failures: logs.flatMap(log => log.failures) };
}

export const bodyWeightApi = storageApi.injectEndpoints({
  endpoints: build => ({
    getBodyWeights: build.query<BodyWeightLog, void>({
      query: () => reader => readBodyWeights(reader),
      providesTags: getKeyTags(collections.bodyWeights.name),
    }),
    getRecentBodyWeights: build.query<BodyWeightLog, void>({
      query: () => reader => readBodyWeights(reader, RECENT_MONTH_COUNT),
      providesTags: getKeyTags(collections.bodyWeights.name),
    }),
    getNearestBodyWeight: build.query<BodyWeight | null, LocalDate>({
      query: date => async reader => {
        const months = uniq(getNearbyDateRange(date).map(getMonth));
        const logs = await Promise.all(months.map(month => readMonth(reader, month)));
        const entries = logs.flatMap(log => log.entries);
        return findNearestBodyWeight(entries, date);
      },
      providesTags: getKeyTags(collections.bodyWeights.name),
    }),
  }),
});

export const {
  useGetBodyWeightsQuery,
  useGetNearestBodyWeightQuery,
  useGetRecentBodyWeightsQuery,
} = bodyWeightApi;
