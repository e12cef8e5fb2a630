import { useNavigation } from '@react-navigation/native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { ReactElement } from 'react';
import { Banner } from '../../components/states/Banner';
import { useAppDispatch } from '../../hooks/storeHooks';
import { useSaveAction } from '../../hooks/useSaveAction';
import { useGetSyncStateQuery } from '../../store/sync/syncApi';
import { dismissPhotoZoneDeletion } from '../../store/sync/syncSettingsThunks';

/** Warns that photo sync turned itself off. Only an unlocked vault can turn it on again. */
export function UnsyncedPhotosBanner(): ReactElement | null {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const wasZoneDeleted = useGetSyncStateQuery().data?.photos.wasZoneDeleted;
  const { runSave } = useSaveAction();
  if (!wasZoneDeleted) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon={CloudAlert}
      message="iCloud no longer has your photos. Photo sync is off."
      action={{ label: 'Review', onPress: () => navigation.navigate('PhotoSettings') }}
      onDismiss={() => runSave(() => dispatch(dismissPhotoZoneDeletion()))}
    />
  );
}
