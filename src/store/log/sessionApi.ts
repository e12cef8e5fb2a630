import type { Session } from '../../domain/session/session';
import { collections } from '../../storage/records/collections';
import { readSession } from '../../storage/records/sessionRepository';
import { getKeyTags, storageApi } from '../persistence/storageApi';

export const sessionApi = storageApi.injectEndpoints({
  endpoints: build => ({
    getSession: build.query<Session | null, string>({
      query: sessionId => reader => readSession(reader, sessionId),
      providesTags: getKeyTags(collections.sessions.name),
    }),
  }),
});

export const { useGetSessionQuery } = sessionApi;
