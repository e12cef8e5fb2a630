import { differenceBy } from 'es-toolkit';
import { useState } from 'react';
import type { LocalDate } from '../../../domain/calendar/localDate';
import type { FoodEntry } from '../../../domain/nutrition/food';
import { useFoodDay } from '../hooks/useFoodDay';

/** Returns the entries that `date` has gained since the component mounted. */
export function useAddedEntries(date: LocalDate): FoodEntry[] {
  const entries = useFoodDay(date).day?.entries;
  const [initialEntries, setInitialEntries] = useState(entries);
  if (entries && !initialEntries) {
    setInitialEntries(entries);
  }
  return entries && initialEntries ? differenceBy(entries, initialEntries, entry => entry.id) : [];
}
