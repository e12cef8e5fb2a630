import { sortBy } from 'es-toolkit';
import { z } from 'zod';
import { idSchema, timestampSchema } from '../record/storedRecord';
import { sessionSchema, setLogSchema } from '../session/session';
import type { ActiveWorkout } from '../workout/activeWorkout';
import { skipRest } from '../workout/timers';
import { sessionHeaderSchema } from './sessionHeader';

// Swift omits a nil property.
const setValuesSchema = z.object({
  weight: setLogSchema.shape.weight.default(null),
  reps: setLogSchema.shape.reps,
  seconds: setLogSchema.shape.seconds.default(null),
});

const jsonSchema = z.string().transform((text, context): unknown => {
  try {
    return JSON.parse(text);
  } catch {
    context.addIssue(`text must be JSON; received "${text}"`);
    return z.NEVER;
  }
});

const baseSchema = z.object({ id: idSchema, workoutId: idSchema, timestamp: timestampSchema });
const sessionEventSchema = baseSchema.extend({
  sessionHeader: jsonSchema.pipe(sessionHeaderSchema),
});
const restSchema = baseSchema.extend({ restStartedAt: timestampSchema });

const companionEventSchema = z.discriminatedUnion('type', [
  sessionEventSchema.extend({
    type: z.literal('log'),
    setId: idSchema,
    values: setValuesSchema,
    sessionExercise: jsonSchema.pipe(sessionSchema.shape.exercises.element),
  }),
  sessionEventSchema.extend({ type: z.literal('undo'), setId: idSchema }),
  restSchema.extend({ type: z.literal('extendRest'), restEndsAt: timestampSchema }),
  restSchema.extend({ type: z.literal('skipRest') }),
  sessionEventSchema.extend({ type: z.literal('finish') }),
]);

/** An action on the watch or in the Live Activity. */
export type CompanionEvent = z.infer<typeof companionEventSchema>;
type RestEvent = Extract<CompanionEvent, { restStartedAt: number }>;
export type SessionEvent = Exclude<CompanionEvent, RestEvent>;

/** Parses the inbox, oldest first. An unreadable event is left out, so it stays unacknowledged. */
export function parseCompanionEvents(inboxJson: string): CompanionEvent[] {
  const items: unknown[] = JSON.parse(inboxJson);
  const events = items.flatMap(item => companionEventSchema.safeParse(item).data ?? []);
  return sortBy(events, ['timestamp']);
}

/** An extension holds an absolute end time, so repeated and reordered events give one result. */
export function applyRestEvent(workout: ActiveWorkout, event: RestEvent): ActiveWorkout {
  const { rest } = workout;
  if (rest?.startedAt !== event.restStartedAt) {
    return workout;
  }
  if (event.type === 'skipRest') {
    return skipRest(workout);
  }
  const endsAt = event.restEndsAt;
  return endsAt > rest.endsAt ? { ...workout, rest: { ...rest, endsAt } } : workout;
}

/** Returns whether `event` logs a set that a later one of `events` undoes. */
export function isUndoneLog(event: CompanionEvent, events: CompanionEvent[]): boolean {
  return (
    event.type === 'log' &&
    events.some(
      other =>
        other.type === 'undo' &&
        other.workoutId === event.workoutId &&
        other.setId === event.setId &&
        other.timestamp > event.timestamp,
    )
  );
}
