import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Flag from 'lucide-react-native/icons/flag';
import List from 'lucide-react-native/icons/list';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { ListGroup } from '../../../components/lists/ListGroup';
import { ListItem } from '../../../components/lists/ListItem';
import { AppText } from '../../../components/text/AppText';
import type { SessionExercise } from '../../../domain/session/session';
import { describeExercise } from '../../../domain/workout/describeWorkout';
import { focusExercise } from '../../../domain/workout/logSet';
import { colors, iconSizes, spacing } from '../../../theme';
import { useFinishRequest } from '../hooks/useFinishRequest';
import { useWorkoutUpdate } from '../hooks/useWorkoutUpdate';
import { useWorkoutControls } from '../WorkoutControls';
import { ExerciseStripe } from './ExerciseStripe';

interface UpcomingExercisesProps {
  nextExercise: SessionExercise | undefined;
  /** No set remains in the workout. */
  isComplete: boolean;
}

function UnmemoizedUpcomingExercises({
  nextExercise,
  isComplete,
}: UpcomingExercisesProps): ReactElement {
  const { openSheet } = useWorkoutControls();
  const applyUpdate = useWorkoutUpdate();
  const requestFinish = useFinishRequest();
  return (
    <>
      {nextExercise && (
        <ListGroup>
          <ListItem onPress={() => applyUpdate(current => focusExercise(current, nextExercise.id))}>
            <ExerciseStripe exercise={nextExercise} />
            <View style={styles.text}>
              <AppText variant="overline">Next</AppText>
              <AppText variant="bodyStrong" numberOfLines={2}>
                {nextExercise.name}
              </AppText>
            </View>
            <AppText variant="caption" align="right" style={styles.target}>
              {describeExercise(nextExercise)}
            </AppText>
            <ChevronRight size={iconSizes.row} color={colors.textSecondary} />
          </ListItem>
        </ListGroup>
      )}
      {isComplete && <Button icon={Flag} label="Finish workout" onPress={requestFinish} />}
      <View style={styles.buttons}>
        <Button
          variant="tertiary"
          icon={List}
          label="Overview"
          onPress={() => openSheet({ name: 'overview' })}
          style={styles.button}
        />
        <Button
          variant="tertiary"
          icon={Plus}
          label="Add exercise"
          onPress={() => openSheet({ name: 'addExercise' })}
          style={styles.button}
        />
      </View>
    </>
  );
}

export const UpcomingExercises = memo(UnmemoizedUpcomingExercises);

const styles = StyleSheet.create({
  text: { flex: 1 },
  target: { maxWidth: '45%', marginRight: -spacing.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap' },
  button: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
