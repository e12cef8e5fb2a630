import { photoSyncDocument } from '../../storage/photos/photoDocuments';
import { pendingOperationsDocument } from '../../storage/sync/pendingOperations';
import { logSyncStateDocument, photoSyncStateDocument } from '../../storage/sync/syncDocuments';
import { readSyncState, type StoredSyncState } from '../../storage/sync/syncState';
import { getKeyTags, storageApi } from '../persistence/storageApi';

const syncApi = storageApi.injectEndpoints({
  endpoints: build => ({
    getSyncState: build.query<StoredSyncState, void>({
      query: () => readSyncState,
      providesTags: getKeyTags(
        pendingOperationsDocument.key,
        photoSyncDocument.key,
        logSyncStateDocument.key,
        photoSyncStateDocument.key,
      ),
    }),
  }),
});

export const { useGetSyncStateQuery } = syncApi;
