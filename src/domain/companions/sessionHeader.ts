import { z } from 'zod';
import { idSchema } from '../record/storedRecord';
import { createEmptySession } from '../session/createSession';
import { sessionSchema, type Session } from '../session/session';

export const sessionHeaderSchema = sessionSchema
  .pick({ name: true, date: true, programDayId: true, scheduledFor: true })
  .extend({ exerciseIds: z.array(idSchema) });

/** A session as the watch saw it, with the `id` of each exercise in order. */
export type SessionHeader = z.infer<typeof sessionHeaderSchema>;

export function getSessionHeader(session: Session): SessionHeader {
  const { name, date, programDayId, scheduledFor, exercises } = session;
  return { name, date, programDayId, scheduledFor, exerciseIds: exercises.map(({ id }) => id) };
}

/** Creates an active session without exercises. The header's date holds in any time zone. */
export function createSessionFromHeader(
  { name, date, programDayId, scheduledFor }: SessionHeader,
  id: string,
  startedAt: number,
): Session {
  return { ...createEmptySession(id, name, startedAt), date, programDayId, scheduledFor };
}
