import type { ReactElement } from 'react';
import { movementTextSchema } from '../../domain/movement/customMovement';
import type { Movement } from '../../domain/movement/movement';
import { useAppDispatch } from '../../hooks/storeHooks';
import { saveMovementNote } from '../../store/plan/movementThunks';
import { TextEntrySheet } from '../plan/components/TextEntrySheet';

interface MovementNoteSheetProps {
  movement: Pick<Movement, 'id' | 'name' | 'note'>;
  isVisible: boolean;
  onClose: () => void;
}

/** Reads `movement.note` when it mounts, so it takes the `key` of its `useSheet`. */
export function MovementNoteSheet({
  movement,
  ...sheetProps
}: MovementNoteSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <TextEntrySheet
      isMultiline
      title="Pinned note"
      caption={`Shown whenever you train ${movement.name}`}
      label="Note"
      placeholder="Seat 4, narrow grip"
      submitLabel="Save note"
      initialText={movement.note}
      schema={movementTextSchema}
      onSubmit={note => dispatch(saveMovementNote(movement.id, note))}
      {...sheetProps}
    />
  );
}
