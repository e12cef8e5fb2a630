import { z } from 'zod';
import type { LocalDate } from '../../src/domain/calendar/localDate';
import { UsageError } from '../UsageError';

export const dateSchema = z.iso.date('Expected a date as YYYY-MM-DD');

export const dateRangeSchema = z.strictObject({
  from: dateSchema.optional().describe('First date to include, as YYYY-MM-DD'),
  to: dateSchema.optional().describe('Last date to include, as YYYY-MM-DD'),
});

export const pageSchema = z.strictObject({
  limit: z
    .int('Expected an integer of at least 1')
    .min(1)
    .optional()
    .describe('Maximum number of results'),
  offset: z
    .int('Expected an integer of at least 0')
    .min(0)
    .optional()
    .describe('Number of results to skip'),
});

export const listSchema = dateRangeSchema.extend(pageSchema.shape);

export function filterByDate<T extends { date: LocalDate }>(
  items: T[],
  { from, to }: z.infer<typeof dateRangeSchema>,
): T[] {
  if (from && to && from > to) {
    throw new UsageError(`from must not be after to; received from ${from} and to ${to}`);
  }
  return items.filter(({ date }) => date >= (from ?? date) && date <= (to ?? date));
}

export function selectPage<T>(
  items: T[],
  { limit = Infinity, offset = 0 }: z.infer<typeof pageSchema>,
): T[] {
  return items.slice(offset, offset + limit);
}
