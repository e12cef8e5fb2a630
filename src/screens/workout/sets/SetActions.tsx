import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View, type ViewInstance } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { PlateDiagram } from '../../../components/sets/PlateDiagram';
import { isRateable, isWeightMissing } from '../../../domain/session/setInput';
import type { WorkoutSet } from '../../../domain/workout/activeWorkout';
import { undoSet } from '../../../domain/workout/logSet';
import { readStopwatch } from '../../../domain/workout/timers';
import { useServices } from '../../../hooks/useServices';
import { colors, spacing } from '../../../theme';
import { useExerciseDetails } from '../hooks/useExerciseDetails';
import { useLogSet } from '../hooks/useLogSet';
import { useWorkoutReader } from '../hooks/useWorkoutReader';
import { useWorkoutUpdate } from '../hooks/useWorkoutUpdate';
import { useWorkoutControls } from '../WorkoutControls';
import { SetEffortPicker } from './SetEffortPicker';
import { SetStopwatch } from './SetStopwatch';

interface SetActionsProps {
  entry: WorkoutSet;
}

/** What a selected row expands to. */
export function SetActions({ entry }: SetActionsProps): ReactElement {
  const { exercise, set } = entry;
  const viewRef = useRef<ViewInstance>(null);
  const { openSheet, scrollIntoView } = useWorkoutControls();
  const { barbell } = useExerciseDetails(exercise);
  const { logSet } = useLogSet(entry);
  const { clock } = useServices();
  const readWorkout = useWorkoutReader();
  const applyUpdate = useWorkoutUpdate();

  function submitSet(): void {
    if (isWeightMissing(set, exercise.loadType)) {
      openSheet({ name: 'firstWeight', entry });
    } else {
      // The stopwatch is read now, so that Retry after a failed save logs the same time.
      const workout = readWorkout();
      const seconds = workout && readStopwatch(workout, set.id, clock.now());
      void logSet(seconds === null ? undefined : { values: { seconds } });
    }
  }

  return (
    <View ref={viewRef} onLayout={() => scrollIntoView(viewRef.current)} style={styles.actions}>
      {!set.done && barbell && set.weight && (
        <PlateDiagram variant="well" weight={set.weight} barbell={barbell} />
      )}
      {!set.done && set.seconds !== null && <SetStopwatch setId={set.id} targetSec={set.seconds} />}
      {isRateable(set) && <SetEffortPicker set={set} />}
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          icon={Pencil}
          label="Edit"
          onPress={() => openSheet({ name: 'editSet', entry })}
        />
        {set.done ? (
          <Button
            variant="secondary"
            color={colors.textData}
            icon={Undo2}
            label="Undo"
            onPress={() => applyUpdate((workout, now) => undoSet(workout, set.id, now))}
            style={styles.mainButton}
          />
        ) : (
          <Button icon={Check} label="Done" onPress={submitSet} style={styles.mainButton} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm, padding: spacing.xs, paddingTop: spacing.none },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  mainButton: { flex: 1 },
});
