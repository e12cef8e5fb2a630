import { listItemPortions, type LibraryItem } from '../../../domain/nutrition/foodLibrary';
import type { MealSlot } from '../../../domain/nutrition/meals';
import { addFoodEntries } from '../../../store/food/foodThunks';
import { useUndoableAction, type UndoableAction } from './useUndoableAction';

interface LogItemAction extends Omit<UndoableAction, 'runThunk'> {
  logItem(item: LibraryItem, slot: MealSlot, onSuccess?: () => void): void;
}

/** Logs a portion or a saved meal, and offers Undo. */
export function useLogItem(errorDisplay: 'toast' | 'inline'): LogItemAction {
  const { runThunk, ...status } = useUndoableAction(errorDisplay);
  return {
    ...status,
    logItem(item, slot, onSuccess) {
      const thunk = addFoodEntries(
        listItemPortions(item).map(portion => ({ ...portion, ...slot })),
      );
      void runThunk(thunk, `Added ${item.name} to ${slot.meal}`, onSuccess);
    },
  };
}
