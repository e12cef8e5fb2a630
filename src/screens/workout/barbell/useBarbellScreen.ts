import { useState } from 'react';
import type { BarbellSetup } from '../../../domain/preferences/preferences';
import { parsePlateInput, setPairCount } from '../../../domain/weight/plateInventory';
import type { Barbell } from '../../../domain/weight/plates';
import type { WeightUnit } from '../../../domain/weight/weight';
import { useAppDispatch, useAppSelector } from '../../../hooks/storeHooks';
import { useSaveAction } from '../../../hooks/useSaveAction';
import { useSheet, type SheetController } from '../../../hooks/useSheet';
import { selectPreferences } from '../../../store/log/logSelectors';
import { updatePreferences } from '../../../store/log/logThunks';

interface BarbellScreenModel {
  barbell: Barbell;
  plateSheet: SheetController<void>;
  setUnit(unit: WeightUnit): void;
  saveBarWeight(barWeight: string): void;
  savePairCount(plateWeight: string, pairCount: number): void;
  /** Returns the error to show, or null when `text` is a new plate size. */
  addPlate(text: string): string | null;
}

export function useBarbellScreen(initialUnit: WeightUnit): BarbellScreenModel {
  const dispatch = useAppDispatch();
  const [unit, setUnit] = useState(initialUnit);
  const setups = useAppSelector(selectPreferences).barbell;
  const { runSave } = useSaveAction();
  const barbell = { ...setups[unit], unit };

  function saveSetup(changes: Partial<BarbellSetup>): void {
    const setup = { ...setups[unit], ...changes };
    void runSave(() => dispatch(updatePreferences({ barbell: { ...setups, [unit]: setup } })));
  }

  function savePairCount(plateWeight: string, pairCount: number): void {
    saveSetup({ plates: setPairCount(barbell.plates, plateWeight, pairCount) });
  }

  return {
    barbell,
    plateSheet: useSheet(),
    setUnit,
    saveBarWeight: barWeight => saveSetup({ barWeight }),
    savePairCount,
    addPlate(text) {
      const input = parsePlateInput(text, barbell);
      if (input.status !== 'valid') {
        return input.message;
      }
      savePairCount(input.weight.value, 1);
      return null;
    },
  };
}
