import { countDaysBetween, type LocalDate } from '../../calendar/localDate';
import { COMEBACK_DAY_COUNT } from '../../progression/constants';
import type { Unsaved } from '../../record/storedRecord';
import type { MovementHistoryEntry } from '../../statistics/movementHistory';
import type { Exercise } from '../exercise';
import { listExerciseIds } from '../program';
import type { ProgramRecords } from '../programOutline';
import { MAX_NAME_LENGTH } from '../programValidation';
import { replaceProgramExercise, updateProgram } from './programEdits';

export interface ReissueContext {
  /** The history of each of the program's movements by movement id, oldest first. */
  histories: ReadonlyMap<string, MovementHistoryEntry[]>;
  today: LocalDate;
  createId: () => string;
}

const COPY_SUFFIX = ' copy';

function findLatestEntry(
  { id, movementId }: Unsaved<Exercise>,
  { histories }: ReissueContext,
): MovementHistoryEntry | undefined {
  return histories
    .get(movementId)
    ?.filter(entry => entry.exerciseIds.includes(id))
    .at(-1);
}

/**
 * Replaces `exerciseIds` with copies, whose targets start from their movements' latest results.
 * A starting weight would take precedence over those, so only an untrained exercise keeps it.
 */
export function reissueExercises(
  records: ProgramRecords,
  exerciseIds: readonly string[],
  context: ReissueContext,
): ProgramRecords {
  return records.exercises
    .filter(({ id }) => exerciseIds.includes(id))
    .reduce(
      (edited, exercise) =>
        replaceProgramExercise(edited, exercise.id, {
          ...exercise,
          id: context.createId(),
          startingWeight: findLatestEntry(exercise, context) ? null : exercise.startingWeight,
          override: null,
        }),
      records,
    );
}

/** Builds an inactive copy that shares no day or exercise with the original. */
export function duplicateProgramRecords(
  records: ProgramRecords,
  context: ReissueContext,
): ProgramRecords {
  const copy = reissueExercises(records, listExerciseIds(records.program), context);
  const { name, days } = copy.program;
  return updateProgram(copy, {
    id: context.createId(),
    name: name.slice(0, MAX_NAME_LENGTH - COPY_SUFFIX.length) + COPY_SUFFIX,
    days: days.map(day => ({ ...day, id: context.createId() })),
    active: false,
  });
}

/**
 * Activates a program from today. An exercise keeps its progression state unless its movement has
 * since been progressed by another program, or trained without a plan so that a comeback is wrong.
 */
export function activateProgramRecords(
  records: ProgramRecords,
  context: ReissueContext,
): ProgramRecords {
  const programExerciseIds = listExerciseIds(records.program);

  function isOutdated(exercise: Unsaved<Exercise>): boolean {
    const ownEntry = findLatestEntry(exercise, context);
    const latestIds = context.histories.get(exercise.movementId)?.at(-1)?.exerciseIds ?? [];
    if (!ownEntry || latestIds.some(latestId => programExerciseIds.includes(latestId))) {
      return false;
    }
    return (
      latestIds.length > 0 || countDaysBetween(ownEntry.date, context.today) >= COMEBACK_DAY_COUNT
    );
  }

  const outdatedIds = records.exercises.filter(isOutdated).map(({ id }) => id);
  const refreshed = reissueExercises(records, outdatedIds, context);
  return updateProgram(refreshed, { active: true, startsOn: context.today });
}
