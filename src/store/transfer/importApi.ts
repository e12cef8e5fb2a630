import type { Session } from '../../domain/session/session';
import { RECENT_MONTH_COUNT } from '../../domain/statistics/trainingSummary';
import { trainingSummaryDocument } from '../../storage/derived/derivedDocuments';
import { collections } from '../../storage/records/collections';
import {
  importsDocument,
  readMonthSessions,
  type ImportReceipt,
} from '../../storage/transfer/importRepository';
import { getKeyTags, storageApi } from '../persistence/storageApi';

const importApi = storageApi.injectEndpoints({
  endpoints: build => ({
    getImports: build.query<ImportReceipt[], void>({
      query: () => reader => reader.read(importsDocument),
      providesTags: getKeyTags(importsDocument.key),
    }),
    getRoutineSessions: build.query<Session[], void>({
      query: () => async reader => {
        const { workoutDatesByMonth } = await reader.read(trainingSummaryDocument);
        const months = Object.keys(workoutDatesByMonth).sort().slice(-RECENT_MONTH_COUNT);
        return readMonthSessions(reader, months);
      },
      providesTags: getKeyTags(collections.sessions.name),
    }),
  }),
});

export const { useGetImportsQuery, useGetRoutineSessionsQuery } = importApi;
