import { SummaryScreen } from '../../screens/summary/SummaryScreen';
import { WorkoutScreen } from '../../screens/workout/WorkoutScreen';

export const workoutScreens = {
  Workout: { screen: WorkoutScreen, options: { animation: 'slide_from_bottom' } as const },
  Summary: SummaryScreen,
};
