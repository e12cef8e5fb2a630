import { bodyWeightSchema } from '../../domain/bodyWeight/bodyWeight';
import { getMonth, type LocalDate, type LocalMonth } from '../../domain/calendar/localDate';
import { movementRecordSchema } from '../../domain/movement/movement';
import {
  customFoodSchema,
  foodEntrySchema,
  savedMealSchema,
  waterEntrySchema,
} from '../../domain/nutrition/food';
import { preferencesSchema } from '../../domain/preferences/preferences';
import { exerciseSchema } from '../../domain/program/exercise';
import { programSchema } from '../../domain/program/program';
import type { StoredRecord } from '../../domain/record/storedRecord';
import { sessionSchema } from '../../domain/session/session';
import { sessionMonthsDocument } from '../derived/derivedDocuments';
import { defineCollection, type Collection } from './collection';

function getRecordMonth(record: { date: LocalDate }): LocalMonth {
  return getMonth(record.date);
}

/** The lifter's log: every record that syncs and that a backup holds. */
export const collections = {
  preferences: defineCollection({ name: 'preferences', schema: preferencesSchema }),
  movements: defineCollection({ name: 'movements', schema: movementRecordSchema }),
  exercises: defineCollection({ name: 'exercises', schema: exerciseSchema }),
  programs: defineCollection({ name: 'programs', schema: programSchema }),
  sessions: defineCollection({
    name: 'sessions',
    schema: sessionSchema,
    getMonth: getRecordMonth,
    monthIndex: sessionMonthsDocument,
  }),
  bodyWeights: defineCollection({
    name: 'bodyWeights',
    schema: bodyWeightSchema,
    getMonth: getRecordMonth,
  }),
  food: defineCollection({ name: 'food', schema: foodEntrySchema, getMonth: getRecordMonth }),
  water: defineCollection({ name: 'water', schema: waterEntrySchema, getMonth: getRecordMonth }),
  customFoods: defineCollection({ name: 'customFoods', schema: customFoodSchema }),
  savedMeals: defineCollection({ name: 'savedMeals', schema: savedMealSchema }),
} satisfies Record<string, Collection<StoredRecord>>;
