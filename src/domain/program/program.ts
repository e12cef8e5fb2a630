import { sortBy } from 'es-toolkit';
import { z } from 'zod';
import { localDateSchema, WEEKDAYS, weekdaySchema } from '../calendar/localDate';
import { idSchema, storedRecordSchema } from '../record/storedRecord';

const programDaySchema = z.object({
  id: idSchema,
  name: z.string(),
  weekday: weekdaySchema,
  exerciseIds: z.array(idSchema),
  /** Supersets as [A, B] exercise ids. A pair belongs to the day, because days share exercises. */
  pairs: z.array(z.tuple([idSchema, idSchema])),
});
export type ProgramDay = z.infer<typeof programDaySchema>;

export const programSchema = storedRecordSchema.extend({
  name: z.string(),
  source: z.enum(['manual', 'ai']),
  days: z.array(programDaySchema),
  active: z.boolean(),
  /** The first date on which the program schedules a workout. Activation resets it. */
  startsOn: localDateSchema,
});
export type Program = z.infer<typeof programSchema>;

/** Returns the active program. When sync leaves several active, the latest write wins. */
export function findActiveProgram(programs: readonly Program[]): Program | undefined {
  return programs
    .filter(program => program.active)
    .sort((a, b) => b.updatedAt - a.updatedAt || (a.id < b.id ? -1 : 1))[0];
}

/** Lists each exercise id of `program` once, in day order. */
export function listExerciseIds(program: Pick<Program, 'days'>): string[] {
  return [...new Set(program.days.flatMap(day => day.exerciseIds))];
}

/** Orders `days` from Monday to Sunday. */
export function sortByWeekday<T extends Pick<ProgramDay, 'weekday'>>(days: readonly T[]): T[] {
  return sortBy(days, [day => WEEKDAYS.indexOf(day.weekday)]);
}
