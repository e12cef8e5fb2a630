import Pointer from 'lucide-react-native/icons/pointer';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../components/states/Banner';
import { hasDoneSet } from '../../../domain/statistics/movementHistory';
import type { ActiveWorkout } from '../../../domain/workout/activeWorkout';
import { findGroup, listRemainingSets } from '../../../domain/workout/setOrder';
import { useAppSelector } from '../../../hooks/storeHooks';
import { selectFreeWorkoutsUsed } from '../../../store/log/logSelectors';
import { sizes, spacing } from '../../../theme';
import { ExerciseGroup } from '../exercise/ExerciseGroup';
import { PreviousSetCard } from '../exercise/PreviousSetCard';
import { RestAlertBanner } from '../rest/RestAlertBanner';
import { EmptyWorkout } from './EmptyWorkout';
import { UpcomingExercises } from './UpcomingExercises';

interface WorkoutContentProps {
  workout: ActiveWorkout;
}

export function WorkoutContent({ workout }: WorkoutContentProps): ReactElement {
  const { session, currentExerciseId } = workout;
  const isFirstWorkout = useAppSelector(selectFreeWorkoutsUsed) === 0;
  const group = findGroup(session, currentExerciseId);
  const remainingSets = listRemainingSets(workout);
  const isFirstSet = remainingSets.length > 0 && !session.exercises.some(hasDoneSet);
  return (
    <View style={styles.column}>
      <PreviousSetCard workout={workout} group={group} />
      {group.length > 0 ? (
        <>
          <ExerciseGroup key={group[0]?.id} workout={workout} group={group} />
          <UpcomingExercises
            nextExercise={remainingSets.find(({ exercise }) => !group.includes(exercise))?.exercise}
            isComplete={remainingSets.length === 0}
          />
        </>
      ) : (
        <EmptyWorkout />
      )}
      {isFirstWorkout && isFirstSet && (
        <Banner
          icon={Pointer}
          title="Two taps a set"
          message="After a set, tap its row and then Done. Rest starts by itself."
        />
      )}
      <RestAlertBanner workout={workout} />
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: sizes.maxContentWidth - 2 * spacing.gutter,
    flexGrow: 1,
    alignSelf: 'center',
    gap: spacing.cardGap,
  },
});
