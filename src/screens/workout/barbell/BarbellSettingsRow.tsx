import { useNavigation } from '@react-navigation/native';
import Disc from 'lucide-react-native/icons/disc';
import type { ReactElement } from 'react';
import { ListRow } from '../../../components/lists/ListRow';
import { useAppSelector } from '../../../hooks/storeHooks';
import { selectPreferences } from '../../../store/log/logSelectors';

export function BarbellSettingsRow(): ReactElement {
  const navigation = useNavigation();
  const { units: unit, barbell } = useAppSelector(selectPreferences);
  return (
    <ListRow
      icon={Disc}
      label="Bar and plates"
      value={`${barbell[unit].barWeight} ${unit} bar`}
      onPress={() => navigation.navigate('Barbell', { unit })}
    />
  );
}
