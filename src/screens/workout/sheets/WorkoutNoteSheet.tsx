import { useState, type ReactElement } from 'react';
import { TextField } from '../../../components/forms/TextField';
import { FormSheet } from '../../../components/sheets/FormSheet';
import { updateSession } from '../../../domain/workout/activeWorkout';
import { updateWorkout } from '../../../store/workout/workoutThunks';
import { useSheetSave } from '../hooks/useWorkoutUpdate';
import type { SheetVisibility } from '../WorkoutControls';

interface WorkoutNoteSheetProps extends SheetVisibility {
  note: string;
}

const MAX_NOTE_LENGTH = 2000;

export function WorkoutNoteSheet({ note, ...sheetProps }: WorkoutNoteSheetProps): ReactElement {
  const [text, setText] = useState(note);
  const { saveThunk, isSaving, errorMessage } = useSheetSave();
  const thunk = updateWorkout(workout => updateSession(workout, { note: text.trim() }));
  return (
    <FormSheet
      title="Workout note"
      submitLabel="Save note"
      isDirty={text !== note}
      isSaving={isSaving}
      error={errorMessage}
      onSubmit={() => saveThunk(thunk, sheetProps.onClose)}
      {...sheetProps}
    >
      <TextField
        multiline
        autoFocus
        label="Note"
        placeholder="How it felt, what to remember"
        maxLength={MAX_NOTE_LENGTH}
        value={text}
        onChangeText={setText}
      />
    </FormSheet>
  );
}
