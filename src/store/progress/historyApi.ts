import {
  addMonths,
  getMonth,
  type LocalDate,
  type LocalMonth,
} from '../../domain/calendar/localDate';
import { compareSessions } from '../../domain/session/session';
import type { MovementImprovement } from '../../domain/statistics/recordResults';
import { buildSessionDigest, type SessionDigest } from '../../domain/statistics/sessionDigest';
import type { DocumentReader } from '../../storage/database/document';
import { getImprovementsDocument, IMPROVEMENTS_GROUP } from '../../storage/derived/improvements';
import { collections } from '../../storage/records/collections';
import { readRecords } from '../../storage/records/readRecords';
import { getKeyTags, storageApi } from '../persistence/storageApi';

/** Both ends are inclusive. */
export interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}

async function readImprovements(
  reader: DocumentReader,
  { startDate, endDate }: DateRange,
): Promise<MovementImprovement[]> {
  const improvements: MovementImprovement[] = [];
  for (let month = getMonth(startDate); month <= getMonth(endDate); month = addMonths(month, 1)) {
    improvements.push(...(await reader.read(getImprovementsDocument(month))));
  }
  return improvements.filter(({ entry }) => entry.date >= startDate && entry.date <= endDate);
}

export const historyApi = storageApi.injectEndpoints({
  endpoints: build => ({
    /** The completed sessions of a month, newest first. */
    getMonthSessions: build.query<SessionDigest[], LocalMonth>({
      query: month => async reader =>
        (await readRecords(reader, collections.sessions, month))
          .filter(session => session.status === 'completed')
          .sort((a, b) => compareSessions(b, a))
          .map(buildSessionDigest),
      providesTags: (_result, _error, month) =>
        getKeyTags(collections.sessions.getDocument(month).key),
    }),
    getImprovements: build.query<MovementImprovement[], DateRange>({
      query: dateRange => reader => readImprovements(reader, dateRange),
      providesTags: getKeyTags(IMPROVEMENTS_GROUP),
    }),
  }),
});

export const { useGetMonthSessionsQuery, useGetImprovementsQuery } = historyApi;
