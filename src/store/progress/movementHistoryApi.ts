import type { MovementHistoryEntry } from '../../domain/statistics/movementHistory';
import { getMovementHistoryDocument } from '../../storage/derived/movementHistoryDocument';
import { getKeyTags, storageApi } from '../persistence/storageApi';

export const movementHistoryApi = storageApi.injectEndpoints({
  endpoints: build => ({
    /** The entries of a movement that have a counted set, oldest first. */
    getMovementHistory: build.query<MovementHistoryEntry[], string>({
      query: movementId => async reader => {
        const history = await reader.read(getMovementHistoryDocument(movementId));
        return history.filter(entry => entry.setCount > 0);
      },
      providesTags: (_result, _error, movementId) =>
        getKeyTags(getMovementHistoryDocument(movementId).key),
    }),
  }),
});

export const { useGetMovementHistoryQuery } = movementHistoryApi;
