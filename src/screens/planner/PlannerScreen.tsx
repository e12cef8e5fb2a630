import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { PushedScreen } from '../../components/layout/PushedScreen';

export function PlannerScreen(
  _props: StaticScreenProps<{ mode?: 'adjust' } | undefined>,
): ReactElement {
  const navigation = useNavigation();
  return (
    <PushedScreen title="AI Planner" onBack={navigation.goBack}>
      {null}
    </PushedScreen>
  );
}
