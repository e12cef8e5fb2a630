import type { LocalDate } from '../calendar/localDate';
import { sortByWeekday, type Program, type ProgramDay } from '../program/program';
import { planDay, type PlannedExercise, type TrainingContext } from '../session/plannedExercise';

export interface PlannedDay extends ProgramDay {
  exercises: PlannedExercise[];
}

/** Lists the days of `program` from Monday, with their targets for `date`. */
export function listPlannedDays(
  context: TrainingContext,
  program: Pick<Program, 'days'> | undefined,
  date: LocalDate,
): PlannedDay[] {
  return sortByWeekday(program?.days ?? []).map(day => ({
    ...day,
    exercises: planDay(context, day, date),
  }));
}

/** Matches `items` to `candidates` one to one. An earlier predicate takes precedence. */
export function matchItems<Item, Candidate>(
  items: readonly Item[],
  candidates: readonly Candidate[],
  predicates: Array<(item: Item, candidate: Candidate) => boolean>,
): Map<Item, Candidate> {
  const matches = new Map<Item, Candidate>();
  const unmatchedCandidates = new Set(candidates);
  for (const isMatch of predicates) {
    for (const item of items.filter(value => !matches.has(value))) {
      const match = [...unmatchedCandidates].find(candidate => isMatch(item, candidate));
      if (match) {
        matches.set(item, match);
        unmatchedCandidates.delete(match);
      }
    }
  }
  return matches;
}

/** Maps each draft day to the current day that it continues, even when moved or renamed. */
export function matchDays<Day extends ProgramDay, CurrentDay extends ProgramDay>(
  draftDays: readonly Day[],
  currentDays: readonly CurrentDay[],
): Map<Day, CurrentDay> {
  return matchItems(draftDays, currentDays, [
    (a, b) => a.name === b.name && a.weekday === b.weekday,
    (a, b) => a.name === b.name,
    (a, b) => a.weekday === b.weekday,
  ]);
}
