import type { ReactElement } from 'react';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { showToast } from '../../../components/states/showToast';
import { useAppDispatch } from '../../../hooks/storeHooks';
import { useSaveAction } from '../../../hooks/useSaveAction';
import type { ImportReceipt } from '../../../storage/transfer/importRepository';
import { undoImport } from '../../../store/transfer/importThunks';
import { formatCount } from '../../../utils/formatNumber';

interface UndoImportSheetProps {
  receipt: ImportReceipt;
  isVisible: boolean;
  onClose: () => void;
  onUndone?: () => void;
}

export function UndoImportSheet({
  receipt,
  onUndone,
  ...sheetProps
}: UndoImportSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const { runSave, isSaving, errorMessage } = useSaveAction('inline');

  async function confirmUndo(): Promise<void> {
    if (await runSave(() => dispatch(undoImport(receipt)))) {
      sheetProps.onClose();
      showToast({ message: 'Import undone', tone: 'success' });
      onUndone?.();
    }
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      title="Undo this import?"
      message={`This removes the ${formatCount(receipt.workoutCount, 'workout')} it added, with any edits you made since. Your other workouts and your programs stay.`}
      confirmLabel="Remove workouts"
      isDestructive
      isBusy={isSaving}
      error={errorMessage}
      onConfirm={confirmUndo}
    />
  );
}
