import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { PushedScreen } from '../../components/layout/PushedScreen';

export function AiProviderScreen(_props: StaticScreenProps<undefined>): ReactElement {
  const navigation = useNavigation();
  return (
    <PushedScreen title="AI provider" onBack={navigation.goBack}>
      {null}
    </PushedScreen>
  );
}
