import { useNavigation } from '@react-navigation/native';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { PushedScreen } from '../../../components/layout/PushedScreen';
import { ListGroup } from '../../../components/lists/ListGroup';
import { ListRow } from '../../../components/lists/ListRow';
import { useAppSelector } from '../../../hooks/storeHooks';
import { useServices } from '../../../hooks/useServices';
import { useSheet } from '../../../hooks/useSheet';
import { selectDeviceSettings } from '../../../store/device/deviceSettingsSlice';
import { colors } from '../../../theme';
import { PhotoSyncGroup } from '../../sync/PhotoSyncGroup';
import { CloudDeletionBanner } from '../components/CloudDeletionBanner';
import { VaultFacts } from '../components/VaultFacts';
import { VaultGate } from '../lock/VaultGate';
import { EraseAllSheet } from './EraseAllSheet';

export function PhotoSettingsScreen(): ReactElement {
  const navigation = useNavigation();
  const { cloudStore } = useServices();
  const { photoSync } = useAppSelector(selectDeviceSettings);
  const eraseSheet = useSheet();
  return (
    <VaultGate>
      <PushedScreen title="Photo settings" onBack={navigation.goBack}>
        <CloudDeletionBanner />
        {cloudStore.isSupported && <PhotoSyncGroup />}
        {!photoSync && (
          <ListGroup title="Storage">
            <ListRow
              icon={Smartphone}
              iconColor={colors.textChart}
              label="On this phone only"
              caption="Photos aren’t in its backups. If you lose the phone, they are lost too."
            />
          </ListGroup>
        )}
        <ListGroup title="Erase">
          <ListRow
            icon={Trash2}
            iconColor={colors.textDanger}
            label="Erase all"
            labelColor={colors.textDanger}
            caption="Every progress photo and its key"
            onPress={() => eraseSheet.open()}
          />
        </ListGroup>
        <VaultFacts />
        <EraseAllSheet key={eraseSheet.key} {...eraseSheet.props} />
      </PushedScreen>
    </VaultGate>
  );
}
