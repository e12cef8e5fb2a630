import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { PushedScreen } from '../../components/layout/PushedScreen';
import { ListRow } from '../../components/lists/ListRow';
import { describeExercise } from '../../domain/workout/describeWorkout';
import { useAppSelector } from '../../hooks/storeHooks';
import { selectActiveWorkout } from '../../store/workout/workoutSlice';

export function WorkoutScreen(): ReactElement {
  const session = useAppSelector(selectActiveWorkout)?.session;
  return (
    <PushedScreen title={session?.name ?? 'Workout'} onBack={useNavigation().goBack}>
      {session?.exercises.map(exercise => (
        <ListRow key={exercise.id} label={exercise.name} caption={describeExercise(exercise)} />
      ))}
    </PushedScreen>
  );
}
