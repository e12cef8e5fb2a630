import { meanBy } from 'es-toolkit';
import type { LocalDate } from '../calendar/localDate';
import type { MovementLibrary } from '../movement/movementLibrary';
import { getTrainedMuscles, type TrainedMuscles } from '../movement/trainedMuscles';
import { estimateDayMinutes } from '../program/estimateDayMinutes';
import { listExerciseIds, type ProgramDay } from '../program/program';
import type { ProgramRecords } from '../program/programOutline';
import { findNextWorkout, type PlannedWorkout, type Schedule } from '../schedule/plannedWorkouts';
import { listTrainingDays } from '../schedule/trainingDays';

export interface PlanOverview {
  name: string;
  days: ProgramDay[];
  muscles: TrainedMuscles;
  averageMinutes: number;
  nextWorkout: PlannedWorkout;
}

const ROUNDING_MINUTES = 5;

/** Returns null when no day of the program has an exercise. */
export function buildPlanOverview(
  { program, exercises }: ProgramRecords,
  sessions: Schedule['sessions'],
  library: MovementLibrary,
  today: LocalDate,
): PlanOverview | null {
  const nextWorkout = findNextWorkout({ program, sessions }, today);
  if (!nextWorkout) {
    return null;
  }
  const days = listTrainingDays(program.days);
  const exerciseIds = listExerciseIds(program);
  const movements = exercises
    .filter(exercise => exerciseIds.includes(exercise.id))
    .flatMap(exercise => library.get(exercise.movementId) ?? []);
  const minutes = meanBy(days, day => estimateDayMinutes(day, exercises, library));
  return {
    name: program.name,
    days,
    muscles: getTrainedMuscles(movements),
    averageMinutes: Math.round(minutes / ROUNDING_MINUTES) * ROUNDING_MINUTES,
    nextWorkout,
  };
}
