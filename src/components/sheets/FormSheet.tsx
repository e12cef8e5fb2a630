import { useState, type ReactElement } from 'react';
import { Button } from '../buttons/Button';
import { FieldError } from '../forms/FieldError';
import { DiscardChangesSheet } from './DiscardChangesSheet';
import { Sheet } from './Sheet';
import type { SheetProps } from './SheetContent';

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
  const [isConfirming, setIsConfirming] = useState(false);
  const footer = (
    <>
      <FieldError message={error} />
      <Button label={submitLabel} isBusy={isSaving} onPress={onSubmit} />
    </>
  );
  return (
    <Sheet
      footer={footer}
      onClose={() => (isDirty ? setIsConfirming(true) : onClose())}
      {...sheetProps}
    >
      {children}
      <DiscardChangesSheet
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
        onConfirm={() => {
          setIsConfirming(false);
          onClose();
        }}
      />
    </Sheet>
  );
}
