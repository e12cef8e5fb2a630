import { createSelector } from '@reduxjs/toolkit';
import type { Exercise } from '../../domain/program/exercise';
import { joinProgramRecords, type ProgramRecords } from '../../domain/program/programOutline';
import { selectExercisesById, selectPrograms, selectTrainingSummary } from '../log/logSelectors';
import type { RootState } from '../types';
import { selectActiveWorkout } from '../workout/workoutSlice';

const selectAllProgramRecords = createSelector(
  [selectPrograms, selectExercisesById],
  (programs, exercises) => joinProgramRecords(programs, [...exercises.values()]),
);

export const selectInactivePrograms = createSelector([selectAllProgramRecords], allRecords =>
  allRecords.map(({ program }) => program).filter(program => !program.active),
);

export function selectActiveProgramRecords(state: RootState): ProgramRecords | undefined {
  return selectAllProgramRecords(state).find(({ program }) => program.active);
}

export function selectProgramRecords(
  state: RootState,
  programId: string,
): ProgramRecords | undefined {
  return selectAllProgramRecords(state).find(({ program }) => program.id === programId);
}

/** Returns whether a recent session progressed `exercise`, which then ignores its starting weight. */
export function selectIsExerciseTrained(
  state: RootState,
  { id, movementId }: Pick<Exercise, 'id' | 'movementId'>,
): boolean {
  const { exerciseResults, movements } = selectTrainingSummary(state);
  const entries = movements[movementId]?.recentEntries ?? [];
  return Boolean(exerciseResults[id]) || entries.some(entry => entry.exerciseIds.includes(id));
}

/** Returns whether a finished workout or the one in progress holds `movementId`. */
export function selectIsMovementLogged(state: RootState, movementId: string): boolean {
  const activeExercises = selectActiveWorkout(state)?.session.exercises ?? [];
  return (
    movementId in selectTrainingSummary(state).movements ||
    activeExercises.some(exercise => exercise.movementId === movementId)
  );
}

export function selectIsMovementPlanned(state: RootState, movementId: string): boolean {
  return [...selectExercisesById(state).values()].some(
    exercise => exercise.movementId === movementId,
  );
}
