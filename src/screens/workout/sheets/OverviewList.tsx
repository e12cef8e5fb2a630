import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/buttons/IconButton';
import { SupersetTag } from '../../../components/chips/SupersetTag';
import { CheckDisc } from '../../../components/graphics/CheckDisc';
import { ListGroup } from '../../../components/lists/ListGroup';
import { ListRow } from '../../../components/lists/ListRow';
import type { SessionExercise } from '../../../domain/session/session';
import { hasDoneSet } from '../../../domain/statistics/movementHistory';
import type { ActiveWorkout } from '../../../domain/workout/activeWorkout';
import { describeProgress } from '../../../domain/workout/describeWorkout';
import { skipExercise } from '../../../domain/workout/editExercises';
import { focusExercise, restoreExercise } from '../../../domain/workout/logSet';
import { groupExercises } from '../../../domain/workout/setOrder';
import type { WorkoutUpdate } from '../../../store/workout/workoutThunks';
import { spacing } from '../../../theme';
import { ExerciseStripe } from '../components/ExerciseStripe';
import { useWorkoutControls } from '../WorkoutControls';

interface OverviewListProps {
  workout: ActiveWorkout;
  onUpdate: (update: WorkoutUpdate) => void;
  onUpdateAndClose: (update: WorkoutUpdate) => void;
}

export function OverviewList({
  workout,
  onUpdate,
  onUpdateAndClose,
}: OverviewListProps): ReactElement {
  const { openSheet } = useWorkoutControls();

  function renderRow(exercise: SessionExercise, indexInGroup: number): ReactElement {
    const { id, name, pairId, sets } = exercise;
    const isSkipped = workout.skippedExerciseIds.includes(id);
    const isComplete = hasDoneSet(exercise) && sets.every(set => set.done);
    const toggleSkip = isSkipped ? restoreExercise : skipExercise;
    const buttons = (
      <View style={styles.buttons}>
        <IconButton
          variant="plain"
          icon={ArrowLeftRight}
          label={`Swap ${name}`}
          onPress={() => openSheet({ name: 'swap', exercise })}
        />
        <IconButton
          variant="plain"
          icon={isSkipped ? Undo2 : SkipForward}
          label={`${isSkipped ? 'Restore' : 'Skip'} ${name}`}
          onPress={() => onUpdate(current => toggleSkip(current, id))}
        />
      </View>
    );
    return (
      <ListRow
        key={id}
        leading={<ExerciseStripe exercise={exercise} />}
        label={name}
        caption={describeProgress(exercise, isSkipped)}
        trailing={pairId !== null && <SupersetTag letter={indexInGroup === 0 ? 'A' : 'B'} />}
        control={isComplete ? <CheckDisc isChecked /> : buttons}
        isHighlighted={id === workout.currentExerciseId}
        onPress={() => onUpdateAndClose(current => focusExercise(current, id))}
        style={styles.row}
      />
    );
  }

  return (
    <ListGroup variant="raised">
      {groupExercises(workout.session).flatMap(group => group.map(renderRow))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: spacing.xs },
  buttons: { flexDirection: 'row', marginRight: -spacing.sm },
});
