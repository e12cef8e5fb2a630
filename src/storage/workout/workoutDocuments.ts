import { z } from 'zod';
import type { LocalMonth } from '../../domain/calendar/localDate';
import { sessionSchema } from '../../domain/session/session';
import { activeWorkoutSchema } from '../../domain/workout/activeWorkout';
import { defineDocument, type StoredDocument } from '../database/document';

export const activeSessionDocument = defineDocument(
  'activeSession',
  activeWorkoutSchema.nullable(),
  null,
);

export const ENDED_WORKOUTS_GROUP = 'endedWorkouts';

export const endedWorkoutSchema = sessionSchema
  .pick({ id: true, date: true, programDayId: true, startedAt: true, endedAt: true })
  .extend({ setTimestamps: activeWorkoutSchema.shape.setTimestamps });

/**
 * The ids and times of a finished or discarded workout, which distinguish a new set event from a
 * repeated or outdated one. It remains when the session is deleted.
 */
export type EndedWorkout = z.infer<typeof endedWorkoutSchema>;

export function getEndedWorkoutsDocument(month: LocalMonth): StoredDocument<EndedWorkout[]> {
  return defineDocument(`${ENDED_WORKOUTS_GROUP}:${month}`, z.array(endedWorkoutSchema), []);
}
