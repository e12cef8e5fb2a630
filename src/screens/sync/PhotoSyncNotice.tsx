import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { ReactElement } from 'react';
import { Button } from '../../components/buttons/Button';
import { Banner } from '../../components/states/Banner';
import { useAppDispatch } from '../../hooks/storeHooks';
import { useSaveAction } from '../../hooks/useSaveAction';
import { enablePhotoSync } from '../../store/sync/syncSettingsThunks';
import { usePhotoSyncNotice } from './usePhotoSyncNotice';

/** Explains why photo sync stopped by itself, and starts it again. */
export function PhotoSyncNotice(): ReactElement | null {
  const dispatch = useAppDispatch();
  const notice = usePhotoSyncNotice();
  const { runSave, isSaving } = useSaveAction();
  if (!notice) {
    return null;
  }
  return (
    <>
      <Banner tone="warning" icon={CloudAlert} title={notice.title} message={notice.explanation} />
      <Button
        variant="secondary"
        label={notice.actionLabel}
        isBusy={isSaving}
        onPress={() => runSave(() => dispatch(enablePhotoSync()))}
      />
    </>
  );
}
