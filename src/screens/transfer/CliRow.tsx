import { useNavigation } from '@react-navigation/native';
import Terminal from 'lucide-react-native/icons/terminal';
import type { ReactElement } from 'react';
import { ListRow } from '../../components/lists/ListRow';
import { colors } from '../../theme';

export function CliRow(): ReactElement {
  const navigation = useNavigation();
  return (
    <ListRow
      icon={Terminal}
      iconColor={colors.textChart}
      label="MCP and CLI"
      caption="Query your log from your own tools"
      onPress={() => navigation.navigate('CliSetup')}
    />
  );
}
