import { BodyWeightScreen } from '../../screens/bodyWeight/BodyWeightScreen';
import { PastWorkoutScreen } from '../../screens/history/PastWorkoutScreen';
import { SessionDetailScreen } from '../../screens/history/SessionDetailScreen';
import { ExerciseProgressScreen } from '../../screens/progress/ExerciseProgressScreen';
import { ProgressScreen } from '../../screens/progress/ProgressScreen';

export const progressTabs = { Progress: ProgressScreen };

export const progressScreens = {
  ExerciseProgress: ExerciseProgressScreen,
  SessionDetail: SessionDetailScreen,
  PastWorkout: PastWorkoutScreen,
  BodyWeight: BodyWeightScreen,
};
