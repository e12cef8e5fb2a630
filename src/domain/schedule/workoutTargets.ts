import type { LocalDate } from '../calendar/localDate';
import type { Movement } from '../movement/movement';
import { groupDayExercises } from '../program/dayGroups';
import type { ProgramDay } from '../program/program';
import type { ExercisePlan } from '../progression/progression';
import { planDay, type TrainingContext } from '../session/plannedExercise';
import type { Session } from '../session/session';
import type { ExerciseResult } from '../statistics/trainingSummary';

/** An exercise of a planned or active workout, with its target. */
export interface WorkoutTarget {
  /** Unique within the workout. */
  id: string;
  /** Null in an active workout, whose targets were fixed when it started. */
  exerciseId: string | null;
  name: string;
  movement: Movement;
  plan: ExercisePlan;
  lastResult: ExerciseResult | null;
  supersetLetter: 'A' | 'B' | undefined;
}

const SUPERSET_LETTERS = ['A', 'B'] as const;

export function listDayTargets(
  context: TrainingContext,
  day: ProgramDay,
  date: LocalDate,
): WorkoutTarget[] {
  return groupDayExercises(day).flatMap(exerciseIds =>
    planDay(context, { exerciseIds }, date).map(({ exercise, ...planned }, index, group) => ({
      ...planned,
      id: exercise.id,
      exerciseId: exercise.id,
      name: planned.movement.name,
      supersetLetter: group.length > 1 ? SUPERSET_LETTERS[index] : undefined,
    })),
  );
}

/** Exercises that were added without a target are left out. */
export function listSessionTargets(
  { movements, summary }: TrainingContext,
  { exercises }: Session,
): WorkoutTarget[] {
  return exercises.flatMap(({ id, exerciseId, movementId, name, plan, pairId }, index) => {
    const movement = movements.get(movementId);
    if (!movement || !plan) {
      return [];
    }
    const isSecond = exercises.slice(0, index).some(earlier => earlier.id === pairId);
    return {
      id,
      exerciseId: null,
      name,
      movement,
      plan,
      lastResult: exerciseId ? (summary.exerciseResults[exerciseId] ?? null) : null,
      supersetLetter: pairId ? SUPERSET_LETTERS[Number(isSecond)] : undefined,
    };
  });
}
