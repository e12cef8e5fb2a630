import type { LocalDate } from '../../../domain/calendar/localDate';
import type { WaterEntry } from '../../../domain/nutrition/food';
import { formatDrink } from '../../../domain/nutrition/water';
import { useAppSelector } from '../../../hooks/storeHooks';
import { selectWaterUnit } from '../../../store/food/foodSelectors';
import { addWaterEntry, deleteWaterEntry } from '../../../store/food/foodThunks';
import { useUndoableAction, type UndoableAction } from '../hooks/useUndoableAction';

interface WaterActions extends Omit<UndoableAction, 'runThunk'> {
  /** `amount` is in the lifter's water unit. */
  addWater(amount: number): void;
  removeWater(entry: WaterEntry): void;
}

export function useWaterActions(
  date: LocalDate,
  errorDisplay: 'toast' | 'inline',
  onSuccess?: () => void,
): WaterActions {
  const unit = useAppSelector(selectWaterUnit);
  const { runThunk, ...status } = useUndoableAction(errorDisplay);
  return {
    ...status,
    addWater(amount) {
      const amountMl = amount * unit.mlPerUnit;
      const message = `Added ${formatDrink(amountMl, unit)} of water`;
      void runThunk(addWaterEntry(date, amountMl), message, onSuccess);
    },
    removeWater(entry) {
      const message = `Removed ${formatDrink(entry.amountMl, unit)} of water`;
      void runThunk(deleteWaterEntry(entry), message, onSuccess);
    },
  };
}
