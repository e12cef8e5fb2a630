import { CommonActions, useNavigation } from '@react-navigation/native';
import type { LocalDate } from '../../../domain/calendar/localDate';
import type { FoodEntry, Meal } from '../../../domain/nutrition/food';
import { suggestMeal } from '../../../domain/nutrition/meals';
import type { NutritionGoals } from '../../../domain/nutrition/nutrients';
import { useAppSelector } from '../../../hooks/storeHooks';
import { useCurrentDate } from '../../../hooks/useClockValue';
import { useServices } from '../../../hooks/useServices';
import { useSheet, type SheetController } from '../../../hooks/useSheet';
import { selectNutritionGoals } from '../../../store/food/foodSelectors';
import { useFoodDay, type FoodDayState } from '../hooks/useFoodDay';
import type { CopyRequest } from './CopySheet';

export interface MealEntries {
  meal: Meal;
  entries: FoodEntry[];
}

export interface FoodSheetControllers {
  entry: SheetController<FoodEntry>;
  mealMenu: SheetController<MealEntries>;
  copy: SheetController<CopyRequest>;
  saveMeal: SheetController<FoodEntry[]>;
  goals: SheetController<void>;
}

interface FoodScreenState {
  date: LocalDate;
  dayState: FoodDayState;
  goals: NutritionGoals;
  sheets: FoodSheetControllers;
  changeDate(date: LocalDate): void;
  /** Without `meal`, the time of day chooses it. */
  openAddFood(meal?: Meal): void;
}

/** Without `selectedDate` the screen shows today, and follows it past midnight. */
export function useFoodScreen(selectedDate: LocalDate | undefined): FoodScreenState {
  const navigation = useNavigation();
  const { clock } = useServices();
  const today = useCurrentDate();
  const date = selectedDate ?? today;
  return {
    date,
    dayState: useFoodDay(date),
    goals: useAppSelector(selectNutritionGoals),
    sheets: {
      entry: useSheet<FoodEntry>(),
      mealMenu: useSheet<MealEntries>(),
      copy: useSheet<CopyRequest>(),
      saveMeal: useSheet<FoodEntry[]>(),
      goals: useSheet(),
    },
    changeDate: nextDate =>
      navigation.dispatch(
        CommonActions.setParams({ date: nextDate === today ? undefined : nextDate }),
      ),
    openAddFood: (meal = suggestMeal(clock.now())) =>
      navigation.navigate('AddFood', { date, meal }),
  };
}
