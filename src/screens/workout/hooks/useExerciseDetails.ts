import { skipToken } from '@reduxjs/toolkit/query/react';
import type { Movement } from '../../../domain/movement/movement';
import type { SessionExercise } from '../../../domain/session/session';
import type { ExerciseResult } from '../../../domain/statistics/trainingSummary';
import type { Barbell } from '../../../domain/weight/plates';
import type { WeightUnit } from '../../../domain/weight/weight';
import { useAppSelector } from '../../../hooks/storeHooks';
import { selectTrainingSummary } from '../../../store/log/logSelectors';
import { useGetLastMovementResultQuery } from '../../../store/workout/lastResultApi';
import {
  selectExerciseBarbell,
  selectExerciseMovement,
  selectExerciseUnit,
} from '../../../store/workout/workoutSelectors';

interface ExerciseDetails {
  /** Undefined when the movement was deleted during the workout. */
  movement: Movement | undefined;
  unit: WeightUnit;
  barbell: Barbell | null;
}

export function useExerciseDetails(exercise: SessionExercise): ExerciseDetails {
  return {
    movement: useAppSelector(state => selectExerciseMovement(state, exercise)),
    unit: useAppSelector(state => selectExerciseUnit(state, exercise)),
    barbell: useAppSelector(state => selectExerciseBarbell(state, exercise)),
  };
}

/** Returns the last result of the exercise's plan entry, or else of its movement. */
export function useLastResult({ exerciseId, movementId }: SessionExercise): ExerciseResult | null {
  const plannedResult = useAppSelector(state =>
    exerciseId ? selectTrainingSummary(state).exerciseResults[exerciseId] : null,
  );
  const { currentData } = useGetLastMovementResultQuery(plannedResult ? skipToken : movementId);
  return plannedResult ?? currentData ?? null;
}
