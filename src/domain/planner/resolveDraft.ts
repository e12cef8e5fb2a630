import { uniqBy } from 'es-toolkit';
import type { LocalDate } from '../calendar/localDate';
import type { MovementRecord } from '../movement/movement';
import type { Exercise } from '../program/exercise';
import { listExerciseIds, type Program, type ProgramDay } from '../program/program';
import { buildProgramRecords, type ProgramRecords } from '../program/programOutline';
import type { Unsaved } from '../record/storedRecord';
import type { PlannedExercise, TrainingContext } from '../session/plannedExercise';
import type { WeightUnit } from '../weight/weight';
import { getDistinctName } from './adjustedProgram';
import { buildDraftOutline } from './buildDraftOutline';
import { getCarriedWeight, isUnchanged } from './carryOver';
import type { PlanDraft } from './planDraft';
import { listPlannedDays, matchDays, matchItems } from './plannedDays';

/** The lifter's training as it stands on `today`. */
export interface TrainingState {
  context: TrainingContext;
  activeProgram: Program | undefined;
  today: LocalDate;
}

/** The records that accepting a draft saves. `exercises` omits those kept from the active program. */
interface ResolvedDraft extends ProgramRecords {
  newMovements: Unsaved<MovementRecord>[];
  /** The training context once the records are saved. */
  context: TrainingContext;
}

/** Replaces each drafted exercise of `day` with the first of `candidates` that it leaves unchanged. */
function keepUnchangedExercises(
  day: ProgramDay,
  drafted: Unsaved<Exercise>[],
  candidates: PlannedExercise[],
  units: WeightUnit,
): ProgramDay {
  const matches = matchItems(
    drafted.filter(({ id }) => day.exerciseIds.includes(id)),
    uniqBy(candidates, ({ exercise }) => exercise.id),
    [(exercise, candidate) => isUnchanged(exercise, candidate, units)],
  );
  const keptIds = new Map([...matches].map(([{ id }, { exercise }]) => [id, exercise.id]));
  const getId = (id: string): string => keptIds.get(id) ?? id;
  return {
    ...day,
    exerciseIds: day.exerciseIds.map(getId),
    pairs: day.pairs.map(([a, b]) => [getId(a), getId(b)]),
  };
}

/**
 * Converts `draft` to records, or returns null when it breaks a plan rule. An unchanged exercise
 * keeps its id, and with it its target, reason and fail streak.
 */
export function resolveDraft(
  draft: PlanDraft,
  { context, activeProgram, today }: TrainingState,
  createId: () => string,
): ResolvedDraft | null {
  const currentDays = listPlannedDays(context, activeProgram, today);
  const currentExercises = currentDays.flatMap(day => day.exercises);
  const plannedMovements = currentExercises.map(({ movement }) => movement);
  const draftOutline = buildDraftOutline(draft, context, plannedMovements, createId);
  if (!draftOutline) {
    return null;
  }
  const { outline, newMovements, library } = draftOutline;
  const outlineDays = outline.days.map(day => ({
    ...day,
    exercises: day.exercises.map(exercise => ({
      ...exercise,
      startingWeight: getCarriedWeight(exercise, currentExercises, context, today),
    })),
  }));
  const records = buildProgramRecords(
    { name: getDistinctName(outline.name, activeProgram?.name), days: outlineDays },
    { createId, source: 'ai', active: true, startsOn: today },
  );

  const dayMatches = matchDays(records.program.days, currentDays);
  const days = records.program.days.map(day => {
    const candidates = [...(dayMatches.get(day)?.exercises ?? []), ...currentExercises];
    return keepUnchangedExercises(day, records.exercises, candidates, context.preferences.units);
  });
  const exerciseIds = listExerciseIds({ days });
  const exercises = records.exercises.filter(({ id }) => exerciseIds.includes(id));
  const exercisesById = new Map(context.exercises);
  exercises.forEach(exercise => exercisesById.set(exercise.id, { ...exercise, updatedAt: 0 }));
  return {
    program: { ...records.program, days },
    exercises,
    newMovements,
    context: { ...context, exercises: exercisesById, movements: library },
  };
}
