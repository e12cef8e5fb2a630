import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { Button } from '../../../components/buttons/Button';
import { removeDay } from '../../../domain/program/editing/programEdits';
import { useAppDispatch } from '../../../hooks/storeHooks';
import { useSheet } from '../../../hooks/useSheet';
import { editProgram } from '../../../store/plan/programThunks';
import { colors } from '../../../theme';
import { ConfirmRemovalSheet } from '../components/ConfirmRemovalSheet';
import type { DayDraft } from './useDayDraft';

interface DeleteDayButtonProps {
  draft: DayDraft;
  onDeleted: () => void;
}

export function DeleteDayButton({ draft, onDeleted }: DeleteDayButtonProps): ReactElement {
  const dispatch = useAppDispatch();
  const confirmSheet = useSheet();

  async function deleteDay(): Promise<void> {
    await dispatch(
      editProgram(draft.records.program.id, [records => removeDay(records, draft.day.id)]),
    );
    draft.discardEdits();
    onDeleted();
  }

  return (
    <>
      <Button
        variant="tertiary"
        color={colors.textDanger}
        icon={Trash}
        label="Delete day"
        onPress={confirmSheet.open}
      />
      <ConfirmRemovalSheet
        key={confirmSheet.key}
        title="Delete this day?"
        message="The day and its exercises leave the program. Workouts you have logged stay in your history."
        confirmLabel="Delete"
        onConfirm={deleteDay}
        {...confirmSheet.props}
      />
    </>
  );
}
