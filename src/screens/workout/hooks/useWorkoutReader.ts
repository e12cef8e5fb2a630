import { useStore } from 'react-redux';
import type { ActiveWorkout } from '../../../domain/workout/activeWorkout';
import type { RootState } from '../../../store/types';
import { selectActiveWorkout } from '../../../store/workout/workoutSlice';

/** Lets an event handler read the workout without rendering its component on every logged set. */
export function useWorkoutReader(): () => ActiveWorkout | null {
  const store = useStore<RootState>();
  return () => selectActiveWorkout(store.getState());
}
