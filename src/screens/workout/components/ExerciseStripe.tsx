import type { ReactElement } from 'react';
import { MuscleStripe } from '../../../components/graphics/MuscleStripe';
import type { SessionExercise } from '../../../domain/session/session';
import { useAppSelector } from '../../../hooks/storeHooks';
import { selectExerciseMovement } from '../../../store/workout/workoutSelectors';

interface ExerciseStripeProps {
  exercise: SessionExercise;
}

export function ExerciseStripe({ exercise }: ExerciseStripeProps): ReactElement {
  const movement = useAppSelector(state => selectExerciseMovement(state, exercise));
  return <MuscleStripe muscleGroup={movement?.muscleGroup ?? null} />;
}
