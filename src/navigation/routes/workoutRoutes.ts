import { SummaryScreen } from '../../screens/summary/SummaryScreen';
import { BarbellScreen } from '../../screens/workout/barbell/BarbellScreen';
import { WorkoutScreen } from '../../screens/workout/WorkoutScreen';

export const workoutScreens = {
  Workout: { screen: WorkoutScreen, options: { animation: 'slide_from_bottom' } as const },
  Summary: { screen: SummaryScreen, options: { gestureEnabled: false } },
  Barbell: BarbellScreen,
};
