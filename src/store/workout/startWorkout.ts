import { toLocalDate } from '../../domain/calendar/localDate';
import { createWorkoutWithPlannedIds } from '../../domain/companions/plannedIds';
import type { ProgramDay } from '../../domain/program/program';
import { getScheduledFor } from '../../domain/schedule/plannedWorkouts';
import { createEmptySession, createPlannedSession } from '../../domain/session/createSession';
import type { TrainingContext } from '../../domain/session/plannedExercise';
import type { Session } from '../../domain/session/session';
import type { ExerciseResult } from '../../domain/statistics/trainingSummary';
import { repeatExercises } from '../../domain/workout/repeatExercises';
import type { Transaction } from '../../storage/database/transaction';
import {
  readLatestExerciseResult,
  readLatestMovementResult,
  readSession,
} from '../../storage/records/sessionRepository';
import { activeSessionDocument } from '../../storage/workout/workoutDocuments';
import { selectPrograms, selectTrainingContext } from '../log/logSelectors';
import { selectSchedule } from '../schedule/scheduleSelectors';
import type { AppThunk, RootState } from '../types';
import { selectActiveWorkout } from './workoutSlice';

export type WorkoutSource =
  { kind: 'day'; programDayId: string } | { kind: 'repeat'; sessionId: string } | { kind: 'empty' };

interface StartResult {
  status: 'started' | 'alreadyActive';
  session: Session;
}

interface StartContext {
  transaction: Transaction;
  state: RootState;
  createId(): string;
}

const EMPTY_WORKOUT_NAME = 'Workout';

/** The training summary holds the results of the active program only; this reads any others. */
async function readDayContext(
  { transaction, state }: StartContext,
  day: ProgramDay,
): Promise<TrainingContext> {
  const context = selectTrainingContext(state);
  const exerciseResults = { ...context.summary.exerciseResults };
  for (const exercise of day.exerciseIds.flatMap(id => context.exercises.get(id) ?? [])) {
    if (!(exercise.id in exerciseResults)) {
      exerciseResults[exercise.id] = await readLatestExerciseResult(transaction, exercise);
    }
  }
  return { ...context, summary: { ...context.summary, exerciseResults } };
}

async function createDaySession(start: StartContext, programDayId: string): Promise<Session> {
  const { transaction, state, createId } = start;
  const days = selectPrograms(state).flatMap(program => program.days);
  const day = days.find(({ id }) => id === programDayId);
  if (!day) {
    throw new Error(`programDayId must identify a program day; received "${programDayId}"`);
  }
  const { now } = transaction;
  const scheduledFor = getScheduledFor(selectSchedule(state), day.id, toLocalDate(now));
  return createPlannedSession(await readDayContext(start, day), day, {
    now,
    scheduledFor,
    createId,
  });
}

async function createRepeatedSession(
  { transaction, state, createId }: StartContext,
  sessionId: string,
): Promise<Session> {
  const original = await readSession(transaction, sessionId);
  if (!original) {
    throw new Error(`sessionId must identify a saved session; received "${sessionId}"`);
  }
  const { name, programDayId } = original;
  const session = createEmptySession(createId(), name, transaction.now);
  const lastResults = new Map<string, ExerciseResult | null>();
  for (const { movementId } of original.exercises) {
    lastResults.set(movementId, await readLatestMovementResult(transaction, movementId));
  }
  return {
    ...session,
    programDayId,
    scheduledFor:
      programDayId && getScheduledFor(selectSchedule(state), programDayId, session.date),
    exercises: repeatExercises(selectTrainingContext(state), original.exercises, {
      date: session.date,
      lastResults,
      createId,
    }),
  };
}

async function createSession(start: StartContext, source: WorkoutSource): Promise<Session> {
  switch (source.kind) {
    case 'day':
      return createDaySession(start, source.programDayId);
    case 'repeat':
      return createRepeatedSession(start, source.sessionId);
    case 'empty':
      return createEmptySession(start.createId(), EMPTY_WORKOUT_NAME, start.transaction.now);
  }
}

/** Starts a workout. One that is already in progress is never replaced. */
export function startWorkout(source: WorkoutSource): AppThunk<Promise<StartResult>> {
  return (_dispatch, getState, { database, services: { createId } }) =>
    database.transact<StartResult>(async transaction => {
      const state = getState();
      const workout = selectActiveWorkout(state);
      if (workout) {
        return { status: 'alreadyActive', session: workout.session };
      }
      const session = await createSession({ transaction, state, createId }, source);
      const newWorkout = createWorkoutWithPlannedIds(session);
      transaction.write(activeSessionDocument, newWorkout);
      return { status: 'started', session: newWorkout.session };
    });
}
