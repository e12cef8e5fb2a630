import { useNavigation } from '@react-navigation/native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { Banner } from '../../components/states/Banner';
import { FAILURE_LABELS } from '../../domain/sync/syncStatus';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useSaveAction } from '../../hooks/useSaveAction';
import { useServices } from '../../hooks/useServices';
import { selectBlockingFailure, selectHasSyncOffer } from '../../store/sync/syncSelectors';
import { setLogSync } from '../../store/sync/syncSettingsThunks';
import { syncOfferDismissed } from '../../store/sync/syncSlice';

/** Warns that workouts are not reaching iCloud, because sync is off or blocked. */
export function UnsyncedLogBanner(): ReactElement | null {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { cloudStore } = useServices();
  const hasSyncOffer = useAppSelector(selectHasSyncOffer);
  const failure = useAppSelector(selectBlockingFailure);
  const { runSave } = useSaveAction();
  if (failure) {
    return (
      <Banner
        tone="warning"
        icon={CloudAlert}
        title={FAILURE_LABELS[failure]}
        message="New workouts are only on this phone."
        action={{ label: 'Fix', onPress: () => navigation.navigate('Settings') }}
      />
    );
  }
  if (!hasSyncOffer || !cloudStore.isSupported) {
    return null;
  }
  return (
    <Banner
      icon={CloudOff}
      message="Without iCloud sync, losing this phone loses your log."
      action={{ label: 'Turn on', onPress: () => runSave(() => dispatch(setLogSync(true))) }}
      onDismiss={() => dispatch(syncOfferDismissed())}
    />
  );
}
