import { useGetPhotoCloudStatusQuery } from '../../../store/photos/photoApi';

export function useDeletionWarning(subject: string): string {
  const { data } = useGetPhotoCloudStatusQuery();
  const locations = data?.wasSyncEverEnabled ? 'this phone and your iCloud' : 'this phone';
  return `${subject} will be removed from ${locations}. This can’t be undone.`;
}
