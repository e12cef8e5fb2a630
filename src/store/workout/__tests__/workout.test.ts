import { buildWeight } from '../../../../test/builders/recordBuilders';
import { createTestStore } from '../../../../test/support/createTestStore';
import {
  completeWorkout,
  createStoreWithPlan,
  startPlannedWorkout,
} from '../../../../test/support/store/workoutActions';
import { readSession } from '../../../storage/records/sessionRepository';
import { deviceSettingsChanged } from '../../device/deviceSettingsSlice';
import { selectMovementLibrary } from '../../log/logSelectors';
import { updateExercise } from '../../plan/programThunks';
import { addMovement, swapPlannedMovement } from '../exerciseThunks';
import { startWorkout } from '../startWorkout';
import { selectDayExercises } from '../workoutSelectors';
import { selectActiveWorkout } from '../workoutSlice';
import { finishWorkout, logWorkoutSet } from '../workoutThunks';

let app, dispatch, services, session, setIds;

function getWorkout() {
  return selectActiveWorkout(app.store.getState());
}

function getMovement(id) {
  return selectMovementLibrary(app.store.getState()).get(id);
}

beforeEach(async () => {
  app = await createStoreWithPlan();
  ({ session, setIds } = await startPlannedWorkout(app));
  ({
    services,
    store: { dispatch },
  } = app);
  services.keyValueStore.writes.length = 0;
});

describe('logging a set', () => {
  it('writes only activeSession, once for two concurrent calls', async () => {
    await Promise.all([dispatch(logWorkoutSet(setIds[0])), dispatch(logWorkoutSet(setIds[0]))]);
    expect(services.keyValueStore.writes.map(Object.keys)).toEqual([['activeSession']]);
  });

  it('restores the workout and its rest notification after a relaunch', async () => {
    await dispatch(logWorkoutSet(setIds[0]));
    services.notifications.restTimer = null;

    const { store } = await createTestStore({ services });

    expect(selectActiveWorkout(store.getState())).toEqual(getWorkout());
    expect(services.notifications.restTimer.endsAt).toBe(getWorkout().rest.endsAt);
  });

  it('schedules a silent alert when sound is off', async () => {
    dispatch(deviceSettingsChanged({ sound: false }));
    await dispatch(logWorkoutSet(setIds[0]));
    expect(services.notifications.restTimer.hasSound).toBe(false);
  });

  it('reports a record for the first set that reaches it only', async () => {
    await completeWorkout(app);
    ({ setIds } = await startPlannedWorkout(app));
    const edit = { values: { weight: buildWeight(65) } };

    const records = [
      await dispatch(logWorkoutSet(setIds[0], edit)),
      await dispatch(logWorkoutSet(setIds[1], edit)),
    ];

    expect(records.map(record => record?.kind)).toEqual(['heaviestWeight', undefined]);
  });
});

describe('finishWorkout', () => {
  it('saves the logged sets and ends the workout in one write for two calls', async () => {
    await dispatch(logWorkoutSet(setIds[0]));

    await Promise.all([dispatch(finishWorkout(session.id)), dispatch(finishWorkout(session.id))]);

    expect(services.keyValueStore.writes).toHaveLength(2);
    expect((await readSession(app.database, session.id)).exercises[0].sets).toHaveLength(1);
    expect([getWorkout(), services.notifications.restTimer]).toEqual([null, null]);
  });

  it('saves no session without a logged set', async () => {
    await dispatch(finishWorkout(session.id));
    expect([getWorkout(), await readSession(app.database, session.id)]).toEqual([null, null]);
  });

  it('keeps the start date of a workout that passes midnight', async () => {
    await dispatch(logWorkoutSet(setIds[0]));
    services.clock.setTime('2027-01-12T00:20:00');
    await completeWorkout(app);
    expect(await readSession(app.database, session.id)).toMatchObject({
      date: '2027-01-11',
      endedAt: services.clock.now(),
    });
  });
});

describe('startWorkout', () => {
  it('keeps the workout in progress', async () => {
    expect(await dispatch(startWorkout({ kind: 'empty' }))).toEqual({
      status: 'alreadyActive',
      session,
    });
  });

  it('repeats planned and added exercises at their next targets', async () => {
    await dispatch(addMovement(getMovement('back-squat')));
    await completeWorkout(app, { weight: buildWeight(60), reps: 10 });

    await dispatch(startWorkout({ kind: 'repeat', sessionId: session.id }));

    expect(getWorkout().session.exercises.map(({ sets }) => sets[0])).toMatchObject([
      { reps: 9, done: false },
      { reps: 9, done: false },
    ]);
  });
});

describe('swapping an exercise', () => {
  it.each([
    ['for today leaves the plan', addMovement, 'bench-press'],
    ['in the plan changes its day', swapPlannedMovement, 'back-squat'],
  ])('%s', async (_name, swapMovement, expectedPlannedId) => {
    await dispatch(swapMovement(getMovement('back-squat'), session.exercises[0].id));

    expect(getWorkout().session.exercises).toMatchObject([{ movementId: 'back-squat' }]);
    expect(selectDayExercises(app.store.getState())).toMatchObject([
      { movementId: expectedPlannedId },
    ]);
  });

  it('restores the target when the planned movement is swapped back', async () => {
    await dispatch(addMovement(getMovement('back-squat'), getWorkout().currentExerciseId));
    await dispatch(addMovement(getMovement('bench-press'), getWorkout().currentExerciseId));
    expect(getWorkout().session.exercises[0].plan).toEqual(session.exercises[0].plan);
  });
});

it('leaves the workout unchanged by a plan edit', async () => {
  await dispatch(updateExercise(session.exercises[0].exerciseId, { setCount: 5, restSec: 30 }));
  expect(getWorkout().session).toEqual(session);
});
