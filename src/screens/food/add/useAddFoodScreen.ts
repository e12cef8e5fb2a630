import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import type { CustomFood, FoodEntry, SavedMeal } from '../../../domain/nutrition/food';
import type { LibraryItem } from '../../../domain/nutrition/foodLibrary';
import type { MealSlot } from '../../../domain/nutrition/meals';
import { useAppSelector } from '../../../hooks/storeHooks';
import { useCurrentDate } from '../../../hooks/useClockValue';
import { useSheet, type SheetController } from '../../../hooks/useSheet';
import { selectIsOnline } from '../../../store/device/deviceStatusSlice';
import { formatNonBreakingDate } from '../components/formatNonBreakingDate';
import type { PortionSelection } from '../portion/AddPortionSheet';
import type { LibraryCategory } from './libraryCategories';
import { useAddedEntries } from './useAddedEntries';
import { useAddItem } from './useAddItem';
import { useDatabaseSearch, type DatabaseSearch } from './useDatabaseSearch';
import { useFoodLibrary, type FoodLibraryState } from './useFoodLibrary';

export interface AddFoodState extends FoodLibraryState {
  slot: MealSlot;
  title: string;
  isOnline: boolean;
  search: DatabaseSearch;
  category: LibraryCategory;
  /** What was logged since the screen opened. */
  addedEntries: FoodEntry[];
  sheets: {
    portion: SheetController<PortionSelection>;
    savedMeal: SheetController<SavedMeal>;
    customFood: SheetController<CustomFood | { name: string }>;
    quickAdd: SheetController<void>;
  };
  selectCategory(category: LibraryCategory): void;
  openItem(item: LibraryItem, isSearchResult: boolean): void;
  /** Logs `item` as it is and stays on the screen, so that more can follow. */
  addItem(item: LibraryItem): void;
  goBack(): void;
}

export function useAddFoodScreen(slot: MealSlot): AddFoodState {
  const navigation = useNavigation();
  const today = useCurrentDate();
  const dateText = slot.date === today ? '' : ` on\u00a0${formatNonBreakingDate(slot.date)}`;
  const isOnline = useAppSelector(selectIsOnline);
  const libraryState = useFoodLibrary(slot.meal);
  const addedEntries = useAddedEntries(slot.date);
  const [category, selectCategory] = useState<LibraryCategory>('recents');
  const sheets = {
    portion: useSheet<PortionSelection>(),
    savedMeal: useSheet<SavedMeal>(),
    customFood: useSheet<CustomFood | { name: string }>(),
    quickAdd: useSheet(),
  };

  return {
    ...libraryState,
    slot,
    title: `Add to ${slot.meal}${dateText}`,
    isOnline,
    search: useDatabaseSearch(isOnline),
    category,
    addedEntries,
    sheets,
    selectCategory,
    openItem(item, isSearchResult) {
      Keyboard.dismiss();
      if ('portions' in item) {
        sheets.savedMeal.open(item);
      } else {
        sheets.portion.open({ portion: item, isSearchResult });
      }
    },
    addItem: useAddItem(slot, addedEntries.length),
    goBack: () => navigation.goBack(),
  };
}
