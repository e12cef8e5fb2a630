import { countBy, orderBy, partition, sortBy, uniqBy } from 'es-toolkit';
import { COMMON_FOODS } from '../../data/foods/commonFoods';
import type { LocalDate } from '../calendar/localDate';
import type { CustomFood, Food, FoodEntry, Meal, Portion, SavedMeal } from './food';
import { getFoodKey } from './foodId';
import { convertCustomFood, createPortion, extractPortion, repeatAmount } from './portion';
import { searchFoods } from './searchFoods';

/** The last portion of each food that was eaten lately. */
export interface FoodHistory {
  /** Newest first, followed by the foods that are only planned. */
  recents: Portion[];
  /** The foods eaten more than once at one meal, most often first. */
  frequents: Portion[];
}

export interface SavedFoods {
  customFoods: CustomFood[];
  savedMeals: SavedMeal[];
}

/** Everything that can be logged offline. */
export interface FoodLibrary extends FoodHistory {
  customFoods: Portion[];
  commonFoods: Portion[];
  savedMeals: SavedMeal[];
}

/**
 * Quick adds are one-offs, so they are left out. An entry after `today` is planned: it changes
 * neither the rank nor the portion of a food that was eaten.
 */
export function buildFoodHistory(
  entries: readonly FoodEntry[],
  meal: Meal,
  today: LocalDate,
): FoodHistory {
  const foodEntries = entries.filter(entry => getFoodKey('quick', entry.foodId) === null);
  const newestEntries = orderBy(foodEntries, ['loggedAt', 'id'], ['desc']);
  const [eatenEntries, plannedEntries] = partition(newestEntries, entry => entry.date <= today);
  const mealEntries = eatenEntries.filter(entry => entry.meal === meal);
  const useCounts = countBy(mealEntries, entry => entry.foodId);
  const getUseCount = (portion: Portion): number => useCounts[portion.foodId] ?? 0;
  const rankedEntries = [...eatenEntries, ...plannedEntries];
  const recents = uniqBy(rankedEntries, entry => entry.foodId).map(extractPortion);
  const repeatedPortions = recents.filter(portion => getUseCount(portion) > 1);
  return { recents, frequents: orderBy(repeatedPortions, [getUseCount], ['desc']) };
}

/** Returns the amount of `food` that was logged last, or else one serving. */
export function getLastPortion(food: Food, recents: readonly Portion[]): Portion {
  const previous = recents.find(portion => portion.foodId === food.foodId);
  return previous ? repeatAmount(food, previous) : createPortion(food);
}

function sortByName<T extends { name: string }>(items: readonly T[]): T[] {
  return sortBy(items, [item => item.name.toLowerCase()]);
}

/** In `history`, an edited custom food takes its current values and a deleted one is dropped. */
export function buildFoodLibrary(history: FoodHistory, saved: SavedFoods): FoodLibrary {
  const customFoods = sortByName(saved.customFoods).map(convertCustomFood);

  function refreshPortion(portion: Portion): Portion[] {
    if (getFoodKey('custom', portion.foodId) === null) {
      return [portion];
    }
    const food = customFoods.find(({ foodId }) => foodId === portion.foodId);
    return food ? [repeatAmount(food, portion)] : [];
  }

  const recents = history.recents.flatMap(refreshPortion);
  return {
    recents,
    frequents: history.frequents.flatMap(refreshPortion),
    customFoods: customFoods.map(food => getLastPortion(food, recents)),
    commonFoods: COMMON_FOODS.map(food => getLastPortion(food, recents)),
    savedMeals: sortByName(saved.savedMeals),
  };
}

export type LibraryItem = Portion | SavedMeal;

export function listItemPortions(item: LibraryItem): Portion[] {
  return 'portions' in item ? item.portions : [item];
}

/** Among equal matches, what the lifter saved or ate ranks above the common foods. */
export function searchFoodLibrary(library: FoodLibrary, query: string): LibraryItem[] {
  const { savedMeals, recents, customFoods, commonFoods } = library;
  const portions = uniqBy([...recents, ...customFoods, ...commonFoods], portion => portion.foodId);
  return searchFoods<LibraryItem>([...savedMeals, ...portions], query);
}
