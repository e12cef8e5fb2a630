import type { Program } from '../program/program';
import { MAX_NAME_LENGTH } from '../program/programValidation';
import type { Unsaved } from '../record/storedRecord';
import { matchDays } from './plannedDays';

/** Gives `name` the next version if it is that of the current program: `Push Pull v2`. */
export function getDistinctName(name: string, currentName: string | undefined): string {
  if (name !== currentName) {
    return name;
  }
  const [, stem = name, version = '1'] = /^(.*) v(\d{1,6})$/.exec(name) ?? [];
  const suffix = ` v${Number(version) + 1}`;
  return stem.slice(0, MAX_NAME_LENGTH - suffix.length) + suffix;
}

/**
 * Moves the day ids of `current` to `drafted`, so that a workout which is done, skipped or in
 * progress still counts. The start date moves too, unless a new weekday would then look missed.
 */
export function transferSchedule(
  drafted: Unsaved<Program>,
  current: Program,
  createId: () => string,
): Record<'adjusted' | 'replaced', Unsaved<Program>> {
  const matches = matchDays(drafted.days, current.days);
  const hasSameWeekdays = drafted.days.every(day => matches.get(day)?.weekday === day.weekday);
  return {
    adjusted: {
      ...drafted,
      days: drafted.days.map(day => ({ ...day, id: matches.get(day)?.id ?? day.id })),
      startsOn: hasSameWeekdays ? current.startsOn : drafted.startsOn,
    },
    replaced: { ...current, days: current.days.map(day => ({ ...day, id: createId() })) },
  };
}
