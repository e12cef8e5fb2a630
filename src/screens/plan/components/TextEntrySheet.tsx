import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { FormTextField } from '../../../components/forms/FormTextField';
import { FormSheet } from '../../../components/sheets/FormSheet';
import { useSaveAction } from '../../../hooks/useSaveAction';

interface TextEntrySheetProps {
  isVisible: boolean;
  title: string;
  caption?: string;
  label: string;
  placeholder?: string;
  submitLabel: string;
  initialText?: string;
  isMultiline?: boolean;
  schema: z.ZodType<string, string>;
  /** A rejection is shown in the sheet, which keeps the text. */
  onSubmit: (text: string) => Promise<void>;
  onClose: () => void;
}

/** A sheet that validates and saves one text. */
export function TextEntrySheet({
  label,
  placeholder,
  initialText = '',
  isMultiline,
  schema,
  onSubmit,
  ...sheetProps
}: TextEntrySheetProps): ReactElement {
  const { runSave, isSaving, errorMessage } = useSaveAction('inline');
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ text: schema })),
    defaultValues: { text: initialText },
  });
  const submit = handleSubmit(({ text }) => runSave(() => onSubmit(text).then(sheetProps.onClose)));

  return (
    <FormSheet
      isDirty={formState.isDirty}
      isSaving={isSaving}
      error={errorMessage}
      onSubmit={submit}
      {...sheetProps}
    >
      <FormTextField
        autoFocus
        control={control}
        name="text"
        label={label}
        placeholder={placeholder}
        multiline={isMultiline}
        onSubmitEditing={isMultiline ? undefined : () => submit()}
      />
    </FormSheet>
  );
}
