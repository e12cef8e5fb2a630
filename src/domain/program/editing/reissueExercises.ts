import { countDaysBetween, type LocalDate } from '../../calendar/localDate';
import { COMEBACK_DAY_COUNT } from '../../progression/constants';
import type { Unsaved } from '../../record/storedRecord';
import type { MovementHistoryEntry } from '../../statistics/movementHistory';
import type { Exercise } from '../exercise';
import { listExerciseIds } from '../program';
import type { ProgramRecords } from '../programOutline';
import { MAX_NAME_LENGTH } from '../programValidation';
import { replaceExerciseId } from './dayEdits';
import { updateProgram } from './programEdits';

export interface ReissueContext {
  /** The history of each of the program's movements by movement id, oldest first. */
  histories: ReadonlyMap<string, MovementHistoryEntry[]>;
  today: LocalDate;
  createId: () => string;
}

const COPY_SUFFIX = ' copy';

/**
 * Gives `exercises` new ids, so that their targets start from their movements' latest results.
 * A starting weight would take precedence over those, so it stays only where there is no history.
 */
function reissueExercises(
  records: ProgramRecords,
  exercises: Unsaved<Exercise>[],
  { histories, createId }: ReissueContext,
): ProgramRecords {
  let { days } = records.program;
  const reissuedExercises: Unsaved<Exercise>[] = [];
  for (const exercise of exercises) {
    const id = createId();
    const startingWeight = histories.get(exercise.movementId)?.length
      ? null
      : exercise.startingWeight;
    reissuedExercises.push({ ...exercise, id, startingWeight, override: null });
    days = days.map(day => replaceExerciseId(day, exercise.id, id));
  }
  const keptExercises = records.exercises.filter(exercise => !exercises.includes(exercise));
  return {
    program: { ...records.program, days },
    exercises: [...keptExercises, ...reissuedExercises],
  };
}

/** Builds an inactive copy that shares no day or exercise with the original. */
export function duplicateProgramRecords(
  records: ProgramRecords,
  context: ReissueContext,
): ProgramRecords {
  const copy = reissueExercises(records, records.exercises, context);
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

  function isOutdated({ id, movementId }: Unsaved<Exercise>): boolean {
    const history = context.histories.get(movementId) ?? [];
    const ownEntry = history.filter(entry => entry.exerciseIds.includes(id)).at(-1);
    const latestIds = history.at(-1)?.exerciseIds ?? [];
    if (!ownEntry || latestIds.some(latestId => programExerciseIds.includes(latestId))) {
      return false;
    }
    return (
      latestIds.length > 0 || countDaysBetween(ownEntry.date, context.today) >= COMEBACK_DAY_COUNT
    );
  }

  const refreshed = reissueExercises(records, records.exercises.filter(isOutdated), context);
  return updateProgram(refreshed, { active: true, startsOn: context.today });
}
