import type { ExerciseResult } from '../../domain/statistics/trainingSummary';
import { collections } from '../../storage/records/collections';
import { readLatestMovementResult } from '../../storage/records/sessionRepository';
import { getKeyTags, storageApi } from '../persistence/storageApi';

const lastResultApi = storageApi.injectEndpoints({
  endpoints: build => ({
    getLastMovementResult: build.query<ExerciseResult | null, string>({
      query: movementId => reader => readLatestMovementResult(reader, movementId),
      providesTags: getKeyTags(collections.sessions.name),
    }),
  }),
});

export const { useGetLastMovementResultQuery } = lastResultApi;
