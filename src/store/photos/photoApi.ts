import type { PhotoSet, PhotoSetReference } from '../../domain/photos/photoSet';
import {
  PHOTO_SETS_GROUP,
  photoIndexDocument,
  photoSyncDocument,
} from '../../storage/photos/photoDocuments';
import { readPhotoIndex, readPhotoSet } from '../../storage/photos/photoSetRepository';
import { listPendingPhotoDeletes } from '../../storage/photos/photoSyncQueue';
import { pendingOperationsDocument } from '../../storage/sync/pendingOperations';
import { getKeyTags, storageApi } from '../persistence/storageApi';

export type LatestPhotoSet = Pick<PhotoSet, 'id' | 'date' | 'poses'>;

export const photoApi = storageApi.injectEndpoints({
  endpoints: build => ({
    /** Newest first. */
    getPhotoSets: build.query<PhotoSetReference[], void>({
      query: () => readPhotoIndex,
      providesTags: getKeyTags(photoIndexDocument.key),
    }),
    getLatestPhotoSet: build.query<LatestPhotoSet | null, void>({
      query: () => async reader => {
        const [reference] = await readPhotoIndex(reader);
        const set = reference && (await readPhotoSet(reader, reference));
        return set ? { id: set.id, date: set.date, poses: set.poses } : null;
      },
      providesTags: getKeyTags(PHOTO_SETS_GROUP),
    }),
    getPhotoCloudStatus: build.query<
      { wasSyncEverEnabled: boolean; isDeletionPending: boolean },
      void
    >({
      query: () => async reader => ({
        wasSyncEverEnabled: (await reader.read(photoSyncDocument)).wasEverEnabled,
        isDeletionPending: (await listPendingPhotoDeletes(reader)).length > 0,
      }),
      providesTags: getKeyTags(photoSyncDocument.key, pendingOperationsDocument.key),
    }),
  }),
});

export const { useGetPhotoSetsQuery, useGetLatestPhotoSetQuery, useGetPhotoCloudStatusQuery } =
  photoApi;
