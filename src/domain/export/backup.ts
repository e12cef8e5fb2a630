import { z } from 'zod';
import { bodyWeightSchema } from '../bodyWeight/bodyWeight';
import { movementRecordSchema } from '../movement/movement';
import {
  customFoodSchema,
  foodEntrySchema,
  savedMealSchema,
  waterEntrySchema,
} from '../nutrition/food';
import { preferencesSchema } from '../preferences/preferences';
import { exerciseSchema } from '../program/exercise';
import { programSchema } from '../program/program';
import { sessionSchema } from '../session/session';

export const BACKUP_FORMAT = 'ironsage-backup';

/** Raising this needs a migration from each earlier version in `parseBackup`. */
export const BACKUP_VERSION = 1;

const logRecordsSchema = z.object({
  preferences: z.array(preferencesSchema).max(1),
  movements: z.array(movementRecordSchema),
  exercises: z.array(exerciseSchema.refine(({ increment }) => Number(increment.value) > 0)),
  programs: z.array(programSchema),
  sessions: z.array(sessionSchema.refine(({ status }) => status !== 'active')),
  bodyWeights: z.array(bodyWeightSchema),
  food: z.array(foodEntrySchema),
  water: z.array(waterEntrySchema),
  customFoods: z.array(customFoodSchema),
  savedMeals: z.array(savedMealSchema),
});

/** The records of every collection, keyed by its name. */
export type LogRecords = z.infer<typeof logRecordsSchema>;

export const backupSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.int().positive(),
  exportedAt: z.iso.datetime(),
  records: logRecordsSchema,
});
export type Backup = z.infer<typeof backupSchema>;

export function serializeBackup(records: LogRecords, now: number): string {
  const backup: Backup = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt: new Date(now).toISOString(),
    records,
  };
  return JSON.stringify(backup);
}
