import { assignPlannedIds } from '../../domain/companions/plannedIds';
import type { Movement } from '../../domain/movement/movement';
import { createReplacementExercise } from '../../domain/program/editing/createExercise';
import { createSessionExercise } from '../../domain/session/createSession';
import { planExercise, type PlannedExercise } from '../../domain/session/plannedExercise';
import type { Session } from '../../domain/session/session';
import { findExercise } from '../../domain/workout/activeWorkout';
import { addExercise, detachExercise, replaceExercise } from '../../domain/workout/editExercises';
import { resumeExercise } from '../../domain/workout/resumeExercise';
import { createUnplannedExercise } from '../../domain/workout/unplannedExercise';
import { replaceDayExercise } from '../../storage/plan/exerciseRepository';
import { readLatestMovementResult } from '../../storage/records/sessionRepository';
import { activeSessionDocument } from '../../storage/workout/workoutDocuments';
import { selectTrainingContext } from '../log/logSelectors';
import type { AppThunk, RootState } from '../types';
import { selectDayExercises, selectPlanEntry } from './workoutSelectors';
import { runWorkoutTransaction } from './workoutThunks';

/** Finds the day's plan entry for `movementId` if it was swapped out, so that it regains its target. */
function selectAbsentExercise(
  state: RootState,
  session: Session,
  movementId: string,
): PlannedExercise | null {
  const exercise = selectDayExercises(state)
    .filter(({ id }) => !session.exercises.some(({ exerciseId }) => exerciseId === id))
    .find(entry => entry.movementId === movementId);
  return exercise ? planExercise(selectTrainingContext(state), exercise, session.date) : null;
}

/**
 * Puts `movement` into this workout only: in place of the exercise `replacedId`, or at the end. A
 * movement that was swapped out continues from its logged sets.
 */
export function addMovement(movement: Movement, replacedId: string | null = null): AppThunk {
  return (dispatch, getState, { services: { createId } }) =>
    dispatch(
      runWorkoutTransaction(async (transaction, workout) => {
        if (!workout) {
          return;
        }
        const { session } = workout;
        const planned = selectAbsentExercise(getState(), session, movement.id);
        const exercise =
          resumeExercise(
            session.exercises.filter(({ id }) => id !== replacedId),
            movement.id,
          ) ??
          (planned && assignPlannedIds(createSessionExercise(planned, createId))) ??
          createUnplannedExercise(selectTrainingContext(getState()), movement, {
            date: session.date,
            lastResult: await readLatestMovementResult(transaction, movement.id),
            replacedExercise: findExercise(session, replacedId),
            createId,
          });
        const baseWorkout = detachExercise(workout, exercise.id);
        transaction.write(
          activeSessionDocument,
          replacedId
            ? replaceExercise(baseWorkout, replacedId, exercise)
            : addExercise(baseWorkout, exercise),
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
        const exercise = assignPlannedIds(createSessionExercise(planned, createId));
        transaction.write(activeSessionDocument, replaceExercise(workout, replacedId, exercise));
      }),
    );
}
