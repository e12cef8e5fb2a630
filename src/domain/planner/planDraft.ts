import { countBy } from 'es-toolkit';
import { z } from 'zod';
import { equipmentSchema, loadTypeSchema, muscleGroupSchema } from '../movement/movement';
import { nameSchema } from '../program/programValidation';
import { weightUnitSchema } from '../weight/weight';

const MAX_DAY_COUNT = 7;
const MAX_DAY_EXERCISE_COUNT = 20;
const MAX_RATIONALE_LENGTH = 2000;

const draftExerciseSchema = z.object({
  movementName: nameSchema,
  muscleGroup: muscleGroupSchema,
  equipment: equipmentSchema,
  loadType: loadTypeSchema,
  setCount: z.number(),
  repMin: z.number(),
  repMax: z.number(),
  unit: weightUnitSchema,
  increment: z.string(),
  restSec: z.number(),
  /** The two exercises of a day with the same label are a superset. */
  pairLabel: z.string().nullable(),
  startingWeight: z.string().nullable(),
});
export type DraftExercise = z.infer<typeof draftExerciseSchema>;

function hasCompletePairs(exercises: DraftExercise[]): boolean {
  const labels = exercises.flatMap(({ pairLabel }) => pairLabel ?? []);
  return Object.values(countBy(labels, String)).every(count => count === 2);
}

const draftDaySchema = z.object({
  weekday: z.number(),
  name: z.string(),
  exercises: z
    .array(draftExerciseSchema)
    .min(1)
    .max(MAX_DAY_EXERCISE_COUNT)
    .refine(hasCompletePairs),
});

/** The shape of a model's reply. `buildDraftOutline` applies the rules of a manual plan to it. */
export const planDraftSchema = z.object({
  name: z.string(),
  rationale: z.string().max(MAX_RATIONALE_LENGTH),
  days: z.array(draftDaySchema).min(1).max(MAX_DAY_COUNT),
});
export type PlanDraft = z.infer<typeof planDraftSchema>;
