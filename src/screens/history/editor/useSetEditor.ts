import { useState, type ComponentProps } from 'react';
import { type SetEditorSheet } from '../../../components/sets/SetEditorSheet';
import {
  createEmptyExercise,
  createNextSet,
  deleteSet,
  putSet,
} from '../../../domain/history/editSession';
import type { Movement } from '../../../domain/movement/movement';
import type { Session, SessionExercise } from '../../../domain/session/session';
import { toSetAmount } from '../../../domain/session/setInput';
import { toDisplayWeight } from '../../../domain/weight/convertWeight';
import type { WorkoutSet } from '../../../domain/workout/activeWorkout';
import { formatSetName } from '../../../domain/workout/describeWorkout';
import { useAppSelector } from '../../../hooks/storeHooks';
import { useSaveAction } from '../../../hooks/useSaveAction';
import { useServices } from '../../../hooks/useServices';
import { selectTrainingSummary, selectUnits } from '../../../store/log/logSelectors';

/** Applies `update` to the session and rejects if that fails. `heading` names the edit for the lifter. */
export type ApplySessionEdit = (
  heading: string,
  update: (session: Session) => Session,
) => Promise<void>;

interface SetEditor {
  sheetProps: Omit<ComponentProps<typeof SetEditorSheet>, 'unit'>;
  openSet(entry: WorkoutSet): void;
  openNewSet(exercise: SessionExercise): void;
  /** The exercise joins the session once its first set is saved. */
  openNewExercise(movement: Movement): void;
}

export function useSetEditor(onEdit: ApplySessionEdit): SetEditor {
  const { createId } = useServices();
  const unit = useAppSelector(selectUnits);
  const { movements } = useAppSelector(selectTrainingSummary);
  const { runSave, errorMessage, clearError } = useSaveAction('inline');
  const [entry, setEntry] = useState<WorkoutSet | null>(null);

  function closeSheet(): void {
    clearError();
    setEntry(null);
  }

  function submitEdit(
    heading: string,
    update: (session: Session, openEntry: WorkoutSet) => Session,
  ): Promise<boolean> {
    return runSave(async () => {
      await onEdit(heading, session => (entry ? update(session, entry) : session));
      closeSheet();
    });
  }

  function openNewExercise(movement: Movement): void {
    const latest = movements[movement.id]?.recentEntries.at(-1);
    const values = latest && {
      weight: toDisplayWeight(latest.topWeight, unit),
      ...toSetAmount(latest.topReps, movement.loadType),
    };
    setEntry(createNextSet(createEmptyExercise(movement, createId()), createId(), values));
  }

  return {
    sheetProps: {
      entry,
      title: entry ? formatSetName(entry) : '',
      error: errorMessage,
      onSave: values =>
        submitEdit('Set saved', (session, { exercise, set }) =>
          putSet(session, { exercise, set: { ...set, ...values } }),
        ),
      onRemove: () => submitEdit('Set removed', deleteSet),
      onClose: closeSheet,
    },
    openSet: setEntry,
    openNewSet: exercise => setEntry(createNextSet(exercise, createId())),
    openNewExercise,
  };
}
