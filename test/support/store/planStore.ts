import { toTimestamp } from '../../../src/domain/calendar/localDate';
import { formatTarget } from '../../../src/domain/progression/presentation/formatTarget';
import { createPlannedSession } from '../../../src/domain/session/createSession';
import { planDay } from '../../../src/domain/session/plannedExercise';
import { collections } from '../../../src/storage/records/collections';
import { readAllRecords } from '../../../src/storage/records/readRecords';
import { saveRecords } from '../../../src/storage/records/writeRecords';
import {
  selectActiveProgram,
  selectExercisesById,
  selectTrainingContext,
} from '../../../src/store/log/logSelectors';
import { runTransaction } from '../../../src/store/log/logThunks';
import { createProgram } from '../../../src/store/plan/programThunks';
import { startWorkout } from '../../../src/store/workout/startWorkout';
import { buildOutlineDay, buildOutlineExercise } from '../../builders/outlineBuilders';
import { buildSession, buildSet, buildWeight } from '../../builders/recordBuilders';
import { createTestStore } from '../createTestStore';

const TODAY = '2027-01-11';
const BENCH_DAY = buildOutlineDay({
  exercises: [buildOutlineExercise({ startingWeight: buildWeight(40) })],
});

let app;

/** Creates the store that the other functions of this module act on. */
export async function createPlanStore() {
  app = await createTestStore();
}

export const dispatch = action => app.store.dispatch(action);
export const select = selector => selector(app.store.getState());
export const getFirstDay = () => select(selectActiveProgram).days[0];
export const listExercises = () => [...select(selectExercisesById).values()];
export const listMovementIds = () => listExercises().map(exercise => exercise.movementId);
export const readSessions = () => readAllRecords(app.database, collections.sessions);
export const getFirstTarget = () =>
  formatTarget(planDay(select(selectTrainingContext), getFirstDay(), TODAY)[0].plan);
export const startFirstDay = () =>
  dispatch(startWorkout({ kind: 'day', programDayId: getFirstDay().id }));

export function startProgram(days = [BENCH_DAY]) {
  return dispatch(createProgram({ name: 'Plan', days }, { source: 'manual', active: true }));
}

export function saveSession(session) {
  return dispatch(
    runTransaction(transaction => saveRecords(transaction, collections.sessions, [session])),
  );
}

export function trainFirstDay(date, weight, reps) {
  const { exercises } = createPlannedSession(select(selectTrainingContext), getFirstDay(), {
    now: toTimestamp(date, '10:00'),
    scheduledFor: null,
    createId: app.services.createId,
  });
  const performed = exercises.map(exercise => ({
    ...exercise,
    sets: exercise.sets.map(() => buildSet({ weight: buildWeight(weight), reps })),
  }));
  return saveSession(buildSession({ date, exercises: performed }));
}
