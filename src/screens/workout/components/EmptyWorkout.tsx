import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StateMessage } from '../../../components/states/StateMessage';
import { useWorkoutControls } from '../WorkoutControls';

export function EmptyWorkout(): ReactElement {
  const { openSheet } = useWorkoutControls();
  return (
    <StateMessage
      icon={Dumbbell}
      title="What’s first?"
      message="Add exercises as you go. Each gets a target from what you lifted last time."
      action={{
        label: 'Add exercise',
        icon: Plus,
        onPress: () => openSheet({ name: 'addExercise' }),
      }}
    />
  );
}
