import { uniq } from 'es-toolkit';
import { addDays, getMonth } from '../../domain/calendar/localDate';
import { RECENT_DAY_COUNT } from '../../domain/planner/setbacks';
import { compareSessions, type Session } from '../../domain/session/session';
import { listWorkoutDates } from '../../domain/statistics/trainingSummary';
import type { DocumentReader } from '../../storage/database/document';
import { trainingSummaryDocument } from '../../storage/derived/derivedDocuments';
import { collections } from '../../storage/records/collections';
import { readRecords } from '../../storage/records/readRecords';
import { getKeyTags, storageApi } from '../persistence/storageApi';

/** Lists completed sessions, newest first. The period ends at the last workout, so a break leaves results to send. */
async function readRecentSessions(reader: DocumentReader): Promise<Session[]> {
  const endDate = listWorkoutDates(await reader.read(trainingSummaryDocument)).at(-1);
  if (!endDate) {
    return [];
  }
  const startDate = addDays(endDate, 1 - RECENT_DAY_COUNT);
  const months = uniq([startDate, endDate].map(getMonth));
  const sessions = await Promise.all(
    months.map(month => readRecords(reader, collections.sessions, month)),
  );
  return sessions
    .flat()
    .filter(({ status, date }) => status === 'completed' && date >= startDate)
    .sort((a, b) => compareSessions(b, a));
}

export const recentSessionsApi = storageApi.injectEndpoints({
  endpoints: build => ({
    getPlannerSessions: build.query<Session[], void>({
      query: () => readRecentSessions,
      providesTags: getKeyTags(collections.sessions.name),
    }),
  }),
});

export const { useGetPlannerSessionsQuery } = recentSessionsApi;
