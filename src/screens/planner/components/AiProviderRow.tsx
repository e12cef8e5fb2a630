import { useNavigation } from '@react-navigation/native';
import Bot from 'lucide-react-native/icons/bot';
import type { ReactElement } from 'react';
import { ListRow } from '../../../components/lists/ListRow';
import { useAppSelector } from '../../../hooks/storeHooks';
import { selectAiProvider } from '../../../store/planner/plannerSlice';
import { colors } from '../../../theme';

export function AiProviderRow(): ReactElement {
  const navigation = useNavigation();
  const aiProvider = useAppSelector(selectAiProvider);
  return (
    <ListRow
      label="AI provider"
      icon={Bot}
      iconColor={colors.textChart}
      value={aiProvider === 'hosted' ? 'Hosted' : 'My own key'}
      onPress={() => navigation.navigate('AiProvider')}
    />
  );
}
