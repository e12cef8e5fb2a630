import type { ReactElement } from 'react';
import type { Movement } from '../../../../domain/movement/movement';
import type { DayEntry } from '../../../../domain/program/dayEntries';
import { createReplacementExercise } from '../../../../domain/program/editing/createExercise';
import { replaceExercise } from '../../../../domain/program/editing/programEdits';
import { useAppSelector } from '../../../../hooks/storeHooks';
import { useServices } from '../../../../hooks/useServices';
import { selectPreferences } from '../../../../store/log/logSelectors';
import { MovementPickerSheet } from '../../../library/MovementPickerSheet';
import type { DraftSheetProps } from './DraftSheetProps';

interface SwapSheetProps extends DraftSheetProps {
  entry: DayEntry;
}

export function SwapSheet({ draft, entry, ...sheetProps }: SwapSheetProps): ReactElement {
  const { createId } = useServices();
  const preferences = useAppSelector(selectPreferences);

  function swapMovement(movement: Movement): void {
    const replacement = createReplacementExercise(createId(), movement, preferences, entry);
    draft.applyEdit(records =>
      replaceExercise(records, draft.day.id, entry.exercise.id, replacement),
    );
    sheetProps.onClose();
  }

  return (
    <MovementPickerSheet
      caption={`Instead of ${entry.movement.name}`}
      replacedMovementId={entry.movement.id}
      onSelect={swapMovement}
      {...sheetProps}
    />
  );
}
