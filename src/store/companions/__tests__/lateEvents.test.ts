import { millisecondsInHour, millisecondsInWeek } from 'date-fns/constants';
import { buildProgram, buildProgramDay } from '../../../../test/builders/recordBuilders';
import {
  buildLogEvent,
  buildWatchEvent,
  createCompanionStore,
  deliverEvents,
  getPublishedSchedule,
  getPublishedWorkout,
} from '../../../../test/support/store/companions';
import {
  completeWorkout,
  startPlannedWorkout,
} from '../../../../test/support/store/workoutActions';
import { deleteSet } from '../../../domain/history/editSession';
import { compareSessions } from '../../../domain/session/session';
import { listSets } from '../../../domain/workout/activeWorkout';
import { addSets, removeSet } from '../../../domain/workout/editSets';
import { freeWorkoutsDocument } from '../../../storage/derived/freeWorkouts';
import { collections } from '../../../storage/records/collections';
import { readAllRecords } from '../../../storage/records/readRecords';
import { deleteRecords, saveRecords } from '../../../storage/records/writeRecords';
import {
  selectActiveProgram,
  selectMovementLibrary,
  selectTrainingContext,
} from '../../log/logSelectors';
import { addMovement } from '../../workout/exerciseThunks';
import { selectActiveWorkout } from '../../workout/workoutSlice';
import {
  discardWorkout,
  finishWorkout,
  logWorkoutSet,
  updateWorkout,
} from '../../workout/workoutThunks';

let app, snapshot;

/** Lists the saved sessions, oldest first, and then the one in progress. */
async function readSessions() {
  const sessions = await readAllRecords(app.database, collections.sessions);
  const activeSession = selectActiveWorkout(app.store.getState())?.session;
  return sessions.sort(compareSessions).concat(activeSession ?? []);
}

async function readLoggedSets() {
  return (await readSessions()).map(session =>
    listSets(session).flatMap(({ exercise, set }) =>
      set.done ? `${exercise.name} × ${set.reps}` : [],
    ),
  );
}

function writeRecord(writeRecords, collection, record) {
  return app.database.transact(transaction => writeRecords(transaction, collection, [record]));
}

/** Delivers the set at `setIndex` with 9 reps. The same index gives the same event. */
function deliverSet(setIndex) {
  return deliverEvents(app, buildLogEvent(snapshot, setIndex, 60 + setIndex, { reps: 9 }));
}

function deliverUndoneSet() {
  const logEvent = buildLogEvent(snapshot, 0, 1, { reps: 9 });
  const undoEvent = { ...buildWatchEvent(snapshot, 'undo', 2), setId: logEvent.setId };
  return deliverEvents(app, logEvent, undoEvent);
}

async function swapExercise(exerciseIndex, movementId) {
  const state = app.store.getState();
  const { id } = selectActiveWorkout(state).session.exercises[exerciseIndex];
  await app.store.dispatch(addMovement(selectMovementLibrary(state).get(movementId), id));
}

beforeEach(async () => {
  app = await createCompanionStore();
  await jest.advanceTimersByTimeAsync(300);
  [snapshot] = getPublishedSchedule(app).workouts;
});

describe.each([
  ['the planned workout', () => snapshot],
  ['the session', () => getPublishedWorkout(app)],
])('on a watch that shows %s', (_name, getSnapshot) => {
  let session, setIds;

  function finishOnPhone() {
    return app.store.dispatch(finishWorkout(session.id));
  }

  function removeFirstSet() {
    return app.store.dispatch(updateWorkout(workout => removeSet(workout, setIds[0])));
  }

  async function finishAndDelete() {
    await finishOnPhone();
    await writeRecord(deleteRecords, collections.sessions, session);
  }

  const workoutRemovals = [
    ['deleted', finishAndDelete],
    ['discarded', () => app.store.dispatch(discardWorkout())],
  ];

  beforeEach(async () => {
    ({ session, setIds } = await startPlannedWorkout(app));
    snapshot = getSnapshot();
    app.services.clock.advanceTime(millisecondsInHour);
  });

  describe('a new set', () => {
    it.each([1, 5])('joins its workout after %i later ones', async workoutCount => {
      await app.store.dispatch(logWorkoutSet(setIds[1]));
      await finishOnPhone();
      for (let index = 0; index < workoutCount; index++) {
        app.services.clock.advanceTime(millisecondsInWeek);
        await completeWorkout(app);
      }

      await deliverSet(0);

      expect((await readLoggedSets())[0]).toEqual(['Bench Press × 9', 'Bench Press × 8']);
    });

    it('joins its workout after the same day was started again', async () => {
      await finishOnPhone();
      await startPlannedWorkout(app);

      await deliverSet(0);

      expect(await readLoggedSets()).toEqual([['Bench Press × 9'], []]);
    });

    it('is kept when the phone removed it unlogged', async () => {
      await removeFirstSet();
      await app.store.dispatch(logWorkoutSet(setIds[1]));

      await deliverSet(0);

      expect(await readLoggedSets()).toEqual([['Bench Press × 9', 'Bench Press × 8']]);
    });

    it('is kept when the phone swapped its exercise', async () => {
      await swapExercise(0, 'dip');

      await deliverSet(0);

      expect(await readLoggedSets()).toEqual([['Bench Press × 9']]);
    });

    it('adds no exercise when the phone swapped its exercise out and back', async () => {
      await swapExercise(0, 'dip');
      await swapExercise(0, 'bench-press');

      await deliverSet(0);

      const { exercises } = getPublishedWorkout(app);
      expect(exercises.map(({ sets }) => sets[0].done)).toEqual([true, false, false, false]);
    });

    it('leaves the superset to the replacement of its exercise', async () => {
      await swapExercise(1, 'pull-up');

      await deliverSet(2);

      const [, row, pullUp, press] = getPublishedWorkout(app).exercises;
      expect([row.pairId, pullUp.pairId, press.pairId]).toEqual([null, press.id, pullUp.id]);
    });

    it('completes a superset after Finish', async () => {
      const values = { weight: { value: '30', unit: 'kg' } };
      await app.store.dispatch(logWorkoutSet(setIds[4], { values }));
      await finishOnPhone();

      await deliverSet(2);

      const [row, press] = (await readSessions())[0].exercises;
      expect([row.pairId, press.pairId]).toEqual([press.id, row.id]);
    });

    it('follows a warm-up that the phone added', async () => {
      const warmups = [{ id: 'warmup', kind: 'warmup' }];
      const { id } = session.exercises[0];
      await app.store.dispatch(updateWorkout(workout => addSets(workout, id, warmups)));
      await app.store.dispatch(logWorkoutSet('warmup'));
      await finishOnPhone();

      await deliverSet(0);

      expect(await readLoggedSets()).toEqual([['Bench Press × 8', 'Bench Press × 9']]);
    });

    it('progresses an exercise that Finish left out', async () => {
      await finishOnPhone();
      const events = [0, 1].map(index => buildLogEvent(snapshot, index, index, { reps: 12 }));

      await deliverEvents(app, ...events, buildWatchEvent(snapshot, 'finish', 2));

      expect(getPublishedSchedule(app).days[0].exercises[0].target).toBe('2 × 8 · 65 kg');
    });

    it.each(workoutRemovals)('is the only set of a workout that was %s', async (_, remove) => {
      await app.store.dispatch(logWorkoutSet(setIds[0]));
      await remove();

      await deliverSet(2);

      expect(await readLoggedSets()).toEqual([['Barbell Row × 9']]);
    });
  });

  it('an undo keeps a set that the phone logged later and saved', async () => {
    await app.store.dispatch(logWorkoutSet(setIds[0]));
    await finishOnPhone();

    await deliverUndoneSet();

    expect(await readLoggedSets()).toEqual([['Bench Press × 8']]);
  });

  it('an undone set of a discarded workout uses no free workout', async () => {
    await app.store.dispatch(discardWorkout());

    await deliverUndoneSet();

    expect(await app.database.read(freeWorkoutsDocument)).toEqual([]);
  });

  it('a Finish does not end a workout that the phone continued', async () => {
    await app.store.dispatch(logWorkoutSet(setIds[0]));

    await deliverEvents(app, buildWatchEvent(snapshot, 'finish', 60));

    expect(await readSessions()).toMatchObject([{ status: 'active' }]);
  });

  describe('a repeated event', () => {
    beforeEach(() => deliverSet(0));

    it('does not restore a set that was removed during the workout', async () => {
      await removeFirstSet();

      await deliverSet(0);

      expect(await readLoggedSets()).toEqual([[]]);
    });

    it('does not restore a set that was deleted from the saved workout', async () => {
      await deliverSet(2);
      await finishOnPhone();
      const [saved] = await readSessions();
      await writeRecord(saveRecords, collections.sessions, deleteSet(saved, listSets(saved)[0]));

      await deliverSet(0);

      expect(await readLoggedSets()).toEqual([['Barbell Row × 9']]);
    });

    it.each(workoutRemovals)('does not restore a workout that was %s', async (_, remove) => {
      await remove();

      await deliverSet(0);

      expect(await readLoggedSets()).toEqual([]);
    });

    it.each(workoutRemovals)('logs nothing in a %s day that starts again', async (_, remove) => {
      await remove();
      await startPlannedWorkout(app);

      await deliverSet(0);

      expect(await readLoggedSets()).toEqual([[]]);
    });
  });
});

describe('a workout that the watch started', () => {
  function saveDays(days) {
    const { id } = selectActiveProgram(app.store.getState());
    return writeRecord(saveRecords, collections.programs, buildProgram({ id, days }));
  }

  function saveBenchSetCount(setCount) {
    const bench = selectTrainingContext(app.store.getState()).exercises.get('bench');
    return writeRecord(saveRecords, collections.exercises, { ...bench, setCount });
  }

  it.each([
    ['day', () => saveDays([])],
    ['exercise', () => saveDays([buildProgramDay({ id: 'upper', exerciseIds: ['row'] })])],
    ['set', () => saveBenchSetCount(1)],
  ])('is saved when its %s was removed from the plan', async (_name, editPlan) => {
    await editPlan();

    await deliverSet(1);
    await deliverEvents(app, buildWatchEvent(snapshot, 'finish', 120));

    expect(await readSessions()).toMatchObject([
      {
        status: 'completed',
        name: 'Upper A',
        date: '2027-01-11',
        exercises: [{ name: 'Bench Press', sets: [{ weight: { value: '62.5' }, reps: 9 }] }],
      },
    ]);
  });

  it('joins the later of two saved sessions of that day', async () => {
    for (const setIndex of [0, 2]) {
      const { session, setIds } = await startPlannedWorkout(app);
      await app.store.dispatch(logWorkoutSet(setIds[setIndex]));
      await app.store.dispatch(finishWorkout(session.id));
      app.services.clock.advanceTime(1000);
    }

    await deliverSet(0);

    expect(await readLoggedSets()).toEqual([
      ['Bench Press × 8'],
      ['Bench Press × 9', 'Barbell Row × 8'],
    ]);
  });
});

describe('a session that another device saved', () => {
  let savedSession;

  beforeEach(async () => {
    const otherApp = await createCompanionStore();
    const { session, setIds } = await startPlannedWorkout(otherApp);
    otherApp.services.clock.advanceTime(millisecondsInHour);
    await otherApp.store.dispatch(logWorkoutSet(setIds[0]));
    await otherApp.store.dispatch(finishWorkout(session.id));
    [savedSession] = await readAllRecords(otherApp.database, collections.sessions);
    await writeRecord(saveRecords, collections.sessions, savedSession);
  });

  it('gains only the sets that it lacks', async () => {
    await deliverSet(0);
    await deliverSet(1);

    expect(await readLoggedSets()).toEqual([['Bench Press × 8', 'Bench Press × 9']]);
  });

  it('keeps a set that the watch undid earlier', async () => {
    await deliverUndoneSet();

    expect(await readLoggedSets()).toEqual([['Bench Press × 8']]);
  });

  it('stays deleted when an event is repeated', async () => {
    await deliverSet(0);
    await writeRecord(deleteRecords, collections.sessions, savedSession);

    await deliverSet(0);

    expect(await readLoggedSets()).toEqual([]);
  });
});

it('saves a set whose session was lost in a reinstall', async () => {
  await startPlannedWorkout(app);
  snapshot = getPublishedWorkout(app);
  app = await createCompanionStore();

  await deliverSet(0);

  expect(await readLoggedSets()).toEqual([['Bench Press × 9']]);
});

it('ignores a repeated set that moved its discarded workout to the next month', async () => {
  await startPlannedWorkout(app);
  const event = buildLogEvent(getPublishedWorkout(app), 0, (4 * millisecondsInWeek) / 1000);
  await deliverEvents(app, event);
  await app.store.dispatch(discardWorkout());

  await deliverEvents(app, event);

  expect(await readLoggedSets()).toEqual([]);
});
