import type { LocalDate } from '../calendar/localDate';
import type { Movement } from '../movement/movement';
import type { Preferences } from '../preferences/preferences';
import type { Exercise } from '../program/exercise';
import type { ProgramDay } from '../program/program';
import type { ExercisePlan } from '../progression/progression';
import { resolveExercisePlan } from '../progression/resolveExercisePlan';
import type { ExerciseResult, TrainingSummary } from '../statistics/trainingSummary';

/** Everything that the active program's targets depend on. */
export interface TrainingContext {
  preferences: Preferences;
  exercises: ReadonlyMap<string, Exercise>;
  movements: ReadonlyMap<string, Movement>;
  summary: Pick<TrainingSummary, 'exerciseResults' | 'movements'>;
}

/** An exercise with its target for a date. */
export interface PlannedExercise {
  exercise: Exercise;
  movement: Movement;
  plan: ExercisePlan;
  lastResult: ExerciseResult | null;
}

/** Returns null when the movement is missing, as it can be between two pages of a sync. */
export function planExercise(
  { preferences, movements, summary }: TrainingContext,
  exercise: Exercise,
  date: LocalDate,
): PlannedExercise | null {
  const movement = movements.get(exercise.movementId);
  if (!movement) {
    return null;
  }
  const lastResult = summary.exerciseResults[exercise.id] ?? null;
  const plan = resolveExercisePlan({
    exercise,
    movement,
    preferences,
    result: lastResult,
    movementSummary: summary.movements[movement.id],
    date,
  });
  return { exercise, movement, plan, lastResult };
}

/** Lists the exercises of `day` with their targets for `date`. */
export function planDay(
  context: TrainingContext,
  day: Pick<ProgramDay, 'exerciseIds'>,
  date: LocalDate,
): PlannedExercise[] {
  return day.exerciseIds
    .flatMap(exerciseId => context.exercises.get(exerciseId) ?? [])
    .flatMap(exercise => planExercise(context, exercise, date) ?? []);
}
