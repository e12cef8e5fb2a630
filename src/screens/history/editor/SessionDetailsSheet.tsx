import { zodResolver } from '@hookform/resolvers/zod';
import { pickBy } from 'es-toolkit';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { FieldError } from '../../../components/forms/FieldError';
import { FormTextField } from '../../../components/forms/FormTextField';
import { ListGroup } from '../../../components/lists/ListGroup';
import { FormSheet } from '../../../components/sheets/FormSheet';
import {
  applySessionDetails,
  createSessionDetailsSchema,
  getSessionDetails,
} from '../../../domain/history/sessionDetails';
import type { Session } from '../../../domain/session/session';
import { useSaveAction } from '../../../hooks/useSaveAction';
import { useServices } from '../../../hooks/useServices';
import { DateRow } from '../../progress/components/DateRow';
import { TimeRow } from '../../settings/components/TimeRow';
import type { ApplySessionEdit } from './useSetEditor';

interface SessionDetailsSheetProps {
  isVisible: boolean;
  session: Session;
  onEdit: ApplySessionEdit;
  onClose: () => void;
}

export function SessionDetailsSheet({
  session,
  onEdit,
  ...sheetProps
}: SessionDetailsSheetProps): ReactElement {
  const { clock } = useServices();
  const { runSave, isSaving, errorMessage } = useSaveAction('inline');
  const { control, handleSubmit, formState } = useForm({
    defaultValues: getSessionDetails(session),
    resolver: zodResolver(createSessionDetailsSchema(session, clock.now())),
  });
  const { isDirty, dirtyFields } = formState;
  const date = useController({ control, name: 'date', rules: { deps: 'startTime' } });
  const startTime = useController({ control, name: 'startTime' });

  const submitForm = handleSubmit(details =>
    runSave(async () => {
      // An untouched field must not overwrite a change that arrived while the form was open.
      const changes = pickBy(details, (_value, field) => Boolean(dirtyFields[field]));
      await onEdit('Details saved', current => applySessionDetails(current, changes));
      sheetProps.onClose();
    }),
  );

  return (
    <FormSheet
      title="Workout details"
      submitLabel="Save"
      isDirty={isDirty}
      isSaving={isSaving}
      error={errorMessage}
      onSubmit={submitForm}
      {...sheetProps}
    >
      <FormTextField
        control={control}
        name="name"
        label="Name"
        enterKeyHint="done"
        onSubmitEditing={() => submitForm()}
      />
      <ListGroup variant="raised">
        <DateRow value={date.field.value} onChange={date.field.onChange} />
        <TimeRow
          icon={Clock}
          label="Start"
          value={startTime.field.value}
          onChange={startTime.field.onChange}
        />
      </ListGroup>
      <FieldError message={(date.fieldState.error ?? startTime.fieldState.error)?.message} />
      <FormTextField
        control={control}
        name="minutes"
        label="Duration"
        unit="min"
        inputMode="numeric"
        enterKeyHint="done"
        onSubmitEditing={() => submitForm()}
      />
      <FormTextField
        multiline
        control={control}
        name="note"
        label="Note"
        placeholder="How did it go?"
      />
    </FormSheet>
  );
}
