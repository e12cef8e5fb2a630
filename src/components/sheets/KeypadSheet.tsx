import { useState, type ReactElement } from 'react';
import { Button } from '../buttons/Button';
import { Keypad, type KeypadProps } from '../forms/Keypad';
import { Sheet } from './Sheet';
import type { SheetProps } from './SheetContent';

interface KeypadSheetProps
  extends
    Omit<SheetProps, 'children' | 'footer' | 'isScrollable'>,
    Pick<KeypadProps, 'unit' | 'allowsDecimal'> {
  initialValue: string;
  submitLabel?: string;
  /** Returns the error to show, or null to accept `text`, which closes the sheet. */
  onSubmit: (text: string) => string | null;
}

export function KeypadSheet({
  initialValue,
  unit,
  allowsDecimal,
  submitLabel = 'Confirm',
  onSubmit,
  ...sheetProps
}: KeypadSheetProps): ReactElement {
  const [draft, setDraft] = useState<{ text: string; error?: string } | null>(null);
  if (draft && !sheetProps.isVisible) {
    setDraft(null);
  }
  const value = draft?.text ?? initialValue;

  function submitValue(): void {
    const error = onSubmit(value);
    if (error === null) {
      sheetProps.onClose();
    } else {
      setDraft({ text: value, error });
    }
  }

  return (
    <Sheet footer={<Button label={submitLabel} onPress={submitValue} />} {...sheetProps}>
      <Keypad
        value={value}
        unit={unit}
        allowsDecimal={allowsDecimal}
        error={draft?.error}
        onChange={text => setDraft({ text })}
      />
    </Sheet>
  );
}
