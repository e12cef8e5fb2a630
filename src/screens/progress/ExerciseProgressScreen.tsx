import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ExerciseProgress } from './exercises/ExerciseProgress';

export function ExerciseProgressScreen({
  route,
}: StaticScreenProps<{ movementId: string }>): ReactElement {
  const navigation = useNavigation();
  const { movementId } = route.params;
  return <ExerciseProgress key={movementId} movementId={movementId} onBack={navigation.goBack} />;
}
