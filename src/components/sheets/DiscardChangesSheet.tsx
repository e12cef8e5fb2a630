import type { ReactElement } from 'react';
import { ConfirmSheet } from './ConfirmSheet';

export interface DiscardChangesSheetProps {
  isVisible: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

export function DiscardChangesSheet(props: DiscardChangesSheetProps): ReactElement {
  return (
    <ConfirmSheet
      isDestructive
      title="Discard changes?"
      message="What you changed here hasn’t been saved."
      confirmLabel="Discard changes"
      cancelLabel="Keep editing"
      {...props}
    />
  );
}
