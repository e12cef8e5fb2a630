import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { PushedScreen } from '../../components/layout/PushedScreen';

export function ProScreen(
  _props: StaticScreenProps<{ source: 'profile' | 'planner' | 'summary' }>,
): ReactElement {
  const navigation = useNavigation();
  return (
    <PushedScreen title="Ironsage Pro" onBack={navigation.goBack}>
      {null}
    </PushedScreen>
  );
}
