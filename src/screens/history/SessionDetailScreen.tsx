import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { PushedScreen } from '../../components/layout/PushedScreen';

export function SessionDetailScreen(
  _props: StaticScreenProps<{ sessionId: string }>,
): ReactElement {
  const navigation = useNavigation();
  return (
    <PushedScreen title="Workout" onBack={navigation.goBack}>
      {null}
    </PushedScreen>
  );
}
