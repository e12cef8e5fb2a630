import { format } from 'date-fns/format';
import { memoize } from 'es-toolkit';
import { findNamedEquipment } from '../liftNames';
import type { NamedRow } from './rowReader';

const UTC_TIME_PATTERN = /^\d{4}-\d\d-\d\dT[\d:.]+Z$/;
const SPECIALTY_BAR_PATTERN = /\b(ez|hex|safety|trap)\b/i;

/** A spreadsheet can translate these flags, which then become unknown markers. */
const SET_TYPES_BY_FLAG = new Map([
  ['true', 'warmup'],
  ['1', 'warmup'],
  ['false', 'working'],
]);

function convertToLocalTime(cell?: string): string | undefined {
  const timestamp = cell && UTC_TIME_PATTERN.test(cell) ? Date.parse(cell) : NaN;
  return Number.isNaN(timestamp) ? cell : format(timestamp, 'yyyy-MM-dd HH:mm:ss');
}

function containsEquipment(cell = ''): boolean {
  return findNamedEquipment(cell) !== undefined || SPECIALTY_BAR_PATTERN.test(cell);
}

/**
 * Creates the function that converts a row of `FitNotesWorkouts.csv`, an iOS export, to the cells
 * of the other layouts. Its times are in UTC, and its equipment and warm-up flag are columns.
 */
export function createFitNotesRowConverter(): (row: NamedRow) => NamedRow {
  const readLocalTime = memoize(convertToLocalTime);
  const hasEquipment = memoize(containsEquipment);
  return row => {
    const { exercise, equipment } = row;
    const needsEquipment = exercise && hasEquipment(equipment) && !hasEquipment(exercise);
    return {
      ...row,
      date: readLocalTime(row.date),
      endDate: readLocalTime(row.endDate),
      exercise: needsEquipment ? `${exercise} (${equipment})` : exercise,
      category: row.category?.split(',')[0],
      setType: SET_TYPES_BY_FLAG.get(row.isWarmup?.toLowerCase() ?? '') ?? row.isWarmup,
    };
  };
}
