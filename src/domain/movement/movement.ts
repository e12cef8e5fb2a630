import { z } from 'zod';
import { storedRecordSchema } from '../record/storedRecord';

/**
 * How a set's weight is read. `bodyweight`: added load, which may be 0. `assisted`: assistance,
 * stored positive. `timed`: the set is measured in seconds.
 */
export const loadTypeSchema = z.enum(['external', 'bodyweight', 'assisted', 'timed']);
export type LoadType = z.infer<typeof loadTypeSchema>;

export const muscleGroupSchema = z.enum(['chest', 'back', 'legs', 'shoulders', 'arms', 'core']);
export type MuscleGroup = z.infer<typeof muscleGroupSchema>;

export const muscleSchema = z.enum([
  'chest',
  'upperBack',
  'lowerBack',
  'traps',
  'quads',
  'hamstrings',
  'glutes',
  'adductors',
  'calves',
  'shoulders',
  'biceps',
  'triceps',
  'forearms',
  'abs',
  'obliques',
]);
export type Muscle = z.infer<typeof muscleSchema>;

export const MUSCLE_GROUP_BY_MUSCLE: Record<Muscle, MuscleGroup> = {
  chest: 'chest',
  upperBack: 'back',
  lowerBack: 'back',
  traps: 'back',
  quads: 'legs',
  hamstrings: 'legs',
  glutes: 'legs',
  adductors: 'legs',
  calves: 'legs',
  shoulders: 'shoulders',
  biceps: 'arms',
  triceps: 'arms',
  forearms: 'arms',
  abs: 'core',
  obliques: 'core',
};

/** `specialtyBar` is an EZ bar, trap bar or landmine: the barbell's weight does not apply. */
export const equipmentSchema = z.enum([
  'barbell',
  'specialtyBar',
  'dumbbell',
  'machine',
  'cable',
  'kettlebell',
  'band',
  'pullUpBar',
  'bodyweight',
]);
export type Equipment = z.infer<typeof equipmentSchema>;

const movementDefinitionSchema = z.object({
  name: z.string().min(1),
  /** Null for an imported movement whose muscles are unknown. */
  muscleGroup: muscleGroupSchema.nullable(),
  primaryMuscles: z.array(muscleSchema),
  secondaryMuscles: z.array(muscleSchema),
  equipment: equipmentSchema,
  loadType: loadTypeSchema,
  cue: z.string(),
});
export type MovementDefinition = z.infer<typeof movementDefinitionSchema>;

export const movementRecordSchema = storedRecordSchema.extend({
  /** Null when the record only holds the note of the catalog movement `id`. */
  definition: movementDefinitionSchema.nullable(),
  note: z.string(),
  isArchived: z.boolean(),
});

/** What the lifter stored about a movement: a custom definition, a pinned note, or both. */
export type MovementRecord = z.infer<typeof movementRecordSchema>;

/** A lift from the library. History and personal records belong to it. */
export interface Movement extends MovementDefinition {
  id: string;
  note: string;
  isCustom: boolean;
  isArchived: boolean;
}
