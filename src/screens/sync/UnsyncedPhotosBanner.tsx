import { useNavigation } from '@react-navigation/native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { ReactElement } from 'react';
import { Banner } from '../../components/states/Banner';
import { useAppDispatch } from '../../hooks/storeHooks';
import { useSaveAction } from '../../hooks/useSaveAction';
import { dismissPhotoZoneDeletion } from '../../store/sync/syncSettingsThunks';
import { usePhotoSyncNotice } from './usePhotoSyncNotice';

/** Warns that photo sync stopped by itself. Only an unlocked vault can start it again. */
export function UnsyncedPhotosBanner(): ReactElement | null {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const notice = usePhotoSyncNotice();
  const { runSave } = useSaveAction();
  if (!notice) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon={CloudAlert}
      message={`${notice.title}. ${notice.summary}`}
      action={{ label: 'Fix', onPress: () => navigation.navigate('PhotoSettings') }}
      onDismiss={
        notice.isDismissible ? () => runSave(() => dispatch(dismissPhotoZoneDeletion())) : undefined
      }
    />
  );
}
