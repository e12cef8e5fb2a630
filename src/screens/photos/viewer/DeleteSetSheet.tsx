import type { ReactElement } from 'react';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { formatDate } from '../../../domain/calendar/formatDate';
import type { PhotoSetReference } from '../../../domain/photos/photoSet';
import { useAppDispatch } from '../../../hooks/storeHooks';
import { useSaveAction } from '../../../hooks/useSaveAction';
import { deletePhotos } from '../../../store/photos/photoThunks';
import { useDeletionWarning } from '../components/useDeletionWarning';

interface DeleteSetSheetProps {
  set: PhotoSetReference;
  isVisible: boolean;
  onClose: () => void;
}

export function DeleteSetSheet({ set, ...sheetProps }: DeleteSetSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const { runSave, isSaving, errorMessage } = useSaveAction('inline');
  const warning = useDeletionWarning(`The three photos from ${formatDate(set.date, 'withYear')}`);

  async function deleteSet(): Promise<void> {
    await dispatch(deletePhotos(set.id));
    sheetProps.onClose();
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      title="Delete this set?"
      message={warning}
      confirmLabel="Delete set"
      isDestructive
      isBusy={isSaving}
      error={errorMessage && 'Couldn’t finish deleting. Try again.'}
      onConfirm={() => runSave(deleteSet)}
    />
  );
}
