import type { StaticScreenProps } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { IconButton } from '../../../components/buttons/IconButton';
import { TabScreen } from '../../../components/layout/TabScreen';
import { Skeleton } from '../../../components/states/Skeleton';
import { formatDate } from '../../../domain/calendar/formatDate';
import type { LocalDate } from '../../../domain/calendar/localDate';
import type { FoodEntry, Meal } from '../../../domain/nutrition/food';
import { MEAL_LABELS, MEALS } from '../../../domain/nutrition/meals';
import { sumNutrients } from '../../../domain/nutrition/nutrients';
import { formatKcal } from '../../../domain/nutrition/portion';
import { colors, radii, sizes } from '../../../theme';
import { ActionRow } from '../components/ActionRow';
import type { RowGroup } from '../components/GroupedList';
import { PortionRow } from '../components/PortionRow';
import { DayLayout } from './DayLayout';
import { DayOverview } from './DayOverview';
import { DayTools } from './DayTools';
import { FoodSheets } from './FoodSheets';
import { useFoodScreen } from './useFoodScreen';

type FoodScreenProps = StaticScreenProps<{ date?: LocalDate } | undefined>;

function createSkeletonGroup(meal: Meal): RowGroup {
  const footer = <Skeleton height={sizes.listRow} radius={radii.card} />;
  return { title: MEAL_LABELS[meal], rows: [], footer };
}

export function FoodScreen({ route }: FoodScreenProps): ReactElement {
  const { date, dayState, goals, sheets, changeDate, openAddFood } = useFoodScreen(
    route.params?.date,
  );
  const { day } = dayState;

  function createMealGroup(meal: Meal, dayEntries: FoodEntry[]): RowGroup {
    const entries = dayEntries.filter(entry => entry.meal === meal);
    const entryRows = entries.map(entry => ({
      key: entry.id,
      content: <PortionRow portion={entry} onPress={() => sheets.entry.open(entry)} />,
    }));
    const addRow = (
      <ActionRow
        icon={Plus}
        label="Add food"
        aria-label={`Add food to ${meal}`}
        control={
          <IconButton
            variant="plain"
            icon={Ellipsis}
            label={`${MEAL_LABELS[meal]} options`}
            onPress={() => sheets.mealMenu.open({ meal, entries })}
          />
        }
        onPress={() => openAddFood(meal)}
      />
    );
    return {
      title: MEAL_LABELS[meal],
      caption: entries.length > 0 ? formatKcal(sumNutrients(entries).kcal) : undefined,
      rows: [...entryRows, { key: 'add', content: addRow }],
    };
  }

  const overview = (
    <DayOverview
      date={date}
      goals={goals}
      onChangeDate={changeDate}
      onEditGoals={() => sheets.goals.open()}
      {...dayState}
    />
  );
  const tools = day && (
    <DayTools
      date={date}
      onCopyDay={() => sheets.copy.open({ date, hasEntries: day.entries.length > 0 })}
      onEditGoals={() => sheets.goals.open()}
    />
  );
  const groups = dayState.failure
    ? []
    : MEALS.map(meal => (day ? createMealGroup(meal, day.entries) : createSkeletonGroup(meal)));

  return (
    <>
      <TabScreen
        overline="Nutrition"
        compactOverline={formatDate(date, 'medium')}
        title="Food"
        action={
          <IconButton
            icon={Plus}
            color={colors.textPrimary}
            label="Add food"
            onPress={() => openAddFood()}
          />
        }
      >
        {scrollProps => (
          <DayLayout overview={overview} groups={groups} tools={tools} scrollProps={scrollProps} />
        )}
      </TabScreen>
      <FoodSheets date={date} sheets={sheets} />
    </>
  );
}
