import { z } from 'zod';
import { weekdaySchema } from '../calendar/localDate';
import { timeOfDaySchema } from '../calendar/timeOfDay';
import { equipmentSchema } from '../movement/movement';
import { storedRecordSchema } from '../record/storedRecord';
import { decimalStringSchema, weightUnitSchema } from '../weight/weight';

export const goalSchema = z.enum(['strength', 'muscle', 'lean', 'fitness']);
export type Goal = z.infer<typeof goalSchema>;

export const experienceSchema = z.enum(['novice', 'intermediate', 'advanced']);
export type Experience = z.infer<typeof experienceSchema>;

const barbellSetupSchema = z.object({
  barWeight: decimalStringSchema,
  plates: z.array(z.object({ weight: decimalStringSchema, pairCount: z.int().nonnegative() })),
});

/** The lifter's bar and plates in one unit. */
export type BarbellSetup = z.infer<typeof barbellSetupSchema>;

const dailyGoalSchema = z.number().positive().nullable();

export const preferencesSchema = storedRecordSchema.extend({
  units: weightUnitSchema,
  gymDays: z.array(weekdaySchema),
  gymStart: timeOfDaySchema,
  /** Earlier than `gymStart` when the hours cross midnight. */
  gymEnd: timeOfDaySchema,
  goal: goalSchema,
  experience: experienceSchema,
  equipment: z.array(equipmentSchema),
  barbell: z.object({ kg: barbellSetupSchema, lb: barbellSetupSchema }),
  /** Macros are in grams. Null means no goal. */
  nutritionGoals: z.object({
    kcal: dailyGoalSchema,
    protein: dailyGoalSchema,
    carbs: dailyGoalSchema,
    fat: dailyGoalSchema,
    waterMl: dailyGoalSchema,
  }),
});

/** The settings that sync between devices, stored as one record. */
export type Preferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = {
  id: 'preferences',
  updatedAt: 0,
  units: 'kg',
  gymDays: [1, 3, 5],
  gymStart: '17:00',
  gymEnd: '20:00',
  goal: 'muscle',
  experience: 'novice',
  equipment: equipmentSchema.options,
  barbell: {
    kg: {
      barWeight: '20',
      plates: [
        { weight: '20', pairCount: 8 },
        { weight: '15', pairCount: 1 },
        { weight: '10', pairCount: 2 },
        { weight: '5', pairCount: 2 },
        { weight: '2.5', pairCount: 2 },
        { weight: '1.25', pairCount: 1 },
      ],
    },
    lb: {
      barWeight: '45',
      plates: [
        { weight: '45', pairCount: 8 },
        { weight: '35', pairCount: 1 },
        { weight: '25', pairCount: 2 },
        { weight: '10', pairCount: 2 },
        { weight: '5', pairCount: 2 },
        { weight: '2.5', pairCount: 1 },
      ],
    },
  },
  nutritionGoals: { kcal: null, protein: null, carbs: null, fat: null, waterMl: 2500 },
};
