import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/buttons/Button';
import { Stepper } from '../../../components/forms/Stepper';
import { Sheet } from '../../../components/sheets/Sheet';
import { EXERCISE_LIMITS } from '../../../domain/program/exerciseValidation';
import type { SessionExercise } from '../../../domain/session/session';
import { setExerciseRest } from '../../../domain/workout/editExercises';
import { REST_STEP_SEC } from '../../../domain/workout/timers';
import type { SheetVisibility } from '../../../hooks/useSheet';
import { updateWorkout } from '../../../store/workout/workoutThunks';
import { formatClock } from '../../../utils/formatDuration';
import { useSheetSave } from '../hooks/useWorkoutUpdate';

interface RestLengthSheetProps extends SheetVisibility {
  exercise: SessionExercise;
}

export function RestLengthSheet({ exercise, ...sheetProps }: RestLengthSheetProps): ReactElement {
  const [restSec, setRestSec] = useState(exercise.restSec);
  const { saveThunk, isSaving, errorMessage } = useSheetSave();
  const { min, max } = EXERCISE_LIMITS.restSec;

  function saveRest(): Promise<void> {
    const thunk = updateWorkout(workout => setExerciseRest(workout, exercise.id, restSec));
    return saveThunk(thunk, sheetProps.onClose);
  }

  return (
    <Sheet
      hasLargeCloseButton
      overline={exercise.name}
      title="Rest between sets"
      caption="Your plan stays as it is."
      footer={<Button label="Save" isBusy={isSaving} onPress={saveRest} />}
      {...sheetProps}
    >
      <Stepper
        label="Rest"
        value={formatClock(restSec)}
        error={errorMessage}
        canDecrement={restSec > min}
        canIncrement={restSec < max}
        onDecrement={() => setRestSec(Math.max(restSec - REST_STEP_SEC, min))}
        onIncrement={() => setRestSec(Math.min(restSec + REST_STEP_SEC, max))}
      />
    </Sheet>
  );
}
