import { uniq } from 'es-toolkit';
import type { BodyWeight } from '../../domain/bodyWeight/bodyWeight';
import { findNearestBodyWeight, getNearbyDateRange } from '../../domain/bodyWeight/bodyWeightTrend';
import { getMonth, type LocalDate, type LocalMonth } from '../../domain/calendar/localDate';
import {
  readBodyWeightMonths,
  readBodyWeightRange,
  readRecentBodyWeights,
  type BodyWeightLog,
  type BodyWeightMonths,
  type BodyWeightRangeLog,
  type BodyWeightRangeRequest,
} from '../../storage/bodyWeight/bodyWeightRepository';
import { collections } from '../../storage/records/collections';
import { getKeyTags, storageApi } from '../persistence/storageApi';

const providesTags = getKeyTags(collections.bodyWeights.name);

export const bodyWeightApi = storageApi.injectEndpoints({
  endpoints: build => ({
    getBodyWeights: build.query<BodyWeightRangeLog, BodyWeightRangeRequest>({
      query: request => reader => readBodyWeightRange(reader, request),
      providesTags,
    }),
    getRecentBodyWeights: build.query<BodyWeightLog, void>({
      query: () => readRecentBodyWeights,
      providesTags,
    }),
    getMonthBodyWeights: build.query<BodyWeightMonths, LocalMonth>({
      query: month => reader => readBodyWeightMonths(reader, [month]),
      providesTags,
    }),
    getNearestBodyWeight: build.query<BodyWeight | null, LocalDate>({
      query: date => async reader => {
        const months = uniq(getNearbyDateRange(date).map(getMonth));
        const { entries } = await readBodyWeightMonths(reader, months);
        return findNearestBodyWeight(entries, date);
      },
      providesTags,
    }),
  }),
});

export const {
  useGetBodyWeightsQuery,
  useGetMonthBodyWeightsQuery,
  useGetNearestBodyWeightQuery,
  useGetRecentBodyWeightsQuery,
} = bodyWeightApi;
