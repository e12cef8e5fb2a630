import { useNavigation } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { ListRow } from '../../../components/lists/ListRow';
import type { ProStatus } from '../../../domain/entitlement/entitlement';
import { useAppSelector } from '../../../hooks/storeHooks';
import { selectProStatus } from '../../../store/planner/entitlementSlice';

const STATUS_LABELS: Record<ProStatus, string | undefined> = {
  none: undefined,
  trial: 'Trial',
  active: 'Active',
  expired: 'Ended',
};

export function ProRow(): ReactElement {
  const navigation = useNavigation();
  const status = useAppSelector(selectProStatus);
  return (
    <ListRow
      label="Ironsage Pro"
      caption="Hosted AI planning"
      icon={Sparkles}
      value={STATUS_LABELS[status]}
      onPress={() => navigation.navigate('Pro', { source: 'settings' })}
    />
  );
}
