import type { ReactElement } from 'react';
import { Button } from '../buttons/Button';
import { FieldError } from '../forms/FieldError';
import { DiscardChangesSheet } from './DiscardChangesSheet';
import { Sheet } from './Sheet';
import type { SheetProps } from './SheetContent';
import { useCloseConfirmation } from './useCloseConfirmation';

interface FormSheetProps extends Omit<SheetProps, 'footer'> {
  submitLabel: string;
  isDirty: boolean;
  isSaving?: boolean;
  /** Why the last save failed. */
  error?: string | null;
  onSubmit: () => void;
}

/** A sheet with a pinned submit button. Closing it while `isDirty` asks first. */
export function FormSheet({
  submitLabel,
  isDirty,
  isSaving,
  error,
  onSubmit,
  onClose,
  children,
  ...sheetProps
}: FormSheetProps): ReactElement {
  const { requestClose, discardSheetProps } = useCloseConfirmation(isDirty, onClose);
  const footer = (
    <>
      <FieldError message={error} />
      <Button label={submitLabel} isBusy={isSaving} onPress={onSubmit} />
    </>
  );
  return (
    <Sheet footer={footer} onClose={requestClose} {...sheetProps}>
      {children}
      <DiscardChangesSheet {...discardSheetProps} />
    </Sheet>
  );
}
