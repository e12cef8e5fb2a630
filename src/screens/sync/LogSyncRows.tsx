import { useNavigation } from '@react-navigation/native';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactElement } from 'react';
import { ListRow } from '../../components/lists/ListRow';
import { SwitchRow } from '../../components/lists/SwitchRow';
import { describeSyncStatus } from '../../domain/sync/syncStatus';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useCurrentDate } from '../../hooks/useClockValue';
import { useSaveAction } from '../../hooks/useSaveAction';
import { selectDeviceSettings } from '../../store/device/deviceSettingsSlice';
import { checkCloud } from '../../store/sync/checkCloud';
import { selectCloudCheck } from '../../store/sync/syncSelectors';
import { setLogSync } from '../../store/sync/syncSettingsThunks';
import { colors } from '../../theme';
import { SyncFailureRow } from './SyncFailureRow';
import { useSyncStatus } from './useSyncStatus';

export function LogSyncRows(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const today = useCurrentDate();
  const { logSync } = useAppSelector(selectDeviceSettings);
  const hasCheckFailed = useAppSelector(selectCloudCheck) === 'failed';
  const status = useSyncStatus('log');
  const { runSave } = useSaveAction();
  const checkCaption = hasCheckFailed
    ? 'The last check failed. Try again'
    : 'Look for a log from another phone';

  function openRestore(): void {
    if (!logSync) {
      void dispatch(checkCloud());
    }
    navigation.navigate('Restore');
  }

  return (
    <>
      <SwitchRow
        icon={Cloud}
        iconColor={colors.textChart}
        label="iCloud sync"
        caption={status && describeSyncStatus(status, today)}
        value={logSync}
        onChange={isEnabled => runSave(() => dispatch(setLogSync(isEnabled)))}
      />
      <SyncFailureRow failure={status?.failure} />
      {status?.hasMerged === false && (
        <ListRow
          icon={CloudDownload}
          iconColor={colors.textChart}
          label="Restore from iCloud"
          caption={logSync ? 'See how far it has come' : checkCaption}
          onPress={openRestore}
        />
      )}
    </>
  );
}
