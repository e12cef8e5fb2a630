import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { MenuSheet, type MenuAction } from '../../../components/sheets/MenuSheet';
import { formatDate } from '../../../domain/calendar/formatDate';
import type { LocalDate } from '../../../domain/calendar/localDate';
import { MEAL_LABELS } from '../../../domain/nutrition/meals';
import { deleteFoodEntries } from '../../../store/food/foodThunks';
import { GoalsSheet } from '../forms/GoalsSheet';
import { SaveMealSheet } from '../forms/SaveMealSheet';
import { useUndoableAction } from '../hooks/useUndoableAction';
import { EditEntrySheet } from '../portion/EditEntrySheet';
import { CopySheet } from './CopySheet';
import type { FoodSheetControllers, MealEntries } from './useFoodScreen';

interface FoodSheetsProps {
  date: LocalDate;
  sheets: FoodSheetControllers;
}

export function FoodSheets({ date, sheets }: FoodSheetsProps): ReactElement {
  const { runThunk } = useUndoableAction();
  const { entry, mealMenu, copy, goals } = sheets;

  function listMealActions({ meal, entries }: MealEntries): MenuAction[] {
    const hasEntries = entries.length > 0;
    return [
      {
        label: 'Copy a meal',
        caption: 'From or to another day',
        icon: Copy,
        onPress: () => copy.open({ date, meal, hasEntries }),
      },
      {
        label: 'Save as a meal',
        icon: BookmarkPlus,
        isDisabled: !hasEntries,
        onPress: () => sheets.saveMeal.open(entries),
      },
      {
        label: `Clear ${meal}`,
        icon: Trash,
        isDestructive: true,
        isDisabled: !hasEntries,
        onPress: () => runThunk(deleteFoodEntries(entries), `Cleared ${meal}`),
      },
    ];
  }

  return (
    <>
      {entry.value && <EditEntrySheet key={entry.key} entry={entry.value} {...entry.props} />}
      {mealMenu.value && (
        <MenuSheet
          title={MEAL_LABELS[mealMenu.value.meal]}
          caption={formatDate(date, 'long')}
          actions={listMealActions(mealMenu.value)}
          {...mealMenu.props}
        />
      )}
      {copy.value && <CopySheet key={copy.key} {...copy.value} {...copy.props} />}
      {sheets.saveMeal.value && (
        <SaveMealSheet
          key={sheets.saveMeal.key}
          entries={sheets.saveMeal.value}
          {...sheets.saveMeal.props}
        />
      )}
      <GoalsSheet key={goals.key} {...goals.props} />
    </>
  );
}
