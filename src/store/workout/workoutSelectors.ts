import { createSelector } from '@reduxjs/toolkit';
import type { Movement } from '../../domain/movement/movement';
import type { Exercise } from '../../domain/program/exercise';
import type { SessionExercise } from '../../domain/session/session';
import type { Barbell } from '../../domain/weight/plates';
import type { WeightUnit } from '../../domain/weight/weight';
import { getExerciseUnit } from '../../domain/workout/describeWorkout';
import {
  selectExercisesById,
  selectMovementLibrary,
  selectPreferences,
  selectPrograms,
  selectUnits,
} from '../log/logSelectors';
import type { RootState } from '../types';
import { selectActiveWorkout } from './workoutSlice';

const selectBarbells = createSelector(
  [selectPreferences],
  ({ barbell }): Record<WeightUnit, Barbell> => ({
    kg: { ...barbell.kg, unit: 'kg' },
    lb: { ...barbell.lb, unit: 'lb' },
  }),
);

export function selectExerciseMovement(
  state: RootState,
  exercise: SessionExercise,
): Movement | undefined {
  return selectMovementLibrary(state).get(exercise.movementId);
}

export function selectExerciseUnit(state: RootState, exercise: SessionExercise): WeightUnit {
  return getExerciseUnit(exercise, selectUnits(state));
}

/** Returns null unless `exercise` is loaded with plates on the lifter's bar. */
export function selectExerciseBarbell(state: RootState, exercise: SessionExercise): Barbell | null {
  const isBarbellLift =
    exercise.loadType === 'external' &&
    selectExerciseMovement(state, exercise)?.equipment === 'barbell';
  return isBarbellLift ? selectBarbells(state)[selectExerciseUnit(state, exercise)] : null;
}

/** Lists the plan entries that the workout's program day has now. */
export const selectDayExercises = createSelector(
  [
    (state: RootState) => selectActiveWorkout(state)?.session.programDayId,
    selectPrograms,
    selectExercisesById,
  ],
  (dayId, programs, exercises): Exercise[] => {
    const day = programs.flatMap(({ days }) => days).find(({ id }) => id === dayId);
    return day?.exerciseIds.flatMap(id => exercises.get(id) ?? []) ?? [];
  },
);

export function selectPlanEntry(state: RootState, exerciseId: string | null): Exercise | undefined {
  return selectDayExercises(state).find(({ id }) => id === exerciseId);
}
