import { createSelector } from '@reduxjs/toolkit';
import { buildMovementLibrary } from '../../domain/movement/movementLibrary';
import { DEFAULT_PREFERENCES, type Preferences } from '../../domain/preferences/preferences';
import { findActiveProgram, type Program } from '../../domain/program/program';
import type { TrainingContext } from '../../domain/session/plannedExercise';
import type { TrainingSummary } from '../../domain/statistics/trainingSummary';
import type { WeightUnit } from '../../domain/weight/weight';
import type { RootState } from '../types';

export function selectPreferences(state: RootState): Preferences {
  return state.log.preferences.records[0] ?? DEFAULT_PREFERENCES;
}

export function selectUnits(state: RootState): WeightUnit {
  return selectPreferences(state).units;
}

export function selectPrograms(state: RootState): Program[] {
  return state.log.programs.records;
}

export function selectTrainingSummary(state: RootState): TrainingSummary {
  return state.log.trainingSummary;
}

/** Stops rising at `FREE_WORKOUT_LIMIT`. */
export function selectFreeWorkoutsUsed(state: RootState): number {
  return state.log.freeWorkoutIds.length;
}

export const selectActiveProgram = createSelector([selectPrograms], findActiveProgram);

export const selectExercisesById = createSelector(
  [(state: RootState) => state.log.exercises.records],
  exercises => new Map(exercises.map(exercise => [exercise.id, exercise])),
);

export const selectMovementLibrary = createSelector(
  [(state: RootState) => state.log.movements.records],
  buildMovementLibrary,
);

export const selectTrainingContext = createSelector(
  [selectPreferences, selectExercisesById, selectMovementLibrary, selectTrainingSummary],
  (preferences, exercises, movements, summary): TrainingContext => ({
    preferences,
    exercises,
    movements,
    summary,
  }),
);
