import { z } from 'zod';
import { preferencesSchema } from '../preferences/preferences';
import { idSchema, timestampSchema } from '../record/storedRecord';

export const QUESTION_IDS = [
  'goal',
  'experience',
  'gymDays',
  'gymHours',
  'equipment',
  'units',
] as const;
export type QuestionId = (typeof QUESTION_IDS)[number];

/** Steps 1 to 6 are the questions. */
export const WELCOME_STEP = 0;
export const READY_STEP = QUESTION_IDS.length + 1;

export const answersSchema = preferencesSchema.pick({
  goal: true,
  experience: true,
  gymDays: true,
  gymStart: true,
  gymEnd: true,
  equipment: true,
  units: true,
});
export type Answers = z.infer<typeof answersSchema>;

export const onboardingDraftSchema = z.object({
  id: idSchema,
  /** Only what the lifter chose. The other answers default to the preferences. */
  answers: answersSchema.partial(),
  step: z.int().min(WELCOME_STEP).max(READY_STEP),
  updatedAt: timestampSchema,
  cloudCheck: z.enum(['pending', 'found', 'none', 'failed']),
});
export type OnboardingDraft = z.infer<typeof onboardingDraftSchema>;

/** Returns the message for the lifter, or null when `gymDays` is valid. */
export function getGymDaysError({ gymDays }: Pick<Answers, 'gymDays'>): string | null {
  return gymDays.length === 0 ? 'Pick at least one day.' : null;
}
