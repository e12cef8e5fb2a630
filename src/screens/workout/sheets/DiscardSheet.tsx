import type { ReactElement } from 'react';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import type { Session } from '../../../domain/session/session';
import { listSets } from '../../../domain/workout/activeWorkout';
import type { SheetVisibility } from '../../../hooks/useSheet';
import { discardWorkout, finishWorkout } from '../../../store/workout/workoutThunks';
import { formatCount } from '../../../utils/formatNumber';
import { useSheetSave } from '../hooks/useWorkoutUpdate';

interface DiscardSheetProps extends SheetVisibility {
  session: Session;
}

export function DiscardSheet({ session, ...sheetProps }: DiscardSheetProps): ReactElement {
  const { saveThunk, isSaving, errorMessage } = useSheetSave();
  const loggedCount = listSets(session).filter(({ set }) => set.done).length;
  // Finishing without a set saves nothing either, and still accepts sets that a watch has queued.
  const thunk = loggedCount > 0 ? discardWorkout() : finishWorkout(session.id);
  return (
    <ConfirmSheet
      isDestructive
      title="Discard this workout?"
      message={
        loggedCount > 0
          ? `This deletes the ${formatCount(loggedCount, 'set')} you logged. Your targets stay as they were.`
          : 'You haven’t logged a set, so there is nothing to save. Your targets stay as they were.'
      }
      confirmLabel="Discard workout"
      cancelLabel="Keep training"
      isBusy={isSaving}
      error={errorMessage}
      onConfirm={() => saveThunk(thunk)}
      {...sheetProps}
    />
  );
}
