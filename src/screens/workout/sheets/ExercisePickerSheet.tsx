import { useState, type ReactElement } from 'react';
import { FieldError } from '../../../components/forms/FieldError';
import { SegmentedControl } from '../../../components/forms/SegmentedControl';
import type { Movement } from '../../../domain/movement/movement';
import type { SessionExercise } from '../../../domain/session/session';
import { useAppSelector } from '../../../hooks/storeHooks';
import type { SheetVisibility } from '../../../hooks/useSheet';
import { addMovement, swapPlannedMovement } from '../../../store/workout/exerciseThunks';
import { selectPlanEntry } from '../../../store/workout/workoutSelectors';
import { MovementPickerSheet } from '../../library/MovementPickerSheet';
import { useSheetSave } from '../hooks/useWorkoutUpdate';

interface ExercisePickerSheetProps extends SheetVisibility {
  /** Omit to add an exercise at the end of the workout. */
  replacedExercise?: SessionExercise;
}

const SCOPE_OPTIONS = [
  { value: 'today', label: 'Today only' },
  { value: 'plan', label: 'In the plan' },
] as const;

export function ExercisePickerSheet({
  replacedExercise,
  ...sheetProps
}: ExercisePickerSheetProps): ReactElement {
  const [scope, setScope] = useState<'today' | 'plan'>('today');
  const planEntry = useAppSelector(state =>
    selectPlanEntry(state, replacedExercise?.exerciseId ?? null),
  );
  const { saveThunk, errorMessage } = useSheetSave();

  function saveMovement(movement: Movement): Promise<void> {
    const thunk =
      replacedExercise && planEntry && scope === 'plan'
        ? swapPlannedMovement(movement, replacedExercise.id)
        : addMovement(movement, replacedExercise?.id);
    return saveThunk(thunk, sheetProps.onClose);
  }

  return (
    <MovementPickerSheet
      caption={replacedExercise ? `Instead of ${replacedExercise.name}` : 'For this workout only'}
      replacedMovementId={replacedExercise?.movementId}
      onSelect={saveMovement}
      {...sheetProps}
    >
      {planEntry && (
        <SegmentedControl
          label="Swap for"
          options={SCOPE_OPTIONS}
          value={scope}
          onChange={setScope}
        />
      )}
      <FieldError message={errorMessage} />
    </MovementPickerSheet>
  );
}
