import Cloud from 'lucide-react-native/icons/cloud';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Tv from 'lucide-react-native/icons/tv';
import type { ReactElement } from 'react';
import { ListGroup } from '../../components/lists/ListGroup';
import { SwitchRow } from '../../components/lists/SwitchRow';
import { MenuSheet } from '../../components/sheets/MenuSheet';
import { describeSyncStatus } from '../../domain/sync/syncStatus';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useCurrentDate } from '../../hooks/useClockValue';
import { useSaveAction } from '../../hooks/useSaveAction';
import { useSheet } from '../../hooks/useSheet';
import { selectDeviceSettings } from '../../store/device/deviceSettingsSlice';
import {
  disablePhotoSync,
  enablePhotoSync,
  setShowOnTV,
} from '../../store/sync/syncSettingsThunks';
import { colors } from '../../theme';
import { PhotoSyncNotice } from './PhotoSyncNotice';
import { SyncFailureRow } from './SyncFailureRow';
import { useSyncStatus } from './useSyncStatus';

export function PhotoSyncGroup(): ReactElement {
  const dispatch = useAppDispatch();
  const today = useCurrentDate();
  const { photoSync, showOnTV } = useAppSelector(selectDeviceSettings);
  const status = useSyncStatus('photos');
  const disableSheet = useSheet();
  const { runSave } = useSaveAction();
  const enableSync = (): Promise<boolean> => runSave(() => dispatch(enablePhotoSync()));
  return (
    <>
      {status?.wasZoneDeleted && <PhotoSyncNotice onUpload={enableSync} />}
      <ListGroup title="iCloud">
        <SwitchRow
          icon={Cloud}
          iconColor={colors.textChart}
          label="Photo sync"
          caption={status && describeSyncStatus(status, today)}
          value={photoSync}
          onChange={isEnabled => (isEnabled ? enableSync() : disableSheet.open())}
        />
        <SyncFailureRow failure={status?.failure} />
        <SwitchRow
          icon={Tv}
          iconColor={colors.textChart}
          label="Show on TV"
          caption={photoSync ? 'On your Apple TV' : 'Needs photo sync'}
          isDisabled={!photoSync}
          value={showOnTV}
          onChange={isEnabled => runSave(() => dispatch(setShowOnTV(isEnabled)))}
        />
      </ListGroup>
      <MenuSheet
        title="Turn off photo sync?"
        actions={[
          {
            icon: Cloud,
            label: 'Keep the iCloud copies',
            caption: 'A new phone can still restore them. New photos stay on this phone.',
            onPress: () => runSave(() => dispatch(disablePhotoSync('keep'))),
          },
          {
            icon: CloudOff,
            label: 'Delete the iCloud copies',
            caption:
              'Photos already on your devices stay there. Any that are only in iCloud are lost.',
            isDestructive: true,
            onPress: () => runSave(() => dispatch(disablePhotoSync('delete'))),
          },
        ]}
        {...disableSheet.props}
      />
    </>
  );
}
