import type { Movement } from '../../domain/movement/movement';
import { createReplacementExercise } from '../../domain/program/editing/createExercise';
import { createSessionExercise } from '../../domain/session/createSession';
import { planExercise } from '../../domain/session/plannedExercise';
import { findExercise } from '../../domain/workout/activeWorkout';
import { addExercise, replaceExercise } from '../../domain/workout/editExercises';
import { createUnplannedExercise } from '../../domain/workout/unplannedExercises';
import { replaceDayExercise } from '../../storage/plan/exerciseRepository';
import { readLatestMovementResult } from '../../storage/records/sessionRepository';
import { activeSessionDocument } from '../../storage/workout/workoutDocuments';
import { selectPreferences, selectTrainingContext } from '../log/logSelectors';
import type { AppThunk } from '../types';
import { selectPlanEntry } from './workoutSelectors';
import { runWorkoutTransaction } from './workoutThunks';

/** Puts `movement` into this workout only: in place of the exercise `replacedId`, or at the end. */
export function addUnplannedMovement(
  movement: Movement,
  replacedId: string | null = null,
): AppThunk {
  return (dispatch, getState, { services: { createId } }) =>
    dispatch(
      runWorkoutTransaction(async (transaction, workout) => {
        if (!workout) {
          return;
        }
        const exercise = createUnplannedExercise(movement, {
          preferences: selectPreferences(getState()),
          lastExercise: (await readLatestMovementResult(transaction, movement.id))?.exercise,
          replacedExercise: findExercise(workout.session, replacedId),
          createId,
        });
        transaction.write(
          activeSessionDocument,
          replacedId
            ? replaceExercise(workout, replacedId, exercise)
            : addExercise(workout, exercise),
        );
      }),
    );
}

/** Replaces the exercise `replacedId` in the workout and on its program day, in one transaction. */
export function swapPlannedMovement(movement: Movement, replacedId: string): AppThunk {
  return (dispatch, getState, { services: { createId } }) =>
    dispatch(
      runWorkoutTransaction(async (transaction, workout) => {
        const replaced = workout && findExercise(workout.session, replacedId);
        const planEntry = replaced && selectPlanEntry(getState(), replaced.exerciseId);
        if (!workout?.session.programDayId || !replaced || !planEntry) {
          return;
        }
        const { programDayId, date } = workout.session;
        const context = selectTrainingContext(getState());
        const replacement = createReplacementExercise(createId(), movement, context.preferences, {
          exercise: planEntry,
          movement: replaced,
        });
        const planned = planExercise(context, { ...replacement, updatedAt: transaction.now }, date);
        if (!planned) {
          throw new Error(`movement must be in the library; received "${movement.id}"`);
        }
        await replaceDayExercise(transaction, programDayId, planEntry.id, replacement);
        const exercise = createSessionExercise(planned, createId);
        transaction.write(activeSessionDocument, replaceExercise(workout, replacedId, exercise));
      }),
    );
}
