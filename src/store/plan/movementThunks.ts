import type { Movement, MovementDefinition } from '../../domain/movement/movement';
import { deleteMovementRecord, saveMovementChanges } from '../../storage/plan/movementRepository';
import { runTransaction } from '../log/logThunks';
import type { AppThunk } from '../types';

export function saveMovementNote(movementId: string, note: string): AppThunk {
  return runTransaction(transaction =>
    saveMovementChanges(transaction, movementId, { note: note.trim() }),
  );
}

export function saveMovementDefinition(
  movementId: string,
  definition: MovementDefinition,
): AppThunk {
  return runTransaction(transaction =>
    saveMovementChanges(transaction, movementId, { definition }),
  );
}

export function createCustomMovement(definition: MovementDefinition): AppThunk<Promise<Movement>> {
  return async (dispatch, _getState, { services }) => {
    const id = services.createId();
    await dispatch(saveMovementDefinition(id, definition));
    return { ...definition, id, note: '', isCustom: true, isArchived: false };
  };
}

export function setMovementArchived(movementId: string, isArchived: boolean): AppThunk {
  return runTransaction(transaction =>
    saveMovementChanges(transaction, movementId, { isArchived }),
  );
}

export function deleteCustomMovement(movementId: string): AppThunk {
  return runTransaction(transaction => deleteMovementRecord(transaction, movementId));
}
