import { useGetSyncStateQuery } from '../../store/sync/syncApi';

interface SyncNotice {
  title: string;
  summary: string;
  explanation: string;
  actionLabel: string;
  isDismissible: boolean;
}

const PAUSED_NOTICE: SyncNotice = {
  title: 'Photo sync paused',
  summary: 'An iCloud reset removed the copy of your photos.',
  explanation:
    'An iCloud reset removed the copy of your photos. Open Ironsage on your other devices, so that photos you deleted there stay deleted. Or upload every photo on this phone now.',
  actionLabel: 'Upload now',
  isDismissible: false,
};

const ZONE_DELETED_NOTICE: SyncNotice = {
  title: 'Photo sync is off',
  summary: 'The iCloud copy is gone.',
  explanation:
    'The iCloud copy of your photos was deleted or reset. Turning sync on uploads every photo on this phone.',
  actionLabel: 'Turn on photo sync',
  isDismissible: true,
};

/** Returns null unless photo sync stopped by itself. */
export function usePhotoSyncNotice(): SyncNotice | null {
  const photos = useGetSyncStateQuery().data?.photos;
  if (photos?.isPaused) {
    return PAUSED_NOTICE;
  }
  return photos?.wasZoneDeleted ? ZONE_DELETED_NOTICE : null;
}
