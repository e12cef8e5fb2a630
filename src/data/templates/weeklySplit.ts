import { compact, sortBy, zip } from 'es-toolkit';
import { WEEKDAYS, type Weekday } from '../../domain/calendar/localDate';
import type { WorkoutType } from './workoutLayouts';

export interface SplitDay {
  weekday: Weekday;
  type: WorkoutType;
}

/** The workouts for 1 to 7 consecutive gym days. No muscle is trained on two days in a row. */
const SEQUENCES: WorkoutType[][] = [
  ['fullBody'],
  ['upper', 'lower'],
  ['push', 'pull', 'lower'],
  ['upper', 'lower', 'upper', 'lower'],
  ['upper', 'lower', 'push', 'pull', 'lower'],
  ['push', 'pull', 'lower', 'push', 'pull', 'lower'],
  ['push', 'pull', 'lower', 'core', 'push', 'pull', 'lower'],
];

/** Splits `gymDays` into runs of consecutive days. A run continues from Sunday to Monday. */
function listRuns(gymDays: readonly Weekday[]): Weekday[][] {
  const startIndex = WEEKDAYS.findIndex(weekday => !gymDays.includes(weekday)) + 1;
  const runs: Weekday[][] = [[]];
  for (const weekday of [...WEEKDAYS.slice(startIndex), ...WEEKDAYS.slice(0, startIndex)]) {
    if (gymDays.includes(weekday)) {
      runs.at(-1)?.push(weekday);
    } else {
      runs.push([]);
    }
  }
  return runs;
}

/** Assigns a workout type to each of `gymDays`, Monday first. */
export function buildWeeklySplit(gymDays: readonly Weekday[]): SplitDay[] {
  const days = listRuns(gymDays)
    .flatMap(run => zip(run, SEQUENCES[run.length - 1] ?? []))
    .map(([weekday, type]) => ({ weekday, type }));
  return sortBy(days, [day => WEEKDAYS.indexOf(day.weekday)]);
}

export function hasType(split: SplitDay[], type: WorkoutType): boolean {
  return split.some(day => day.type === type);
}

export function getSplitName(split: SplitDay[]): string {
  const names = [
    hasType(split, 'push') && 'Push / Pull / Legs',
    hasType(split, 'upper') && (hasType(split, 'push') ? 'Upper' : 'Upper / Lower'),
    hasType(split, 'fullBody') && 'Full Body',
  ];
  return compact(names).join(' + ');
}

export function getWorkoutName(type: WorkoutType, split: SplitDay[]): string {
  const names: Record<WorkoutType, string> = {
    fullBody: 'Full Body',
    upper: 'Upper',
    lower: hasType(split, 'push') ? 'Legs' : 'Lower',
    push: 'Push',
    pull: 'Pull',
    core: 'Core and Recovery',
  };
  return names[type];
}
