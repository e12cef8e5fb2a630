import { BodyWeightScreen } from '../../screens/bodyWeight/BodyWeightScreen';
import { PastWorkoutScreen } from '../../screens/history/PastWorkoutScreen';
import { SessionDetailScreen } from '../../screens/history/SessionDetailScreen';
import { ExerciseProgressScreen } from '../../screens/progress/ExerciseProgressScreen';
import { ProgressScreen } from '../../screens/progress/ProgressScreen';

// From iOS 26 a swipe anywhere goes back by default, which would compete with scrubbing.
const CHART_SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

export const progressTabs = { Progress: ProgressScreen };

export const progressScreens = {
  ExerciseProgress: { screen: ExerciseProgressScreen, options: CHART_SCREEN_OPTIONS },
  SessionDetail: SessionDetailScreen,
  PastWorkout: PastWorkoutScreen,
  BodyWeight: { screen: BodyWeightScreen, options: CHART_SCREEN_OPTIONS },
};
