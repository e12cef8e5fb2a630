import type { FoodLibrary } from '../../../domain/nutrition/foodLibrary';

export type LibraryCategory = keyof FoodLibrary;

interface CategoryTexts {
  label: string;
  title: string;
  emptyState?: { title: string; message: string };
}

export const LIBRARY_CATEGORIES: LibraryCategory[] = [
  'recents',
  'frequents',
  'savedMeals',
  'customFoods',
  'commonFoods',
];

export const CATEGORY_TEXTS: Record<LibraryCategory, CategoryTexts> = {
  recents: {
    label: 'Recent',
    title: 'Recent',
    emptyState: {
      title: 'Nothing logged yet',
      message: 'Foods you log show up here with their last portion.',
    },
  },
  frequents: {
    label: 'Frequent',
    title: 'Often at this meal',
    emptyState: {
      title: 'No regulars yet',
      message: 'Log a food at this meal twice and it shows up here.',
    },
  },
  savedMeals: {
    label: 'Meals',
    title: 'Saved meals',
    emptyState: {
      title: 'No saved meals',
      message: 'Open the options of a logged meal and choose “Save as a meal”.',
    },
  },
  customFoods: { label: 'My foods', title: 'My foods' },
  commonFoods: { label: 'Basics', title: 'Basics · typical values' },
};
