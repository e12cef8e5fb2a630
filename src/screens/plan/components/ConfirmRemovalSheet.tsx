import type { ReactElement } from 'react';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { useSaveAction } from '../../../hooks/useSaveAction';

interface ConfirmRemovalSheetProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  /** A rejection is shown in the sheet, which stays open for a retry. */
  onConfirm: () => Promise<void>;
  onClose: () => void;
}

export function ConfirmRemovalSheet({
  onConfirm,
  ...sheetProps
}: ConfirmRemovalSheetProps): ReactElement {
  const { runSave, isSaving, errorMessage } = useSaveAction('inline');
  return (
    <ConfirmSheet
      isDestructive
      isBusy={isSaving}
      error={errorMessage}
      onConfirm={() => runSave(() => onConfirm().then(sheetProps.onClose))}
      {...sheetProps}
    />
  );
}
