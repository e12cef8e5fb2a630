import { sortByWeekday, type ProgramDay } from '../program/program';

/** Lists the days that have an exercise, Monday first. */
export function listTrainingDays(days: readonly ProgramDay[]): ProgramDay[] {
  return sortByWeekday(days.filter(day => day.exerciseIds.length > 0));
}
