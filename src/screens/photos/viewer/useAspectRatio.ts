import type { PhotoSet, PhotoSetReference, Pose } from '../../../domain/photos/photoSet';
import { PHOTO_SETS_GROUP } from '../../../storage/photos/photoDocuments';
import { readPhotoSet } from '../../../storage/photos/photoSetRepository';
import { getKeyTags, storageApi } from '../../../store/persistence/storageApi';
import { PHOTO_ASPECT_RATIO } from '../../../theme';

const { useGetPhotoPosesQuery } = storageApi.injectEndpoints({
  endpoints: build => ({
    getPhotoPoses: build.query<PhotoSet['poses'] | null, PhotoSetReference>({
      query: set => async reader => (await readPhotoSet(reader, set))?.poses ?? null,
      providesTags: getKeyTags(PHOTO_SETS_GROUP),
    }),
  }),
});

/** Returns the stored photo's width divided by its height, or 3:4 while that loads. */
export function useAspectRatio(set: PhotoSetReference, pose: Pose): number {
  const photo = useGetPhotoPosesQuery(set).currentData?.[pose];
  return photo ? photo.width / photo.height : PHOTO_ASPECT_RATIO;
}
