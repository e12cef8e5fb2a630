import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Check from 'lucide-react-native/icons/check';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plus from 'lucide-react-native/icons/plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { FieldError } from '../../../components/forms/FieldError';
import { ListGroup } from '../../../components/lists/ListGroup';
import { ListRow } from '../../../components/lists/ListRow';
import { Sheet } from '../../../components/sheets/Sheet';
import type { ActiveWorkout } from '../../../domain/workout/activeWorkout';
import { moveExercise } from '../../../domain/workout/editExercises';
import { listRemainingSets } from '../../../domain/workout/setOrder';
import type { SheetVisibility } from '../../../hooks/useSheet';
import { updateWorkout } from '../../../store/workout/workoutThunks';
import { colors, spacing } from '../../../theme';
import { formatCount } from '../../../utils/formatNumber';
import { useSheetSave } from '../hooks/useWorkoutUpdate';
import { useWorkoutControls } from '../WorkoutControls';
import { OverviewList } from './OverviewList';
import { ReorderList } from './ReorderList';

interface OverviewSheetProps extends SheetVisibility {
  workout: ActiveWorkout;
}

export function OverviewSheet({ workout, ...sheetProps }: OverviewSheetProps): ReactElement {
  const { session } = workout;
  const { openSheet } = useWorkoutControls();
  const [isReordering, setIsReordering] = useState(false);
  const { saveThunk, errorMessage } = useSheetSave();
  const footer = (
    <>
      <FieldError message={errorMessage} />
      <View style={styles.buttons}>
        <Button
          variant={isReordering ? 'primary' : 'secondary'}
          icon={isReordering ? Check : ArrowUpDown}
          label={isReordering ? 'Done reordering' : 'Reorder'}
          onPress={() => setIsReordering(!isReordering)}
          style={styles.button}
        />
        {!isReordering && (
          <Button
            variant="secondary"
            icon={Plus}
            label="Add exercise"
            onPress={() => openSheet({ name: 'addExercise' })}
            style={styles.button}
          />
        )}
      </View>
    </>
  );
  return (
    <Sheet
      hasLargeCloseButton
      overline="Overview"
      title={session.name}
      caption={`${formatCount(listRemainingSets(workout).length, 'set')} to go`}
      footer={footer}
      {...sheetProps}
    >
      {isReordering ? (
        <ReorderList
          session={session}
          onMove={(id, offset) =>
            saveThunk(updateWorkout(current => moveExercise(current, id, offset)))
          }
        />
      ) : (
        <>
          <OverviewList
            workout={workout}
            onUpdate={update => saveThunk(updateWorkout(update))}
            onUpdateAndClose={update => saveThunk(updateWorkout(update), sheetProps.onClose)}
          />
          <ListGroup variant="raised">
            <ListRow
              icon={NotebookPen}
              iconColor={colors.textChart}
              label="Workout note"
              caption={session.note}
              onPress={() => openSheet({ name: 'workoutNote' })}
            />
            <ListRow
              icon={Trash2}
              iconColor={colors.textDanger}
              label="Discard workout"
              labelColor={colors.textDanger}
              hasChevron={false}
              onPress={() => openSheet({ name: 'discard' })}
            />
          </ListGroup>
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
