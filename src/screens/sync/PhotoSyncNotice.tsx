import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { ReactElement } from 'react';
import { Button } from '../../components/buttons/Button';
import { Banner } from '../../components/states/Banner';

interface PhotoSyncNoticeProps {
  onUpload: () => void;
}

/** Explains why photo sync turned itself off, and what an upload can restore. */
export function PhotoSyncNotice({ onUpload }: PhotoSyncNoticeProps): ReactElement {
  return (
    <>
      <Banner
        tone="warning"
        icon={CloudAlert}
        title="iCloud no longer has your photos"
        message="They were deleted there, or lost in an iCloud reset. Uploading turns sync on for every photo on this phone. After a reset, that can include ones you deleted on another device."
      />
      <Button variant="secondary" label="Upload photos again" onPress={onUpload} />
    </>
  );
}
