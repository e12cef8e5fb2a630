import type { ReactElement } from 'react';
import { createNoteSchema } from '../../../domain/history/sessionDetails';
import { updateSession } from '../../../domain/workout/activeWorkout';
import { useAppDispatch } from '../../../hooks/storeHooks';
import type { SheetVisibility } from '../../../hooks/useSheet';
import { updateWorkout } from '../../../store/workout/workoutThunks';
import { TextEntrySheet } from '../../plan/components/TextEntrySheet';

interface WorkoutNoteSheetProps extends SheetVisibility {
  note: string;
}

export function WorkoutNoteSheet({ note, ...sheetProps }: WorkoutNoteSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <TextEntrySheet
      isMultiline
      title="Workout note"
      label="Note"
      placeholder="How it felt, what to remember"
      submitLabel="Save note"
      initialText={note}
      schema={createNoteSchema(note)}
      onSubmit={text => dispatch(updateWorkout(workout => updateSession(workout, { note: text })))}
      {...sheetProps}
    />
  );
}
