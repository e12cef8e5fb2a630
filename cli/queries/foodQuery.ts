import { groupBy, mapValues, union } from 'es-toolkit';
import { hasUnknownMacros, sumNutrients } from '../../src/domain/nutrition/nutrients';
import { formatPortionAmount } from '../../src/domain/nutrition/portion';
import { sumWaterMl } from '../../src/domain/nutrition/water';
import { formatTable } from '../formatTable';
import { filterByDate, listSchema, selectPage } from './filters';
import type { Query } from './Query';

export const foodQuery: Query<typeof listSchema> = {
  command: 'food',
  toolName: 'list_food_days',
  description:
    'List the calories, macros in grams and water of each logged day, newest first. Food planned for after today is omitted. Only a backup holds food.',
  inputSchema: listSchema,
  run(log, input, today) {
    const foodByDate = groupBy(filterByDate(log.food, input), entry => entry.date);
    const waterByDate = groupBy(filterByDate(log.water, input), entry => entry.date);
    const dates = union(Object.keys(foodByDate), Object.keys(waterByDate))
      .filter(date => date <= today)
      .sort()
      .reverse();
    const days = selectPage(dates, input).map(date => {
      const entries = foodByDate[date] ?? [];
      return {
        date,
        ...mapValues(sumNutrients(entries), Math.round),
        hasUnknownMacros: hasUnknownMacros(entries),
        waterMl: Math.round(sumWaterMl(waterByDate[date] ?? [])),
        entries: entries.map(entry => ({
          meal: entry.meal,
          name: entry.name,
          amount: formatPortionAmount(entry),
          kcal: Math.round(sumNutrients([entry]).kcal),
        })),
      };
    });
    return {
      data: { goals: log.preferences.nutritionGoals, totalCount: dates.length, days },
      formatText: () =>
        log.food.length + log.water.length === 0
          ? 'This file has no food log.'
          : formatTable(
              ['Date', 'Calories', 'Protein (g)', 'Carbs (g)', 'Fat (g)', 'Water (ml)'],
              days.map(({ date, kcal, protein, carbs, fat, waterMl }) => [
                date,
                kcal,
                protein,
                carbs,
                fat,
                waterMl,
              ]),
              dates.length,
            ),
    };
  },
};
