import { xorBy } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { Button } from '../../../../components/buttons/Button';
import { DiscardChangesSheet } from '../../../../components/sheets/DiscardChangesSheet';
import { useCloseConfirmation } from '../../../../components/sheets/useCloseConfirmation';
import type { Movement } from '../../../../domain/movement/movement';
import { createExercise } from '../../../../domain/program/editing/createExercise';
import { addExercise } from '../../../../domain/program/editing/programEdits';
import { useAppSelector } from '../../../../hooks/storeHooks';
import { useServices } from '../../../../hooks/useServices';
import { selectPreferences } from '../../../../store/log/logSelectors';
import { formatCount } from '../../../../utils/formatNumber';
import { MovementPickerSheet } from '../../../library/MovementPickerSheet';
import type { DraftSheetProps } from './DraftSheetProps';

export function AddExercisesSheet({ draft, isVisible, onClose }: DraftSheetProps): ReactElement {
  const { createId } = useServices();
  const preferences = useAppSelector(selectPreferences);
  const [selection, setSelection] = useState<Movement[]>([]);
  const { requestClose, discardSheetProps } = useCloseConfirmation(selection.length > 0, onClose);

  function addSelection(): void {
    for (const movement of selection) {
      const exercise = createExercise(createId(), movement, preferences);
      draft.applyEdit(records => addExercise(records, draft.day.id, exercise));
    }
    onClose();
  }

  return (
    <MovementPickerSheet
      title="Add exercises"
      selectedIds={selection.map(({ id }) => id)}
      onSelect={movement => setSelection(current => xorBy(current, [movement], ({ id }) => id))}
      footer={
        selection.length > 0 && (
          <Button
            label={`Add ${formatCount(selection.length, 'exercise')}`}
            onPress={addSelection}
          />
        )
      }
      isVisible={isVisible}
      onClose={requestClose}
    >
      <DiscardChangesSheet {...discardSheetProps} />
    </MovementPickerSheet>
  );
}
