import { isEqual } from 'es-toolkit';
import { useEffect, useRef } from 'react';
import { Keyboard } from 'react-native';
import type { LibraryItem } from '../../../domain/nutrition/foodLibrary';
import type { MealSlot } from '../../../domain/nutrition/meals';
import { useLogItem } from '../hooks/useLogItem';

/**
 * Returns the handler of the rows' add buttons. A saved item keeps its button until the day has
 * been read again, so the handler ignores that item until `addedEntryCount` changes.
 */
export function useAddItem(slot: MealSlot, addedEntryCount: number): (item: LibraryItem) => void {
  const { logItem } = useLogItem('toast');
  const savedItem = useRef<LibraryItem | null>(null);

  useEffect(() => {
    savedItem.current = null;
  }, [addedEntryCount]);

  return item => {
    // On Android the keyboard would cover the toast.
    Keyboard.dismiss();
    if (!isEqual(item, savedItem.current)) {
      logItem(item, slot, () => {
        savedItem.current = item;
      });
    }
  };
}
