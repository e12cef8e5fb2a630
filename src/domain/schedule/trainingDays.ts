import { sortBy } from 'es-toolkit';
import { WEEKDAYS } from '../calendar/localDate';
import type { ProgramDay } from '../program/program';

export function sortByWeekday(days: readonly ProgramDay[]): ProgramDay[] {
  return sortBy(days, [day => WEEKDAYS.indexOf(day.weekday)]);
}

/** Lists the days that have an exercise, Monday first. */
export function listTrainingDays(days: readonly ProgramDay[]): ProgramDay[] {
  return sortByWeekday(days.filter(day => day.exerciseIds.length > 0));
}
