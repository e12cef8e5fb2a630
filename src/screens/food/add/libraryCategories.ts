import { differenceBy } from 'es-toolkit';
import { COMMON_FOOD_GROUPS } from '../../../data/foods/commonFoods';
import { STAPLE_FOOD_NAMES } from '../../../data/foods/stapleFoods';
import type { Meal } from '../../../domain/nutrition/food';
import {
  getLastPortion,
  type FoodLibrary,
  type LibraryItem,
} from '../../../domain/nutrition/foodLibrary';

export type LibraryCategory = keyof FoodLibrary;

interface CategoryOption {
  category: LibraryCategory;
  label: string;
}

interface ItemGroup {
  title: string;
  caption?: string;
  items: LibraryItem[];
}

const COMMON_FOOD_CAPTION = 'Typical values';

export function listCategoryOptions({ recents, frequents }: FoodLibrary): CategoryOption[] {
  const options: CategoryOption[] = [
    { category: 'recents', label: recents.length > 0 ? 'Recent' : 'Suggested' },
    { category: 'frequents', label: 'Frequent' },
    { category: 'savedMeals', label: 'Meals' },
    { category: 'customFoods', label: 'My foods' },
    { category: 'commonFoods', label: 'Basics' },
  ];
  return options.filter(({ category }) => category !== 'frequents' || frequents.length > 0);
}

/** The staples of `meal` follow the recents, so that a new log has foods to offer. */
export function listItemGroups(
  library: FoodLibrary,
  category: LibraryCategory,
  meal: Meal,
): ItemGroup[] {
  const { recents, commonFoods } = library;
  switch (category) {
    case 'recents': {
      const staples = commonFoods.filter(food => STAPLE_FOOD_NAMES[meal].includes(food.name));
      return [
        { title: 'Recent', items: recents },
        {
          title: `Ideas for ${meal}`,
          caption: COMMON_FOOD_CAPTION,
          items: differenceBy(staples, recents, food => food.foodId),
        },
      ].filter(group => group.items.length > 0);
    }
    case 'frequents':
      return [{ title: 'Often at this meal', items: library.frequents }];
    case 'savedMeals':
      return [{ title: 'Saved meals', items: library.savedMeals }];
    case 'customFoods':
      return [{ title: 'My foods', items: library.customFoods }];
    case 'commonFoods':
      return COMMON_FOOD_GROUPS.map(({ title, foods }) => ({
        title,
        caption: COMMON_FOOD_CAPTION,
        items: foods.map(food => getLastPortion(food, recents)),
      }));
  }
}
