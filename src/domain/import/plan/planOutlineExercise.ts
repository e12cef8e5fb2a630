import type { LocalDate } from '../../calendar/localDate';
import type { OutlineExercise } from '../../program/programOutline';
import type { ExercisePlan } from '../../progression/progression';
import { planExercise, type TrainingContext } from '../../session/plannedExercise';

/** Returns the target that `exercise` will start with on `date` once its program is saved. */
export function planOutlineExercise(
  context: TrainingContext,
  exercise: OutlineExercise,
  date: LocalDate,
): ExercisePlan | undefined {
  return planExercise(context, { ...exercise, id: '', updatedAt: 0, override: null }, date)?.plan;
}
