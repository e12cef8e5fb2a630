import type { ReactElement } from 'react';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { Banner } from '../../components/states/Banner';
import { useAppDispatch } from '../../hooks/storeHooks';
import { useSaveAction } from '../../hooks/useSaveAction';
import { useGetPhotoCloudStatusQuery } from '../../store/photos/photoApi';
import { switchToCurrentAccount } from '../../store/sync/syncSettingsThunks';

interface SwitchAccountSheetProps {
  isVisible: boolean;
  onClose: () => void;
}

export function SwitchAccountSheet({ isVisible, onClose }: SwitchAccountSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const { runSave, isSaving, errorMessage } = useSaveAction('inline');
  const { data } = useGetPhotoCloudStatusQuery(undefined, { skip: !isVisible });
  return (
    <ConfirmSheet
      title="Sync with this account?"
      message="With iCloud sync on, the log on this phone merges with any log in this iCloud account. Photo sync turns off until you turn it on again. The previous account keeps its copies."
      confirmLabel="Use this account"
      isBusy={isSaving}
      error={errorMessage}
      isVisible={isVisible}
      onClose={onClose}
      onConfirm={() => runSave(() => dispatch(switchToCurrentAccount()).then(onClose))}
    >
      {data?.isDeletionPending && (
        <Banner
          tone="warning"
          message="Photos that you deleted are still in the previous account. To remove them, sign back in to it first."
        />
      )}
    </ConfirmSheet>
  );
}
