import { z } from 'zod';
import { nameSchema } from '../program/programValidation';
import {
  equipmentSchema,
  loadTypeSchema,
  MUSCLE_GROUP_BY_MUSCLE,
  muscleSchema,
  type Movement,
  type MovementDefinition,
} from './movement';

const MAX_TEXT_LENGTH = 200;

/** A movement's cue or pinned note. */
export const movementTextSchema = z
  .string()
  .trim()
  .max(MAX_TEXT_LENGTH, `Use at most ${MAX_TEXT_LENGTH} characters.`);

export type CustomMovementValues = Omit<MovementDefinition, 'muscleGroup'>;

/**
 * Creates the schema of a custom movement, whose name must differ from those of `otherMovements`.
 * The first primary muscle decides the muscle group.
 */
export function createCustomMovementSchema(
  otherMovements: readonly Movement[],
): z.ZodType<MovementDefinition, CustomMovementValues> {
  function checkNameIsUnique(name: string, context: z.RefinementCtx): void {
    const duplicate = otherMovements.find(other => other.name.toLowerCase() === name.toLowerCase());
    if (duplicate) {
      context.addIssue(
        duplicate.isArchived
          ? 'An archived exercise has this name. Restore it from the exercise library.'
          : 'The library already has an exercise with this name.',
      );
    }
  }

  return z
    .object({
      name: nameSchema.superRefine(checkNameIsUnique),
      primaryMuscles: z.array(muscleSchema).min(1, 'Choose at least one muscle.'),
      secondaryMuscles: z.array(muscleSchema),
      equipment: equipmentSchema,
      loadType: loadTypeSchema,
      cue: movementTextSchema,
    })
    .transform(values => {
      const [firstMuscle] = values.primaryMuscles;
      return { ...values, muscleGroup: firstMuscle ? MUSCLE_GROUP_BY_MUSCLE[firstMuscle] : null };
    });
}
