import { lightFormat } from 'date-fns/lightFormat';
import { z } from 'zod';

export const timeOfDaySchema = z.iso.time({ precision: -1 });

/** A local time as `HH:mm`. String order is time order. */
export type TimeOfDay = string;

export function toTimeOfDay(timestamp: number): TimeOfDay {
  return lightFormat(timestamp, 'HH:mm');
}
