import { pick } from 'es-toolkit';
import type { LocalDate } from '../calendar/localDate';
import type { Movement } from '../movement/movement';
import { createExercise } from '../program/editing/createExercise';
import { getProgressionAdvice } from '../progression/advice';
import { MIN_SUGGESTED_RANGE_WIDTH } from '../progression/constants';
import { isSameRepRange } from '../progression/prescription';
import type { RepRange } from '../progression/progression';
import { resolveExercisePlan } from '../progression/resolveExercisePlan';
import { createSessionExercise } from '../session/createSession';
import type { TrainingContext } from '../session/plannedExercise';
import type { SessionExercise } from '../session/session';
import { isMainSet } from '../session/setInput';
import type { ExerciseResult } from '../statistics/trainingSummary';

interface UnplannedExerciseOptions {
  date: LocalDate;
  /** The movement as it was last performed. */
  lastResult: ExerciseResult | null;
  /** The exercise whose remaining sets, rep range and rest this one takes over. */
  replacedExercise: SessionExercise | undefined;
  createId(): string;
}

/**
 * Returns whether progression continues from `result`. A plan entry keeps its own state, and a
 * result that the engine did not follow is dropped because the Summary cannot offer to follow it.
 */
function isContinuable({ exercise }: ExerciseResult): boolean {
  return exercise.exerciseId === null && exercise.plan !== null && !getProgressionAdvice(exercise);
}

/** Returns `range` if it contains `reps`, and otherwise a range that starts at `reps`. */
function fitRepRange(range: RepRange, reps: number | undefined): RepRange {
  return reps === undefined || (reps >= range.repMin && reps <= range.repMax)
    ? range
    : { repMin: reps, repMax: reps + MIN_SUGGESTED_RANGE_WIDTH };
}

/** Creates an exercise that progresses no plan entry. Its target follows the movement's history. */
export function createUnplannedExercise(
  { preferences, summary }: TrainingContext,
  movement: Movement,
  { date, lastResult, replacedExercise, createId }: UnplannedExerciseOptions,
): SessionExercise {
  const defaults = createExercise(createId(), movement, preferences);
  const movementSummary = summary.movements[movement.id];
  const [replacedRange, lastRange] = [replacedExercise, lastResult?.exercise].map(source =>
    source?.loadType === movement.loadType ? source.plan?.prescription : undefined,
  );
  const isRangeKept = !replacedRange || (lastRange && isSameRepRange(replacedRange, lastRange));
  const result = lastResult && isRangeKept && isContinuable(lastResult) ? lastResult : null;
  const topReps = result ? undefined : movementSummary?.recentEntries.at(-1)?.topReps;
  const repRange = replacedRange ?? fitRepRange(lastRange ?? defaults, topReps);
  const remainingSets = replacedExercise?.sets.filter(set => isMainSet(set) && !set.done);
  const lastSets = lastResult?.exercise.sets.filter(isMainSet);
  const exercise = {
    ...defaults,
    ...pick(repRange, ['repMin', 'repMax']),
    setCount: remainingSets?.length || lastSets?.length || defaults.setCount,
    restSec: (replacedExercise ?? result?.exercise ?? defaults).restSec,
  };
  const plan = resolveExercisePlan({
    exercise,
    movement,
    preferences,
    result,
    movementSummary,
    date,
  });
  return { ...createSessionExercise({ exercise, movement, plan }, createId), exerciseId: null };
}
