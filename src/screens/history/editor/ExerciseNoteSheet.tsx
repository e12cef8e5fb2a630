import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { FormTextField } from '../../../components/forms/FormTextField';
import { FormSheet } from '../../../components/sheets/FormSheet';
import { createNoteSchema } from '../../../domain/history/sessionDetails';
import type { SessionExercise } from '../../../domain/session/session';
import { useSaveAction } from '../../../hooks/useSaveAction';

interface ExerciseNoteSheetProps {
  isVisible: boolean;
  exercise: SessionExercise;
  onSave: (note: string) => Promise<void>;
  onClose: () => void;
}

export function ExerciseNoteSheet({
  exercise,
  onSave,
  ...sheetProps
}: ExerciseNoteSheetProps): ReactElement {
  const { runSave, isSaving, errorMessage } = useSaveAction('inline');
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { note: exercise.note },
    resolver: zodResolver(z.object({ note: createNoteSchema(exercise.note) })),
  });
  const submitForm = handleSubmit(({ note }) =>
    runSave(() => onSave(note).then(sheetProps.onClose)),
  );
  return (
    <FormSheet
      title={exercise.name}
      submitLabel="Save note"
      isDirty={formState.isDirty}
      isSaving={isSaving}
      error={errorMessage}
      onSubmit={submitForm}
      {...sheetProps}
    >
      <FormTextField multiline autoFocus control={control} name="note" label="Note" />
    </FormSheet>
  );
}
