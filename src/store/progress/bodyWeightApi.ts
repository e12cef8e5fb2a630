import type { BodyWeight } from '../../domain/bodyWeight/bodyWeight';
import { sortBodyWeights } from '../../domain/bodyWeight/bodyWeightTrend';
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

/** Reads from the latest month back, until `maxMonthCount` months with entries have been read. */
async function readBodyWeights(
  reader: DocumentReader,
  maxMonthCount = Infinity,
): Promise<BodyWeightLog> {
  const monthlyEntries: BodyWeight[][] = [];
  const failures: ReadFailure[] = [];
  for (const month of (await listMonths(reader, collections.bodyWeights)).reverse()) {
    if (monthlyEntries.length === maxMonthCount) {
      break;
    }
    try {
      const entries = await readRecords(reader, collections.bodyWeights, month);
      if (entries.length > 0) {
        monthlyEntries.push(entries);
      }
    } catch (error) {
      if (!(error instanceof StorageReadError)) {
        throw error;
      }
      failures.push(error.failure);
    }
  }
  return { entries: monthlyEntries.reverse().flatMap(sortBodyWeights), failures };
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
  }),
});

export const { useGetBodyWeightsQuery, useGetRecentBodyWeightsQuery } = bodyWeightApi;
