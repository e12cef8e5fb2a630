import { listSets } from '../../../src/domain/workout/activeWorkout';
import { collections } from '../../../src/storage/records/collections';
import { saveRecords } from '../../../src/storage/records/writeRecords';
import { selectActiveProgram } from '../../../src/store/log/logSelectors';
import { startWorkout } from '../../../src/store/workout/startWorkout';
import { finishWorkout, logWorkoutSet } from '../../../src/store/workout/workoutThunks';
import {
  buildExercise,
  buildProgram,
  buildProgramDay,
  buildWeight,
} from '../../builders/recordBuilders';
import { createTestStore } from '../createTestStore';

/** Launches a store whose Monday has these exercises. Each defaults to Bench Press, 3 × 8–12, 60 kg. */
export async function createStoreWithPlan(exerciseOverrides = [{}]) {
  const app = await createTestStore({ scenario: 'no-plan' });
  const exercises = exerciseOverrides.map(overrides =>
    buildExercise({ startingWeight: buildWeight(60), ...overrides }),
  );
  const days = [buildProgramDay({ exerciseIds: exercises.map(({ id }) => id) })];
  await app.database.transact(async transaction => {
    await saveRecords(transaction, collections.exercises, exercises);
    await saveRecords(transaction, collections.programs, [buildProgram({ days })]);
  });
  return app;
}

/** Starts the first day of the active program. */
export async function startPlannedWorkout({ store }) {
  const programDayId = selectActiveProgram(store.getState()).days[0].id;
  const { session } = await store.dispatch(startWorkout({ kind: 'day', programDayId }));
  return { session, setIds: listSets(session).map(({ set }) => set.id) };
}

/** Starts that day, logs every set with `values` over its target, and finishes. */
export async function completeWorkout(app, values = {}) {
  const { session, setIds } = await startPlannedWorkout(app);
  for (const setId of setIds) {
    await app.store.dispatch(logWorkoutSet(setId, { values }));
  }
  await app.store.dispatch(finishWorkout(session.id));
  return session;
}
