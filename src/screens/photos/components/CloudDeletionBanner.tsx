import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { Banner } from '../../../components/states/Banner';
import { useGetPhotoCloudStatusQuery } from '../../../store/photos/photoApi';

export function CloudDeletionBanner(): ReactElement | null {
  const { data } = useGetPhotoCloudStatusQuery();
  if (!data?.isDeletionPending) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon={CloudOff}
      title="Cloud deletion pending"
      message="The iCloud copies will be deleted as soon as your iCloud account can be reached."
    />
  );
}
