import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { PushedScreen } from '../../components/layout/PushedScreen';

export function ExerciseProgressScreen(
  _props: StaticScreenProps<{ movementId: string }>,
): ReactElement {
  const navigation = useNavigation();
  return (
    <PushedScreen title="Exercise" onBack={navigation.goBack}>
      {null}
    </PushedScreen>
  );
}
