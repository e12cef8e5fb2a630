import { useState, type ReactElement } from 'react';
import { SwitchRow } from '../../../components/lists/SwitchRow';
import { SetEditorSheet, type SetValues } from '../../../components/sets/SetEditorSheet';
import type { WorkoutSet } from '../../../domain/workout/activeWorkout';
import { formatSetName } from '../../../domain/workout/describeWorkout';
import { removeSet } from '../../../domain/workout/editSets';
import { editSet, listFollowingSets } from '../../../domain/workout/logSet';
import type { SheetVisibility } from '../../../hooks/useSheet';
import { updateWorkout } from '../../../store/workout/workoutThunks';
import { formatCount } from '../../../utils/formatNumber';
import { useExerciseDetails } from '../hooks/useExerciseDetails';
import { useLogSet } from '../hooks/useLogSet';
import { useSheetSave } from '../hooks/useWorkoutUpdate';

interface EditSetSheetProps extends SheetVisibility {
  entry: WorkoutSet;
}

export function EditSetSheet({ entry, isVisible, onClose }: EditSetSheetProps): ReactElement {
  const { id, done } = entry.set;
  const { unit, barbell } = useExerciseDetails(entry.exercise);
  const [appliesToFollowingSets, setAppliesToFollowingSets] = useState(false);
  const { logSet, errorMessage: logError } = useLogSet(entry, 'inline');
  const { saveThunk, errorMessage } = useSheetSave();
  const followingCount = listFollowingSets(entry).length;

  async function logValues(values: SetValues): Promise<void> {
    if (await logSet({ values, appliesToFollowingSets })) {
      onClose();
    }
  }

  function saveValues(values: SetValues): Promise<void> {
    const edit = { values, appliesToFollowingSets };
    return saveThunk(
      updateWorkout(workout => editSet(workout, id, edit)),
      onClose,
    );
  }

  return (
    <SetEditorSheet
      entry={isVisible ? entry : null}
      title={`Edit ${formatSetName(entry).toLowerCase()}`}
      unit={unit}
      barbell={done ? null : barbell}
      error={logError ?? errorMessage}
      onSave={saveValues}
      onLog={done ? undefined : logValues}
      onRemove={() =>
        saveThunk(
          updateWorkout(workout => removeSet(workout, id)),
          onClose,
        )
      }
      onClose={onClose}
    >
      {followingCount > 0 && (
        <SwitchRow
          label="Use for remaining sets"
          caption={`${formatCount(followingCount, 'set')} to go after this one`}
          value={appliesToFollowingSets}
          onChange={setAppliesToFollowingSets}
        />
      )}
    </SetEditorSheet>
  );
}
