import { z } from 'zod';
import { localDateSchema } from '../calendar/localDate';
import { weightSchema } from '../weight/weight';

const baselineSchema = z.object({ weight: weightSchema, reps: z.int() });

/** The weight and reps that a session was evaluated against. */
export type Baseline = z.infer<typeof baselineSchema>;

const successReasonSchema = z.object({
  code: z.enum([
    'weightAdded',
    'repAdded',
    'effortGate',
    'highEffort',
    'loadSuggested',
    'weightLimit',
  ]),
  baseline: baselineSchema,
  /** The baseline is a weight that the lifter chose in place of the target. */
  isNewWeight: z.boolean(),
  setCount: z.int(),
  lowestReps: z.int(),
  highestRpe: z.number().nullable(),
});

/** The reason after a session in which every planned set reached its reps. */
export type SuccessReason = z.infer<typeof successReasonSchema>;

export const reasonSchema = z.discriminatedUnion('code', [
  z.object({ code: z.enum(['firstSession', 'startingWeight', 'repRangeChanged']) }),
  z.object({ code: z.literal('seededFromTopSet'), weight: weightSchema, reps: z.int() }),
  z.object({ code: z.literal('seededFromEstimate'), oneRepMax: weightSchema }),
  z.object({ code: z.literal('override'), date: localDateSchema }),
  z.object({ code: z.literal('comeback'), dayCount: z.int() }),
  z.object({ code: z.enum(['secondSessionBack', 'rampInProgress', 'rampCompleted']) }),
  z.object({ code: z.enum(['noWorkingSets', 'justToday', 'lightDay']), baseline: baselineSchema }),
  z.object({
    code: z.literal('failure'),
    baseline: baselineSchema,
    requiredReps: z.int(),
    failStreak: z.int(),
  }),
  z.object({ code: z.enum(['stallReset', 'stallRepReset']), baseline: baselineSchema }),
  z.object({
    code: z.literal('partial'),
    baseline: baselineSchema,
    isNewWeight: z.boolean(),
    setCount: z.int(),
    completedSetCount: z.int(),
  }),
  successReasonSchema,
]);

/** Why a target is what it is: a code with parameters, formatted on display. */
export type Reason = z.infer<typeof reasonSchema>;
