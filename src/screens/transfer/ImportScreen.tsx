import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { PushedScreen } from '../../components/layout/PushedScreen';
import { ExportInstructions } from './components/ExportInstructions';

export function ImportScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <PushedScreen title="Import" onBack={navigation.goBack}>
      <ExportInstructions />
    </PushedScreen>
  );
}
