import { millisecondsInMinute, minutesInDay } from 'date-fns/constants';
import { z } from 'zod';
import { formatNumber } from '../../utils/formatNumber';
import { localDateSchema, toLocalDate, toTimestamp, type LocalDate } from '../calendar/localDate';
import { timeOfDaySchema, toTimeOfDay, type TimeOfDay } from '../calendar/timeOfDay';
import { listSurroundingDates } from '../schedule/plannedWorkouts';
import type { Session } from '../session/session';

const MAX_NAME_LENGTH = 60;
const MAX_NOTE_LENGTH = 1000;
export const MIN_DATE = '1970-01-01';

/** The fields of the details form. */
interface SessionDetails {
  name: string;
  date: LocalDate;
  startTime: TimeOfDay;
  /** Empty when the duration is unknown. */
  minutes: string;
  note: string;
}

/** Creates the schema of a form's date. A `storedDate` from a time zone further east can be tomorrow. */
export function createPastDateSchema(
  today: LocalDate,
  storedDate?: LocalDate,
): z.ZodType<LocalDate, LocalDate> {
  return localDateSchema
    .refine(date => date <= today || date === storedDate, 'Pick today or an earlier date.')
    .refine(date => date >= MIN_DATE, 'Check the year.');
}

/** Creates the schema of a note field. An imported `storedNote` may already exceed the limit. */
export function createNoteSchema(storedNote: string): z.ZodType<string, string> {
  const message = `Use at most ${formatNumber(MAX_NOTE_LENGTH)} characters.`;
  return z.string().trim().max(Math.max(MAX_NOTE_LENGTH, storedNote.length), message);
}

export function getSessionDetails({
  name,
  date,
  startedAt,
  endedAt,
  note,
}: Session): SessionDetails {
  const minutes =
    endedAt === null ? '' : String(Math.round((endedAt - startedAt) / millisecondsInMinute));
  return { name, date, startTime: toTimeOfDay(startedAt), minutes, note };
}

/** Creates the form's schema. It accepts the values that `session` already has. */
export function createSessionDetailsSchema(
  session: Session,
  now: number,
): z.ZodType<SessionDetails, SessionDetails> {
  const stored = getSessionDetails(session);
  const today = toLocalDate(now);
  const fieldsSchema = z.object({
    name: z
      .string()
      .trim()
      .min(1, 'Enter a name.')
      .max(
        Math.max(MAX_NAME_LENGTH, stored.name.length),
        `Use at most ${MAX_NAME_LENGTH} characters.`,
      ),
    date: createPastDateSchema(today, stored.date),
    startTime: timeOfDaySchema,
    minutes: z
      .string()
      .trim()
      .refine(
        text =>
          text === stored.minutes || (/^([1-9]\d*)?$/.test(text) && Number(text) <= minutesInDay),
        `Enter 1 to ${formatNumber(minutesInDay)} minutes, or leave it empty.`,
      ),
    note: createNoteSchema(stored.note),
  });
  // A start later today would rank above the next workout, and so decide the targets after it.
  return fieldsSchema.refine(
    ({ date, startTime }) => {
      const isUnchanged = date === stored.date && startTime === stored.startTime;
      return isUnchanged || date !== today || startTime <= toTimeOfDay(now);
    },
    { path: ['startTime'], message: 'Pick a start time that has already passed.' },
  );
}

/** Applies `changes`. Timestamps change only with their fields, so a new time zone moves nothing. */
export function applySessionDetails(session: Session, changes: Partial<SessionDetails>): Session {
  const stored = getSessionDetails(session);
  const { name, date, startTime, minutes, note } = { ...stored, ...changes };
  const isSameDate = date === stored.date;
  const startedAt =
    isSameDate && startTime === stored.startTime ? session.startedAt : toTimestamp(date, startTime);
  const durationMs =
    minutes === stored.minutes && session.endedAt !== null
      ? session.endedAt - session.startedAt
      : Number(minutes) * millisecondsInMinute;
  // A workout that moved to another week no longer fulfils its planned date.
  const isStillScheduled =
    isSameDate || listSurroundingDates(date).includes(session.scheduledFor ?? '');
  return {
    ...session,
    name,
    date,
    note,
    startedAt,
    endedAt: minutes === '' ? null : startedAt + durationMs,
    scheduledFor: isStillScheduled ? session.scheduledFor : null,
  };
}
