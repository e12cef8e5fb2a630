import { compact, difference, isEqual, sortBy, zip } from 'es-toolkit';
import { formatCount } from '../../utils/formatNumber';
import { formatWeekday } from '../calendar/formatDate';
import { WEEKDAYS } from '../calendar/localDate';
import { formatRepRange } from '../progression/presentation/formatTarget';
import type { PlannedExercise } from '../session/plannedExercise';
import { matchDays, matchItems, type PlannedDay } from './plannedDays';

export type ChangeKind = 'added' | 'removed' | 'changed' | 'unchanged';

interface Change {
  kind: ChangeKind;
  /** What changed, for the lifter: `3 sets → 4 sets`. */
  notes: string[];
}

export interface ExerciseChange extends Change {
  planned: PlannedExercise;
}

export interface DayChange extends Change {
  day: PlannedDay;
  exercises: ExerciseChange[];
}

/** Gives `day` the change `kind`, and lists its exercises without marks of their own. */
export function createDayChange(day: PlannedDay, kind: ChangeKind): DayChange {
  const exercises = day.exercises.map((planned): ExerciseChange => ({
    planned,
    kind: 'unchanged',
    notes: [],
  }));
  return { day, kind, notes: [], exercises };
}

function describeSettings({ exercise, plan }: PlannedExercise, day: PlannedDay): string[] {
  const { prescription } = plan;
  const partnerId = day.pairs
    .find(pair => pair.includes(exercise.id))
    ?.find(id => id !== exercise.id);
  const partner = day.exercises.find(planned => planned.exercise.id === partnerId);
  return [
    formatCount(prescription.setCount, 'set'),
    formatRepRange(prescription),
    `${exercise.restSec} s rest`,
    `+${prescription.increment} ${prescription.unit} steps`,
    partner ? `paired with ${partner.movement.name}` : 'unpaired',
  ];
}

function compareDay(day: PlannedDay, currentDay: PlannedDay): DayChange {
  const matches = matchItems(day.exercises, currentDay.exercises, [
    (a, b) => a.exercise.id === b.exercise.id,
    (a, b) => a.movement.id === b.movement.id,
  ]);
  const exercises = day.exercises.map((planned): ExerciseChange => {
    const current = matches.get(planned);
    if (!current) {
      return { planned, kind: 'added', notes: [] };
    }
    const notes = zip(describeSettings(current, currentDay), describeSettings(planned, day))
      .filter(([before, after]) => before !== after)
      .map(values => values.join(' → '));
    return { planned, kind: notes.length > 0 ? 'changed' : 'unchanged', notes };
  });
  const kept = day.exercises.flatMap(planned => matches.get(planned) ?? []);
  const removed = difference(currentDay.exercises, kept);
  removed.forEach(planned => exercises.push({ planned, kind: 'removed', notes: [] }));

  const notes = compact([
    day.weekday !== currentDay.weekday &&
      `Moved from ${formatWeekday(currentDay.weekday, 'weekday')}`,
    day.name !== currentDay.name && `Was ${currentDay.name}`,
    !isEqual(kept, difference(currentDay.exercises, removed)) && 'New order',
  ]);
  const isChanged = notes.length > 0 || exercises.some(({ kind }) => kind !== 'unchanged');
  return { day, kind: isChanged ? 'changed' : 'unchanged', notes, exercises };
}

/** Describes `draftDays` as changes to `currentDays`, from Monday. */
export function comparePlans(draftDays: PlannedDay[], currentDays: PlannedDay[]): DayChange[] {
  const matches = matchDays(draftDays, currentDays);
  const changes = draftDays.map(day => {
    const currentDay = matches.get(day);
    return currentDay ? compareDay(day, currentDay) : createDayChange(day, 'added');
  });
  const removals = difference(currentDays, [...matches.values()]).map(day =>
    createDayChange(day, 'removed'),
  );
  return sortBy([...changes, ...removals], [({ day }) => WEEKDAYS.indexOf(day.weekday)]);
}
